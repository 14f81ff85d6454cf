import { formatDate, formatMiles } from '@tickover/contracts/common';
import {
  calculateAnnualMileage,
  findMileageDrop,
  getMotReadings,
  type MileageReading,
  type MotTest,
} from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Notice, Pill, Text, TrendChart } from '../../../components/ui';
import { formatThousands } from '../../../utils/formatThousands';

function formatShortYear(reading: MileageReading): string {
  return `'${reading.date.slice(2, 4)}`;
}

export function MileageCard({ motTests }: { motTests: MotTest[] }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mileageChart' });
  const readings = getMotReadings(motTests);
  const drop = findMileageDrop(readings);
  const annualMileage = calculateAnnualMileage(readings);

  // A retest would add a second point for its year, so only the last reading of each year is charted.
  const chartedReadings = readings.filter((reading, index) => {
    const nextReading = readings[index + 1];
    const isLastOfYear = !nextReading || formatShortYear(nextReading) !== formatShortYear(reading);
    return isLastOfYear || reading === drop?.previous || reading === drop?.current;
  });
  const firstReading = chartedReadings[0];
  const lastReading = chartedReadings.at(-1);
  if (!firstReading || !lastReading || firstReading === lastReading) return null;

  return (
    <Card>
      <CardHeader
        icon="trending-up"
        title={t('title')}
        trailing={
          drop ? <Pill tone="error" label={t('dropped')} /> : <Pill tone="success" label={t('consistent')} />
        }
      />
      <TrendChart
        points={chartedReadings.map((reading) => ({
          label: formatShortYear(reading),
          value: reading.mileage,
          isFlagged: reading === drop?.current,
        }))}
        summary={t('summary', {
          firstMiles: formatMiles(firstReading.mileage),
          firstDate: formatDate(firstReading.date),
          lastMiles: formatMiles(lastReading.mileage),
          lastDate: formatDate(lastReading.date),
        })}
        formatValue={formatThousands}
        startsAtZero
      />
      {drop && (
        <Notice
          tone="warning"
          message={t('dropMessage', {
            previousMiles: formatMiles(drop.previous.mileage),
            currentMiles: formatMiles(drop.current.mileage),
            date: formatDate(drop.current.date),
          })}
        />
      )}
      {!drop && annualMileage !== null && (
        <Text variant="caption" color="textMuted">
          {t('annualMileage', { miles: formatMiles(Math.round(annualMileage / 100) * 100) })}
        </Text>
      )}
    </Card>
  );
}
