import { z } from 'zod';

import { createTextSchema, pageQuerySchema } from '../common';
import { coordinatesQuerySchema } from '../postcodes';
import { BODY_STYLES, FUEL_TYPES } from '../vehicles';
import { GEARBOXES } from './listings';

export const MAX_SEARCH_TEXT_LENGTH = 80;

export const SELLER_TYPES = ['dealer', 'private'] as const;

export const LISTING_SORTS = [
  'latest',
  'priceLow',
  'priceHigh',
  'mileageLow',
  'yearHigh',
  'nearest',
] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

/** A number in a query string. `z.coerce` would read an empty value as 0. */
const numberParameter = z.string().trim().min(1).transform(Number);
const boundParameter = numberParameter.pipe(z.int32().min(0));

const listingFiltersSchema = z
  .object({
    make: createTextSchema(60),
    model: createTextSchema(60),
    minPriceGbpPence: boundParameter,
    maxPriceGbpPence: boundParameter,
    minYear: boundParameter,
    maxYear: boundParameter,
    maxMileage: boundParameter,
    fuelType: z.enum(FUEL_TYPES),
    gearbox: z.enum(GEARBOXES),
    bodyStyle: z.enum(BODY_STYLES),
    sellerType: z.enum(SELLER_TYPES),
    maxDistanceMiles: numberParameter.pipe(z.int().min(1).max(1_000)),
  })
  .partial();
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

/** Query of `GET /v1/listings/count`. */
export const listingCriteriaSchema = listingFiltersSchema.extend({
  text: createTextSchema(MAX_SEARCH_TEXT_LENGTH).optional(),
  ...coordinatesQuerySchema.partial().shape,
});
export type ListingCriteria = z.infer<typeof listingCriteriaSchema>;

/** Query of `GET /v1/listings`. `maxDistanceMiles` and the `nearest` sort require `lat` and `lng`. */
export const listingSearchSchema = listingCriteriaSchema.extend({
  sort: z.enum(LISTING_SORTS).default('latest'),
  ...pageQuerySchema.shape,
});
export type ListingSearch = z.infer<typeof listingSearchSchema>;

export const listingCountSchema = z.object({ count: z.int() });

/** An item of `GET /v1/listings/makes`: a make and the models that have a live listing. */
export const listedMakeSchema = z.object({ name: z.string(), models: z.array(z.string()) });
export type ListedMake = z.infer<typeof listedMakeSchema>;
