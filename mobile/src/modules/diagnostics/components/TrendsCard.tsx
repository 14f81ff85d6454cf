import { GAUGE_PIDS, type ObdSessionSummary, type ObdStatistics } from '@tickover/contracts/diagnostics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  Chip,
  ChipStrip,
  Text,
  TrendChart,
  type IconName,
  type TrendPoint,
} from '../../../components/ui';
import type { Pid } from '../obd/pids';
import { formatReadingNumber } from '../services/formatReading';
import { formatSessionDate } from '../services/formatSession';

const MAX_POINT_COUNT = 30;

interface Trend {
  statistic: keyof ObdStatistics;
  pid: Pid;
  icon: IconName;
}

const TRENDS: [Trend, ...Trend[]] = [
  { statistic: 'restingVoltage', pid: GAUGE_PIDS.voltage, icon: 'battery-half-outline' },
  { statistic: 'chargingVoltage', pid: GAUGE_PIDS.voltage, icon: 'battery-charging-outline' },
  { statistic: 'maxCoolantTemperatureC', pid: GAUGE_PIDS.coolant, icon: 'thermometer-outline' },
  { statistic: 'warmIdleRpm', pid: GAUGE_PIDS.rpm, icon: 'speedometer-outline' },
];

/** `sessions` are newest first, and the points oldest first. */
function listPoints(sessions: ObdSessionSummary[], { statistic }: Trend): TrendPoint[] {
  return sessions
    .flatMap((session) => {
      const value = session.statistics[statistic];
      const dayAndMonth = formatSessionDate(session).replace(/ \d+$/, '');
      return value === null ? [] : { label: dayAndMonth, value };
    })
    .slice(0, MAX_POINT_COUNT)
    .reverse();
}

export function TrendsCard({ sessions }: { sessions: ObdSessionSummary[] }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'trends' });
  const [selectedTrend, setSelectedTrend] = useState<Trend>();
  const trend =
    selectedTrend ?? TRENDS.find((candidate) => listPoints(sessions, candidate).length > 1) ?? TRENDS[0];

  const title = t(`${trend.statistic}.title`);
  const points = listPoints(sessions, trend);
  const formatValue = (value: number) => formatReadingNumber(trend.pid, value);
  const values = points.map(({ value }) => formatValue(value));

  return (
    <Card>
      <CardHeader icon={trend.icon} title={title} />
      {points.length > 1 ? (
        <TrendChart
          points={points}
          summary={t('summary', {
            title,
            count: points.length,
            firstValue: values[0],
            lastValue: values.at(-1),
          })}
          formatValue={formatValue}
        />
      ) : (
        <Text color="textSecondary">{t('empty')}</Text>
      )}
      <Text variant="caption" color="textMuted">
        {t(`${trend.statistic}.hint`)}
      </Text>
      <ChipStrip>
        {TRENDS.map((option) => (
          <Chip
            key={option.statistic}
            role="radio"
            label={t(`${option.statistic}.chip`)}
            isSelected={option === trend}
            onPress={() => setSelectedTrend(option)}
          />
        ))}
      </ChipStrip>
    </Card>
  );
}
