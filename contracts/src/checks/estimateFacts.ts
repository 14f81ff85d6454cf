// The wording of the valuation and the EV range, shared by the app and the public Passport.
import { formatCount, formatInteger, formatMiles, formatWholePounds } from '../common';
import { buildFact, type CheckFact } from './facts';
import type { CheckResult } from './results';

function formatPriceChange(percent: number): string {
  if (percent === 0) return 'No change';
  return `${percent > 0 ? 'Up' : 'Down'} ${Math.abs(percent).toFixed(1)}%`;
}

export function listPriceFacts(result: CheckResult<'valuation'>): CheckFact[] {
  return [
    buildFact('Trade-in', result.tradeGbpPence, formatWholePounds),
    buildFact('Private sale', result.privateGbpPence, formatWholePounds),
    buildFact('Dealer price', result.dealerGbpPence, formatWholePounds),
  ];
}

export function listMarketFacts(result: CheckResult<'valuation'>): CheckFact[] {
  return [
    buildFact('Price over 12 months', result.annualChangePercent, formatPriceChange),
    buildFact('Similar cars for sale', result.similarListingCount, formatInteger),
    buildFact('Average time to sell', result.averageDaysToSell, (dayCount) => formatCount(dayCount, 'day')),
  ];
}

export function listBatteryFacts(result: CheckResult<'evRange'>): CheckFact[] {
  return [
    buildFact('Official range', result.officialRangeMiles, formatMiles),
    buildFact('Usable battery', result.usableBatteryKwh, (capacityKwh) => `${capacityKwh} kWh`),
    buildFact('Estimated health', result.batteryHealthPercent, (percent) => `${percent}%`),
  ];
}

function listRoadRanges(rangeMiles: CheckResult<'evRange'>['summerRangeMiles']) {
  return [
    { label: 'Town', amount: rangeMiles?.city ?? null },
    { label: 'Mixed', amount: rangeMiles?.mixed ?? null },
    { label: 'Motorway', amount: rangeMiles?.motorway ?? null },
  ];
}

/** Each `amount` is a range in miles. */
export function listSeasonalRanges(result: CheckResult<'evRange'>) {
  return [
    { season: 'summer' as const, title: 'Summer', amounts: listRoadRanges(result.summerRangeMiles) },
    { season: 'winter' as const, title: 'Winter', amounts: listRoadRanges(result.winterRangeMiles) },
  ];
}
