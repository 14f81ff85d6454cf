import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Text } from '../../../components/ui';

const CREDITS = ['places', 'publicSector', 'postcodes', 'charging'] as const;

export function DataCreditsCard() {
  const { t } = useTranslation('providers', { keyPrefix: 'credits' });
  return (
    <Card>
      <CardHeader icon="library-outline" title={t('title')} />
      {CREDITS.map((credit) => (
        <Text key={credit} color="textSecondary">
          {t(credit)}
        </Text>
      ))}
    </Card>
  );
}
