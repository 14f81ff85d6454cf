import type { CheckResult } from '@tickover/contracts/checks';
import { formatMiles } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '../../../../components/ui';
import { BarRow } from './BarRow';
import { FactCard } from './FactCard';

const ROADS = ['city', 'mixed', 'motorway'] as const;
const SEASONS = [
  { key: 'summerRangeMiles', icon: 'sunny-outline', tone: 'warning' },
  { key: 'winterRangeMiles', icon: 'snow-outline', tone: 'info' },
] as const;

export function EvRangeResult({ result }: { result: CheckResult<'evRange'> }) {
  const { t } = useTranslation('checks', { keyPrefix: 'evRange' });
  const { officialRangeMiles, usableBatteryKwh, batteryHealthPercent } = result;
  const longestRangeMiles = Math.max(
    ...SEASONS.flatMap(({ key }) => ROADS.map((road) => result[key]?.[road] ?? 0)),
  );
  const batteryFacts = [
    {
      label: t('officialRange'),
      value: officialRangeMiles === null ? null : formatMiles(officialRangeMiles),
    },
    {
      label: t('capacity'),
      value: usableBatteryKwh === null ? null : t('capacityValue', { capacity: usableBatteryKwh }),
    },
    { label: t('health'), value: batteryHealthPercent === null ? null : `${batteryHealthPercent}%` },
  ];

  return (
    <>
      {SEASONS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <CardHeader icon={icon} title={t(key)} />
          {ROADS.map((road) => (
            <BarRow
              key={road}
              label={t(`roads.${road}`)}
              value={result[key]?.[road] ?? null}
              maxValue={longestRangeMiles}
              formatValue={formatMiles}
              tone={tone}
            />
          ))}
        </Card>
      ))}
      <FactCard icon="battery-half-outline" title={t('batteryTitle')} facts={batteryFacts} />
    </>
  );
}
