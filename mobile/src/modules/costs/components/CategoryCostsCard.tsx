import { formatPounds } from '@tickover/contracts/common';
import type { CostSummary } from '@tickover/contracts/costs';
import { CATEGORY_LABELS } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, HStack, IconTile, ProgressBar, Text, VStack } from '../../../components/ui';
import { CATEGORY_APPEARANCES } from '../../records/services/describeRecord';

export function CategoryCostsCard({ summary }: { summary: CostSummary }) {
  const { t } = useTranslation('costs');
  return (
    <Card>
      <CardHeader icon="pie-chart-outline" title={t('byCategory')} />
      {summary.categories.map(({ category, totalGbpPence, recordCount }) => {
        const { icon, tone } = CATEGORY_APPEARANCES[category];
        const fraction = totalGbpPence / summary.totalGbpPence;
        return (
          <HStack key={category} gap="md" accessible>
            <IconTile name={icon} tone={tone} />
            <VStack gap="xs" flex={1}>
              <HStack gap="sm" justify="space-between">
                <Text variant="row">{CATEGORY_LABELS[category]}</Text>
                <Text variant="value" color="heading">
                  {formatPounds(totalGbpPence)}
                </Text>
              </HStack>
              <ProgressBar fraction={fraction} tone={tone} />
              <Text variant="caption" color="textMuted">
                {t('share', { count: Math.round(fraction * 100) })} ·{' '}
                {t('recordCount', { count: recordCount })}
              </Text>
            </VStack>
          </HStack>
        );
      })}
    </Card>
  );
}
