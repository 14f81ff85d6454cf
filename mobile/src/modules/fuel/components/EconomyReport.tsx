import { useNavigation } from '@react-navigation/native';
import { formatDate, formatDayAndMonth, formatMiles, formatPence } from '@tickover/contracts/common';
import type { EconomyInterval, EconomySummary } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  HeroCard,
  HStack,
  Pill,
  Row,
  RowGroup,
  SectionLabel,
  Text,
  Tile,
  TileGrid,
  TrendChart,
  VStack,
} from '../../../components/ui';
import { CATEGORY_APPEARANCES } from '../../records/services/describeRecord';
import { formatEconomy, formatQuantity } from '../services/formatFuel';

const VISIBLE_INTERVAL_COUNT = 16;

interface EconomyReportProps {
  vehicleId: string;
  category: FuelCategory;
  summary: EconomySummary;
}

function AverageCard({ category, summary }: EconomyReportProps) {
  const { t } = useTranslation('fuel');
  return (
    <HeroCard>
      <VStack accessible>
        <Text variant="label" color="onGradientAccent">
          {t('economy.average')}
        </Text>
        <HStack gap="sm" align="baseline" canWrap>
          <Text variant="display" color="onGradient">
            {summary.average?.toFixed(1)}
          </Text>
          <Text variant="cardTitle" color="onGradient">
            {t(`${category}.economyUnit`)}
          </Text>
        </HStack>
        <Text color="onGradientSecondary">
          {t('economy.basis', { miles: formatMiles(summary.distanceMiles) })}
        </Text>
      </VStack>
    </HeroCard>
  );
}

function EconomyTiles({ category, summary }: EconomyReportProps) {
  const { t } = useTranslation('fuel');
  const { best, worst, costPerMilePence, averageUnitPricePence } = summary;
  const hasRange = best !== worst;
  return (
    <TileGrid>
      {best !== null && hasRange && (
        <Tile
          icon="trending-up"
          tone="success"
          label={t('economy.best')}
          value={formatEconomy(category, best)}
        />
      )}
      {worst !== null && hasRange && (
        <Tile
          icon="trending-down"
          tone="warning"
          label={t('economy.worst')}
          value={formatEconomy(category, worst)}
        />
      )}
      {costPerMilePence !== null && (
        <Tile
          icon="wallet-outline"
          label={t('economy.costPerMile')}
          value={formatPence(costPerMilePence)}
          caption={t('economy.perMile')}
        />
      )}
      {averageUnitPricePence !== null && (
        <Tile
          icon={CATEGORY_APPEARANCES[category].icon}
          label={t('economy.averagePrice')}
          value={formatPence(averageUnitPricePence)}
          caption={t(`${category}.perUnit`)}
        />
      )}
    </TileGrid>
  );
}

function TrendCard({ category, summary }: EconomyReportProps) {
  const { t } = useTranslation('fuel', { keyPrefix: 'economy' });
  const countedIntervals = summary.recentIntervals.filter(({ status }) => status === 'counted');
  const intervals = countedIntervals.slice(0, VISIBLE_INTERVAL_COUNT).reverse();
  const first = intervals[0];
  const last = intervals.at(-1);
  if (!first || !last || first === last) return null;

  return (
    <Card>
      <CardHeader icon="analytics-outline" title={t('trend')} />
      <TrendChart
        points={intervals.map(({ date, economy }) => ({ label: formatDayAndMonth(date), value: economy }))}
        summary={t('trendSummary', {
          firstValue: formatEconomy(category, first.economy),
          firstDate: formatDate(first.date),
          lastValue: formatEconomy(category, last.economy),
          lastDate: formatDate(last.date),
        })}
        formatValue={(value) => String(Number(value.toFixed(2)))}
      />
    </Card>
  );
}

function IntervalRow({ vehicleId, category, interval }: EconomyReportProps & { interval: EconomyInterval }) {
  const { t } = useTranslation('fuel', { keyPrefix: 'economy' });
  const navigation = useNavigation();
  const { recordId, date, status, distanceMiles, quantity, economy } = interval;
  const isCounted = status === 'counted';
  const subtitle = isCounted
    ? t('interval', { miles: formatMiles(distanceMiles), quantity: formatQuantity(category, quantity) })
    : t(status);
  const result = isCounted ? formatEconomy(category, economy) : t('notCounted');

  return (
    <Row
      title={formatDate(date)}
      subtitle={subtitle}
      accessibilityLabel={[formatDate(date), result, subtitle].join(', ')}
      trailing={
        isCounted ? (
          <Text variant="value" color="heading">
            {result}
          </Text>
        ) : (
          <Pill tone="neutral" label={result} />
        )
      }
      onPress={() => navigation.navigate('RecordDetail', { vehicleId, recordId })}
    />
  );
}

/** Also lists the intervals that were not counted, so that the owner can correct them. */
export function EconomyReport(props: EconomyReportProps) {
  const { t } = useTranslation('fuel');
  const { category, summary } = props;
  return (
    <>
      {summary.average !== null && (
        <>
          <AverageCard {...props} />
          <EconomyTiles {...props} />
          <TrendCard {...props} />
        </>
      )}
      <SectionLabel>{t(`${category}.recent`)}</SectionLabel>
      <RowGroup>
        {summary.recentIntervals.slice(0, VISIBLE_INTERVAL_COUNT).map((interval) => (
          <IntervalRow key={interval.recordId} interval={interval} {...props} />
        ))}
      </RowGroup>
    </>
  );
}
