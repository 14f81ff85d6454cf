import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  Header,
  HeroCard,
  Logo,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { DataCreditsCard } from '../../providers/components/DataCreditsCard';
import { LegalLinkRow } from '../components/LegalLinkRow';

export function AboutScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'about' });
  const { config } = useServices();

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
          <LegalLinkRow page="privacy" />
          <LegalLinkRow page="terms" />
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
