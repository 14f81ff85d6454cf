import { formatMiles, formatWholePounds } from '@tickover/contracts/common';
import type { ListingFilters } from '@tickover/contracts/market';

import { i18n } from '../../../i18n/i18n';

export type FilterValues = Required<ListingFilters>;
export type FilterName = keyof FilterValues;

const t = i18n.getFixedT(null, ['market', 'vehicles']);

/** In the order in which active filters are shown. */
const FILTER_FORMATTERS: { [Name in FilterName]: (value: FilterValues[Name]) => string } = {
  make: (make) => make,
  model: (model) => model,
  minPriceGbpPence: (price) => t('filters.from', { value: formatWholePounds(price) }),
  maxPriceGbpPence: (price) => t('filters.upTo', { value: formatWholePounds(price) }),
  minYear: (year) => t('filters.from', { value: year }),
  maxYear: (year) => t('filters.upTo', { value: year }),
  maxMileage: (mileage) => t('filters.upTo', { value: formatMiles(mileage) }),
  fuelType: (fuelType) => t(`vehicles:fuelTypes.${fuelType}`),
  gearbox: (gearbox) => t(`gearboxes.${gearbox}`),
  bodyStyle: (bodyStyle) => t(`vehicles:bodyStyles.${bodyStyle}`),
  sellerType: (sellerType) => t(`sellerTypes.${sellerType}`),
  maxDistanceMiles: (distance) => t('filters.within', { value: formatMiles(distance) }),
};

const RANGES = [
  ['minPriceGbpPence', 'maxPriceGbpPence'],
  ['minYear', 'maxYear'],
] as const;

export function formatFilter<Name extends FilterName>(name: Name, value: FilterValues[Name]): string {
  return FILTER_FORMATTERS[name](value);
}

export function listActiveFilters(filters: ListingFilters): { name: FilterName; label: string }[] {
  return (Object.keys(FILTER_FORMATTERS) as FilterName[]).flatMap((name) => {
    const value = filters[name];
    return value === undefined ? [] : { name, label: formatFilter(name, value) };
  });
}

/** Sets or, with undefined, clears one filter, and clears any other that contradicts the new value. */
export function setFilter<Name extends FilterName>(
  filters: ListingFilters,
  name: Name,
  value: FilterValues[Name] | undefined,
): ListingFilters {
  const nextFilters: ListingFilters = { ...filters, [name]: value };
  if (nextFilters.make !== filters.make) nextFilters.model = undefined;

  for (const [minName, maxName] of RANGES) {
    const isInverted = (nextFilters[minName] ?? 0) > (nextFilters[maxName] ?? Infinity);
    if (isInverted) nextFilters[name === minName ? maxName : minName] = undefined;
  }
  return nextFilters;
}
