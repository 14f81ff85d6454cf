import { MS_PER_DAY } from '../common';
import type { FuelGrade, FuelPrice, Provider } from './schemas';

/** Forecourts report only changes, so most current prices are more than a week old. */
const PRICE_STALE_AFTER_DAYS = 21;

/** A price reported before the returned instant is stale. */
export function getStalePriceCutoff(now: Date): Date {
  return new Date(now.getTime() - PRICE_STALE_AFTER_DAYS * MS_PER_DAY);
}

export function isPriceStale(price: FuelPrice, now: Date): boolean {
  return new Date(price.updatedAt) < getStalePriceCutoff(now);
}

export function findFuelPrice(
  provider: Pick<Provider, 'fuelPrices'>,
  grade: FuelGrade,
): FuelPrice | undefined {
  return provider.fuelPrices.find((price) => price.grade === grade);
}

/** True when `price` is current and no current price of `allPrices` is lower. */
export function isCheapestPrice(price: FuelPrice, allPrices: FuelPrice[], now: Date): boolean {
  if (isPriceStale(price, now)) return false;
  return allPrices.every((other) => other.pencePerLitre >= price.pencePerLitre || isPriceStale(other, now));
}
