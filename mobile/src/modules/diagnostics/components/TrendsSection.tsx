import { formatDayAndMonth } from '@tickover/contracts/common';
import { GAUGE_PIDS, type ObdSessionSummary, type ObdStatistics } from '@tickover/contracts/diagnostics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  SectionLabel,
  SegmentedControl,
  Text,
  TrendChart,
  type IconName,
  type TrendPoint,
} from '../../../components/ui';
import type { Pid } from '../obd/pids';
import { formatAxisValue, formatReadingNumber } from '../services/formatReading';

const MAX_POINT_COUNT = 30;

type Statistic = keyof ObdStatistics;

const STATISTICS: Statistic[] = [
  'restingVoltage',
  'chargingVoltage',
  'maxCoolantTemperatureC',
  'warmIdleRpm',
];

const TRENDS: Record<Statistic, { pid: Pid; icon: IconName }> = {
  restingVoltage: { pid: GAUGE_PIDS.voltage, icon: 'battery-half-outline' },
  chargingVoltage: { pid: GAUGE_PIDS.voltage, icon: 'battery-charging-outline' },
  maxCoolantTemperatureC: { pid: GAUGE_PIDS.coolant, icon: 'thermometer-outline' },
  warmIdleRpm: { pid: GAUGE_PIDS.rpm, icon: 'speedometer-outline' },
};

/** `sessions` are newest first, and the points oldest first. */
function listPoints(sessions: ObdSessionSummary[], statistic: Statistic): TrendPoint[] {
  return sessions
    .flatMap((session) => {
      const value = session.statistics[statistic];
      return value === null ? [] : { label: formatDayAndMonth(session.startedAt), value };
    })
    .slice(0, MAX_POINT_COUNT)
    .reverse();
}

export function TrendsSection({ sessions }: { sessions: ObdSessionSummary[] }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'trends' });
  const [selectedStatistic, setSelectedStatistic] = useState<Statistic>();
  const firstChartedStatistic = STATISTICS.find((candidate) => listPoints(sessions, candidate).length > 1);
  const statistic = selectedStatistic ?? firstChartedStatistic ?? 'restingVoltage';

  const { pid, icon } = TRENDS[statistic];
  const title = t(`${statistic}.title`);
  const points = listPoints(sessions, statistic);
  const values = points.map(({ value }) => formatReadingNumber(pid, value));

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <SegmentedControl
        accessibilityLabel={t('selector')}
        options={STATISTICS.map((value) => ({ value, label: t(`${value}.option`) }))}
        value={statistic}
        onChange={setSelectedStatistic}
      />
      <Card>
        <CardHeader icon={icon} title={title} />
        {points.length > 1 ? (
          <TrendChart
            points={points}
            summary={t('summary', {
              title,
              count: points.length,
              firstValue: values[0],
              lastValue: values.at(-1),
            })}
            formatValue={formatAxisValue}
          />
        ) : (
          <Text color="textSecondary">{t('empty')}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {t(`${statistic}.hint`)}
        </Text>
      </Card>
    </>
  );
}
