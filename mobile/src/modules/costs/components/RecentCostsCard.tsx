import { useNavigation } from '@react-navigation/native';
import { formatWholePounds } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Icon, Row, RowGroup, Touchable } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useNow';
import { useCostSummary } from '../hooks/useCostSummary';
import { getRecentPeriod } from '../services/costPeriods';
import { CostSummaryCard } from './CostSummaryCard';

/** The costs of this month and the eleven before it, as a link to the Costs screen. */
export function RecentCostsCard({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('costs');
  const navigation = useNavigation();
  // On a small phone the averages would push the first record off the screen.
  const hasAverages = !useIsCompactLayout();
  const periodOption = getRecentPeriod(useToday());
  const { data: summary } = useCostSummary(vehicleId, periodOption);
  const openCosts = () => navigation.navigate('Costs', { vehicleId });

  if (!summary) {
    return (
      <RowGroup>
        <Row icon="stats-chart-outline" title={t('open')} onPress={openCosts} />
      </RowGroup>
    );
  }

  const accessibilityLabel = [t('open'), periodOption.heading, formatWholePounds(summary.totalGbpPence)].join(
    ', ',
  );
  return (
    <Touchable role="button" aria-label={accessibilityLabel} onPress={openCosts}>
      <CostSummaryCard
        heading={periodOption.heading}
        summary={summary}
        hasAverages={hasAverages}
        trailing={<Icon name="chevron-forward" color="onGradientSecondary" />}
      />
    </Touchable>
  );
}
