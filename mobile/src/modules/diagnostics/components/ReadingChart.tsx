import { GAUGE_PIDS, type ObdReading } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Text, TrendChart, type IconName } from '../../../components/ui';
import { formatAxisValue, formatDisplayValue, toDisplayValue } from '../services/formatReading';
import { formatElapsedTime } from '../services/formatSession';
import type { GaugeName } from '../services/gauges';
import { reducePoints } from '../services/reducePoints';

const MAX_POINT_COUNT = 90;

const GAUGE_ICONS: Record<GaugeName, IconName> = {
  rpm: 'sync-outline',
  speed: 'speedometer-outline',
  coolant: 'thermometer-outline',
  voltage: 'battery-half-outline',
};

interface ReadingChartProps {
  name: GaugeName;
  startedAt: string;
  readings: ObdReading[];
}

/** One gauge over the length of a session. */
export function ReadingChart({ name, startedAt, readings }: ReadingChartProps) {
  const { t } = useTranslation('diagnostics');
  const pid = GAUGE_PIDS[name];
  const startTimeMs = Date.parse(startedAt);
  const points = readings
    .filter((reading) => reading.pid === pid)
    .map((reading) => ({
      label: formatElapsedTime((Date.parse(reading.t) - startTimeMs) / 1_000),
      value: toDisplayValue(pid, reading.value),
    }));
  if (points.length === 0) return null;

  const formatValue = (value: number) => formatDisplayValue(pid, value);
  const values = points.map(({ value }) => value);
  const title = t('recording.chartTitle', {
    label: t(`gauges.${name}.label`),
    unit: t(`gauges.${name}.unit`),
  });
  const minimum = formatValue(Math.min(...values));
  const maximum = formatValue(Math.max(...values));
  const isSteady = minimum === maximum;
  const range = t(isSteady ? 'recording.steady' : 'recording.range', { minimum, maximum });

  return (
    <Card>
      <CardHeader
        icon={GAUGE_ICONS[name]}
        title={title}
        trailing={
          <Text variant="captionStrong" color="textSecondary">
            {range}
          </Text>
        }
      />
      {!isSteady && (
        <TrendChart
          points={reducePoints(points, MAX_POINT_COUNT)}
          summary={t('recording.chartSummary', { title, range })}
          formatValue={formatAxisValue}
        />
      )}
    </Card>
  );
}
