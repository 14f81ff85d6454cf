import { useTranslation } from 'react-i18next';

import { HeroCard, Icon, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';

const SOURCES = [
  { name: 'spreadsheet', icon: 'grid-outline' },
  { name: 'apps', icon: 'phone-portrait-outline' },
  { name: 'tickover', icon: 'car-sport-outline' },
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation('imports', { keyPrefix: 'introduction' });
  return (
    <>
      <HeroCard>
        <Icon name="documents-outline" size={32} color="onGradientAccent" />
        <Text role="heading" variant="title" color="onGradient">
          {t('title')}
        </Text>
        <Text color="onGradientSecondary">{t('message')}</Text>
      </HeroCard>
      <SectionLabel>{t('section')}</SectionLabel>
      <RowGroup>
        {SOURCES.map(({ name, icon }) => (
          <Row key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.hint`)} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('limits')}
      </Text>
    </>
  );
}
