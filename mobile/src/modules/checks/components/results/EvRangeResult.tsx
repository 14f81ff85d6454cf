import { listBatteryFacts, listSeasonalRanges, type CheckResult } from '@tickover/contracts/checks';
import { formatMiles } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '../../../../components/ui';
import { BarRow } from './BarRow';
import { FactCard } from './FactCard';

const SEASON_STYLES = {
  summer: { icon: 'sunny-outline', tone: 'warning' },
  winter: { icon: 'snow-outline', tone: 'info' },
} as const;

export function EvRangeResult({ result }: { result: CheckResult<'evRange'> }) {
  const { t } = useTranslation('checks', { keyPrefix: 'evRange' });
  const seasonalRanges = listSeasonalRanges(result);
  const longestRangeMiles = Math.max(
    ...seasonalRanges.flatMap(({ amounts }) => amounts.map(({ amount }) => amount ?? 0)),
  );

  return (
    <>
      {seasonalRanges.map(({ season, title, amounts }) => (
        <Card key={season}>
          <CardHeader icon={SEASON_STYLES[season].icon} title={title} />
          {amounts.map(({ label, amount }) => (
            <BarRow
              key={label}
              label={label}
              value={amount}
              maxValue={longestRangeMiles}
              formatValue={formatMiles}
              tone={SEASON_STYLES[season].tone}
            />
          ))}
        </Card>
      ))}
      <FactCard icon="battery-half-outline" title={t('batteryTitle')} facts={listBatteryFacts(result)} />
    </>
  );
}
