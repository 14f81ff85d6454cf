// The checks that estimate a figure. Each builder names the fields that it publishes.
import {
  listBatteryFacts,
  listMarketFacts,
  listPriceFacts,
  listSeasonalRanges,
  summarizeForecast,
  type CheckResult,
} from '@tickover/contracts/checks';
import { formatCount, formatMiles, formatWholePounds } from '@tickover/contracts/common';

import { formatOptional, toFigure } from './format';
import type { BarGroup, SectionContent } from './model';

interface AmountGroup {
  title: string;
  amounts: { label: string; amount: number | null }[];
}

/** Draws all `groups` to one scale, and omits a group in which no amount is recorded. */
function buildBarGroups(groups: AmountGroup[], formatAmount: (amount: number) => string): BarGroup[] {
  const largestAmount = Math.max(
    1,
    ...groups.flatMap(({ amounts }) => amounts.map(({ amount }) => amount ?? 0)),
  );
  return groups
    .filter(({ amounts }) => amounts.some(({ amount }) => amount !== null))
    .map(({ title, amounts }) => ({
      title,
      bars: amounts.map(({ label, amount }) => ({
        label,
        value: formatOptional(amount, formatAmount),
        percent: Math.round((100 * (amount ?? 0)) / largestAmount),
      })),
    }));
}

export function buildValuationSection(result: CheckResult<'valuation'>): SectionContent {
  return {
    figures: listPriceFacts(result).map(toFigure),
    factGroups: [{ title: 'Market insight', facts: listMarketFacts(result).map(toFigure) }],
    footnote: 'The mileage used is the owner’s own figure, or an estimate from the MOT readings.',
  };
}

export function buildRunningCostSection(result: CheckResult<'runningCost'>): SectionContent {
  const forecast = summarizeForecast(result);
  if (!forecast) return {};

  const costs = {
    title: `Over ${formatCount(forecast.years.length, 'year')}`,
    amounts: forecast.categories.map(({ label, totalGbpPence }) => ({ label, amount: totalGbpPence })),
  };
  return {
    barGroups: buildBarGroups([costs], formatWholePounds),
    footnote:
      result.annualMileage === null
        ? undefined
        : `A forecast for ${formatMiles(result.annualMileage)} a year.`,
  };
}

export function buildEvRangeSection(result: CheckResult<'evRange'>): SectionContent {
  return {
    figures: listBatteryFacts(result).map(toFigure),
    barGroups: buildBarGroups(listSeasonalRanges(result), formatMiles),
  };
}
