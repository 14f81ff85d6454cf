import { roundToTenth, sumBy, type IsoDate } from '../common';
import type { FuelCategory } from '../records';
import type { EconomyInterval, EconomySummary } from './schemas';

export const LITRES_PER_UK_GALLON = 4.54609;
const MAX_RECENT_INTERVALS = 100;

/** `unitQuantity` is the litres or kWh in one unit of economy; the limits are in mpg or miles per kWh. */
const ECONOMY_RULES = {
  fuel: { unitQuantity: LITRES_PER_UK_GALLON, min: 5, max: 150, plugInHybridMax: 2_000 },
  charging: { unitQuantity: 1, min: 0.5, max: 10, plugInHybridMax: 200 },
};

/** One unlogged fill about doubles an interval's economy. */
const MAX_RATIO_TO_MEDIAN = 1.75;
const MIN_INTERVALS_FOR_MEDIAN = 5;

export interface Fill {
  id: string;
  date: IsoDate;
  mileage: number | null;
  /** In litres or kWh. Null when only the cost was logged. */
  quantity: number | null;
  costGbpPence: number | null;
  isFullTank: boolean;
  hasMissedFill: boolean;
}

interface EconomyOptions {
  category: FuelCategory;
  /** Its miles come from two sources, so either economy can be very high and vary widely. */
  isPlugInHybrid: boolean;
}

/** By date before mileage, so that a mistyped mileage spoils only the two intervals beside it. */
function compareFills(first: Fill, second: Fill): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return (
    (first.mileage ?? 0) - (second.mileage ?? 0) ||
    Number(first.isFullTank) - Number(second.isFullTank) ||
    (second.quantity ?? 0) - (first.quantity ?? 0)
  );
}

/** A fill with no mileage counts as a partial one, and a fill with no quantity as a missed one. */
function buildIntervals(fills: Fill[], { category, isPlugInHybrid }: EconomyOptions): EconomyInterval[] {
  const rules = ECONOMY_RULES[category];
  const maxEconomy = isPlugInHybrid ? rules.plugInHybridMax : rules.max;
  const intervals: EconomyInterval[] = [];
  let startMileage: number | null = null;
  let quantity = 0;
  let hasMissedFill = false;

  for (const fill of [...fills].sort(compareFills)) {
    if (fill.quantity === null) {
      hasMissedFill = true;
      continue;
    }
    quantity += fill.quantity;
    hasMissedFill ||= fill.hasMissedFill;
    if (!fill.isFullTank || fill.mileage === null) continue;

    if (startMileage !== null) {
      const distanceMiles = fill.mileage - startMileage;
      const economy = roundToTenth((distanceMiles / quantity) * rules.unitQuantity);
      const rangeStatus = economy >= rules.min && economy <= maxEconomy ? 'counted' : 'implausible';
      const status = hasMissedFill ? 'missedFill' : rangeStatus;
      intervals.push({ recordId: fill.id, date: fill.date, distanceMiles, quantity, economy, status });
    }
    startMileage = fill.mileage;
    quantity = 0;
    hasMissedFill = false;
  }
  return intervals;
}

function isCounted(interval: EconomyInterval): boolean {
  return interval.status === 'counted';
}

function markOutliers(intervals: EconomyInterval[]): EconomyInterval[] {
  const economies = intervals.filter(isCounted).map((interval) => interval.economy);
  const median = economies.sort((first, second) => first - second)[Math.floor(economies.length / 2)];
  if (median === undefined || economies.length < MIN_INTERVALS_FOR_MEDIAN) return intervals;

  return intervals.map((interval) => {
    const ratio = Math.max(interval.economy / median, median / interval.economy);
    return isCounted(interval) && ratio > MAX_RATIO_TO_MEDIAN
      ? { ...interval, status: 'implausible' }
      : interval;
  });
}

function calculateAverageUnitPrice(fills: Fill[]): number | null {
  const pricedFills = fills.filter((fill) => fill.costGbpPence !== null && fill.quantity !== null);
  if (pricedFills.length === 0) return null;
  const totalGbpPence = sumBy(pricedFills, (fill) => fill.costGbpPence ?? 0);
  return totalGbpPence / sumBy(pricedFills, (fill) => fill.quantity ?? 0);
}

/** Total distance over total fuel between full fills. `fills` are of one category, in any order. */
export function calculateEconomy(fills: Fill[], options: EconomyOptions): EconomySummary {
  const allIntervals = buildIntervals(fills, options);
  const intervals = options.isPlugInHybrid ? allIntervals : markOutliers(allIntervals);
  const countedIntervals = intervals.filter(isCounted);
  const economies = countedIntervals
    .map((interval) => interval.economy)
    .sort((first, second) => first - second);
  const distanceMiles = sumBy(countedIntervals, (interval) => interval.distanceMiles);
  const milesPerUnit = distanceMiles / sumBy(countedIntervals, (interval) => interval.quantity);
  const unitPricePence = calculateAverageUnitPrice(fills);
  const hasEconomy = countedIntervals.length > 0;

  return {
    entryCount: fills.length,
    average: hasEconomy ? roundToTenth(milesPerUnit * ECONOMY_RULES[options.category].unitQuantity) : null,
    best: economies.at(-1) ?? null,
    worst: economies[0] ?? null,
    distanceMiles,
    averageUnitPricePence: unitPricePence === null ? null : roundToTenth(unitPricePence),
    costPerMilePence:
      hasEconomy && unitPricePence !== null ? roundToTenth(unitPricePence / milesPerUnit) : null,
    recentIntervals: intervals.slice(-MAX_RECENT_INTERVALS).reverse(),
  };
}
