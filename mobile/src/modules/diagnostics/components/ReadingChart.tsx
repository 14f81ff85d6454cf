import { GAUGE_PIDS } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Text, TrendChart, type IconName } from '../../../components/ui';
import type { SessionChart } from '../services/buildSessionCharts';
import { formatAxisValue, formatDisplayValue, toDisplayValue } from '../services/formatReading';
import { formatElapsedTime } from '../services/formatSession';
import type { GaugeName } from '../services/gauges';

const GAUGE_ICONS: Record<GaugeName, IconName> = {
  rpm: 'sync-outline',
  speed: 'speedometer-outline',
  coolant: 'thermometer-outline',
  voltage: 'battery-half-outline',
};

/** One gauge over the length of a session. */
export function ReadingChart({ chart }: { chart: SessionChart }) {
  const { t } = useTranslation('diagnostics');
  const { name } = chart;
  const pid = GAUGE_PIDS[name];
  const points = chart.points.map(({ elapsedSeconds, value }) => ({
    label: formatElapsedTime(elapsedSeconds),
    value: toDisplayValue(pid, value),
  }));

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
          points={points}
          summary={t('recording.chartSummary', { title, range })}
          formatValue={formatAxisValue}
        />
      )}
    </Card>
  );
}
