import type { ProviderSearch } from '@tickover/contracts/providers';
import type { Vehicle } from '@tickover/contracts/vehicles';

export const SEARCH_KINDS = ['garage', 'fuel', 'charging'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

const DEFAULT_FUEL_RADIUS_MILES = 5;
const MAX_RADIUS_MILES = 50;
export const RADIUS_OPTIONS_MILES = [2, DEFAULT_FUEL_RADIUS_MILES, 10, 25, MAX_RADIUS_MILES];

export interface ProviderFilters extends Omit<ProviderSearch, 'lat' | 'lng' | 'limit'> {
  kind: SearchKind;
  radiusMiles: number;
}

export function getDefaultFilters(kind: SearchKind, vehicle?: Pick<Vehicle, 'fuelType'>): ProviderFilters {
  if (kind !== 'fuel') return { kind, radiusMiles: MAX_RADIUS_MILES };

  const fuelGrade = vehicle?.fuelType === 'diesel' ? 'diesel' : 'e10';
  return { kind, fuelGrade, sort: 'cheapest', radiusMiles: DEFAULT_FUEL_RADIUS_MILES };
}

/** Keeps only the fuel grade and the connector, which the car dictates. Returns null when nothing would change. */
export function widenFilters(filters: ProviderFilters): ProviderFilters | null {
  const { serviceType, isBookable, minPowerKw, ...requirements } = filters;
  if (!serviceType && !isBookable && !minPowerKw && filters.radiusMiles === MAX_RADIUS_MILES) return null;
  return { ...requirements, radiusMiles: MAX_RADIUS_MILES };
}
