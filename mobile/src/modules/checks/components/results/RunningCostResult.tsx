import { summarizeForecast, type CheckResult } from '@tickover/contracts/checks';
import { formatMiles, formatWholePounds } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, ColumnChart, Text } from '../../../../components/ui';
import { formatThousands } from '../../../../utils/formatThousands';
import { BarRow } from './BarRow';

export function RunningCostResult({ result }: { result: CheckResult<'runningCost'> }) {
  const { t } = useTranslation('checks', { keyPrefix: 'runningCost' });
  const forecast = summarizeForecast(result);
  if (!forecast) return null;

  const years = forecast.years.flatMap(({ year, totalGbpPence }) =>
    totalGbpPence === null ? [] : { year, totalGbpPence },
  );
  const yearSummaries = years.map(
    ({ year, totalGbpPence }) => `${year}: ${formatWholePounds(totalGbpPence)}`,
  );
  const categories = [...forecast.categories].sort(
    (first, second) => (second.totalGbpPence ?? 0) - (first.totalGbpPence ?? 0),
  );
  const largestCategoryGbpPence = categories[0]?.totalGbpPence ?? 0;

  return (
    <>
      <Card>
        <CardHeader
          icon="bar-chart-outline"
          title={t(forecast.isComplete ? 'chartTitle' : 'partialChartTitle')}
        />
        <ColumnChart
          columns={years.map(({ year, totalGbpPence }) => ({
            label: `'${String(year).slice(2)}`,
            value: totalGbpPence / 100,
          }))}
          summary={t('chartSummary', { years: yearSummaries.join(', ') })}
          formatValue={(pounds) => `£${formatThousands(pounds)}`}
        />
        {result.annualMileage !== null && (
          <Text variant="caption" color="textMuted">
            {t('mileage', { miles: formatMiles(result.annualMileage) })}
          </Text>
        )}
      </Card>
      <Card>
        <CardHeader icon="pie-chart-outline" title={t('breakdownTitle', { count: forecast.years.length })} />
        {categories.map(({ category, label, totalGbpPence }) => (
          <BarRow
            key={category}
            label={label}
            value={totalGbpPence}
            maxValue={largestCategoryGbpPence}
            formatValue={formatWholePounds}
          />
        ))}
      </Card>
    </>
  );
}
