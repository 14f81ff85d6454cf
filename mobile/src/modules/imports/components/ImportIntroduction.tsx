import { useTranslation } from 'react-i18next';

import { IntroductionCard, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';

const SOURCES = [
  { name: 'spreadsheet', icon: 'grid-outline' },
  { name: 'apps', icon: 'phone-portrait-outline' },
  { name: 'tickover', icon: 'car-sport-outline' },
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation('imports', { keyPrefix: 'introduction' });
  return (
    <>
      <IntroductionCard icon="documents-outline" title={t('title')} message={t('message')} />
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
