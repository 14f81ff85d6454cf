import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  Header,
  HeroCard,
  Logo,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useServices } from '../../../services/ServicesContext';
import { DataCreditsCard } from '../../providers/components/DataCreditsCard';

export function AboutScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'about' });
  const { config } = useServices();
  const { openUrl } = useLinks();

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <HeroCard>
          <Logo />
          <Text variant="row" color="onGradientAccent">
            {t('tagline')}
          </Text>
          <Text variant="caption" color="onGradientSecondary">
            {t('version', { version: config.appVersion })}
          </Text>
        </HeroCard>
        <RowGroup>
          <Row
            icon="lock-closed-outline"
            title={t('privacy')}
            isExternalLink
            onPress={() => openUrl(config.privacyUrl)}
          />
          <Row
            icon="document-text-outline"
            title={t('terms')}
            isExternalLink
            onPress={() => openUrl(config.termsUrl)}
          />
        </RowGroup>
        <Card>
          <CardHeader icon="information-circle-outline" title={t('noticeTitle')} />
          <Text color="textSecondary">{t('affiliation')}</Text>
          <Text color="textSecondary">{t('coverage')}</Text>
        </Card>
        <DataCreditsCard />
      </ScrollContent>
    </Screen>
  );
}
