import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatPounds, formatWholePounds } from '@tickover/contracts/common';
import type { CostSummary } from '@tickover/contracts/costs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  ColumnChart,
  DetailRow,
  Header,
  MessageState,
  OfflineNotice,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { formatThousands } from '../../../utils/formatThousands';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { CategoryCostsCard } from '../components/CategoryCostsCard';
import { CostSummaryCard } from '../components/CostSummaryCard';
import { useCostSummary } from '../hooks/useCostSummary';
import {
  getRecentPeriod,
  listCostBuckets,
  listPeriodOptions,
  type PeriodOption,
} from '../services/costPeriods';

const MAX_CHART_COLUMNS = 12;

function CostReport({ summary, periodOption }: { summary: CostSummary; periodOption: PeriodOption }) {
  const { t } = useTranslation('costs');
  const buckets = listCostBuckets(summary.months, periodOption.period);
  const highestBucket = buckets.reduce((highest, bucket) =>
    bucket.totalGbpPence > highest.totalGbpPence ? bucket : highest,
  );
  const chartSummary = t('highest', {
    name: highestBucket.name,
    amount: formatWholePounds(highestBucket.totalGbpPence),
  });
  const isByYear = periodOption.period.from === undefined;
  const bucketTitle = isByYear ? t('byYear') : t('byMonth');
  const listedBuckets = buckets.filter((bucket) => bucket.totalGbpPence > 0).reverse();

  return (
    <>
      <CostSummaryCard heading={periodOption.heading} summary={summary} />
      <Card>
        <CardHeader icon="stats-chart-outline" title={bucketTitle} />
        <ColumnChart
          columns={buckets
            .slice(-MAX_CHART_COLUMNS)
            .map((bucket) => ({ label: bucket.shortName, value: bucket.totalGbpPence / 100 }))}
          summary={`${bucketTitle}. ${chartSummary}`}
          formatValue={(pounds) => `£${formatThousands(Math.round(pounds))}`}
        />
        <Text variant="caption" color="textMuted">
          {chartSummary}
        </Text>
      </Card>
      <CategoryCostsCard summary={summary} />
      <SectionLabel>{isByYear ? t('yearlyTotals') : t('monthlyTotals')}</SectionLabel>
      <RowGroup>
        {listedBuckets.map(({ name, totalGbpPence }) => (
          <DetailRow key={name} label={name} value={formatPounds(totalGbpPence)} />
        ))}
      </RowGroup>
    </>
  );
}

export function CostsScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('costs');
  const navigation = useNavigation();
  const today = useToday();
  const [selectedValue, setSelectedValue] = useState<string>();
  const options = listPeriodOptions(today);
  const periodOption = options.find(({ value }) => value === selectedValue) ?? getRecentPeriod(today);
  const summaryQuery = useCostSummary(vehicleId, periodOption);
  const summary = summaryQuery.data;

  function renderContent() {
    if (!summary) return <QueryState query={summaryQuery} layout="cards" />;
    if (summary.totalGbpPence > 0) return <CostReport summary={summary} periodOption={periodOption} />;
    return (
      <MessageState
        icon="stats-chart-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('emptyAction'), onPress: () => navigation.navigate('RecordForm', { vehicleId }) }}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent onRefresh={summaryQuery.refetch}>
        <SegmentedControl
          accessibilityLabel={t('periodLabel')}
          options={options}
          value={periodOption.value}
          onChange={setSelectedValue}
        />
        {summary && <OfflineNotice error={summaryQuery.error} />}
        <UploadsNotice entityId={vehicleId} />
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
