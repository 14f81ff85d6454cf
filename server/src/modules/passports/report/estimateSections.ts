// The checks that estimate a figure. Each builder names the fields that it publishes.
import { summarizeForecast, type CheckResult } from '@tickover/contracts/checks';
import { formatInteger, formatMiles, formatWholePounds } from '@tickover/contracts/common';

import { formatCount, formatOptional } from './format';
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

function formatPriceChange(percent: number): string {
  if (percent === 0) return 'No change';
  return `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent).toFixed(1)}%`;
}

export function buildValuationSection(result: CheckResult<'valuation'>): SectionContent {
  const marketFacts = [
    { label: 'Similar cars for sale', value: formatOptional(result.similarListingCount, formatInteger) },
    {
      label: 'Typical time to sell',
      value: formatOptional(result.averageDaysToSell, (days) => formatCount(days, 'day', 'days')),
    },
    { label: 'Prices over 12 months', value: formatOptional(result.annualChangePercent, formatPriceChange) },
  ];
  return {
    figures: [
      { label: 'Trade-in', value: formatOptional(result.tradeGbpPence, formatWholePounds) },
      { label: 'Private sale', value: formatOptional(result.privateGbpPence, formatWholePounds) },
      { label: 'At a dealer', value: formatOptional(result.dealerGbpPence, formatWholePounds) },
    ],
    factGroups: [{ title: 'The market', facts: marketFacts }],
    footnote: 'The mileage used is the owner’s own figure, or an estimate from the MOT readings.',
  };
}

export function buildRunningCostSection(result: CheckResult<'runningCost'>): SectionContent {
  const forecast = summarizeForecast(result);
  if (!forecast) return {};

  const costs = {
    title: `Over ${formatCount(forecast.years.length, 'year', 'years')}`,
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

function listRoadRanges(rangeMiles: CheckResult<'evRange'>['summerRangeMiles']): AmountGroup['amounts'] {
  return [
    { label: 'City', amount: rangeMiles?.city ?? null },
    { label: 'Mixed', amount: rangeMiles?.mixed ?? null },
    { label: 'Motorway', amount: rangeMiles?.motorway ?? null },
  ];
}

export function buildEvRangeSection(result: CheckResult<'evRange'>): SectionContent {
  const seasons = [
    { title: 'Summer', amounts: listRoadRanges(result.summerRangeMiles) },
    { title: 'Winter', amounts: listRoadRanges(result.winterRangeMiles) },
  ];
  return {
    figures: [
      { label: 'Official range', value: formatOptional(result.officialRangeMiles, formatMiles) },
      { label: 'Usable battery', value: formatOptional(result.usableBatteryKwh, (kwh) => `${kwh} kWh`) },
      {
        label: 'Battery health',
        value: formatOptional(result.batteryHealthPercent, (percent) => `${percent}%`),
      },
    ],
    barGroups: buildBarGroups(seasons, formatMiles),
  };
}
