import { formatInteger, formatPence, formatWholePounds } from '@tickover/contracts/common';
import type { CostSummary } from '@tickover/contracts/costs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, HStack, Text, VStack } from '../../../components/ui';

function Figure({ value, unit }: { value: string; unit: string }) {
  return (
    <VStack>
      <Text variant="cardTitle" color="onGradient">
        {value}
      </Text>
      <Text variant="caption" color="onGradientSecondary">
        {unit}
      </Text>
    </VStack>
  );
}

function Averages({ summary }: { summary: CostSummary }) {
  const { t } = useTranslation('costs');
  const { monthlyAverageGbpPence, costPerMilePence, distanceMiles } = summary;
  if (monthlyAverageGbpPence === null) {
    return (
      <Text variant="caption" color="onGradientSecondary">
        {t('averagesPending')}
      </Text>
    );
  }

  return (
    <HStack gap="xl" canWrap>
      <Figure value={formatWholePounds(monthlyAverageGbpPence)} unit={t('perMonth')} />
      {costPerMilePence !== null && <Figure value={formatPence(costPerMilePence)} unit={t('perMile')} />}
      {distanceMiles !== null && <Figure value={formatInteger(distanceMiles)} unit={t('distance')} />}
    </HStack>
  );
}

interface CostSummaryCardProps {
  heading: string;
  summary: CostSummary;
  hasAverages?: boolean;
  trailing?: ReactNode;
}

export function CostSummaryCard({ heading, summary, hasAverages = true, trailing }: CostSummaryCardProps) {
  return (
    <HeroCard>
      <HStack gap="sm">
        <VStack flex={1}>
          <Text variant="label" color="onGradientAccent">
            {heading}
          </Text>
          <Text variant="display" color="onGradient">
            {formatWholePounds(summary.totalGbpPence)}
          </Text>
        </VStack>
        {trailing}
      </HStack>
      {hasAverages && <Averages summary={summary} />}
    </HeroCard>
  );
}
