import { z } from 'zod';

import { createTextSchema, instantSchema, mileageSchema, notesSchema } from '../common';
import { postcodeSchema } from '../postcodes';
import { getMotReadings, type MileageReading, type MotTest } from '../vehicles';
import {
  GEARBOXES,
  LISTING_MODES,
  LISTING_STATES,
  listingSummarySchema,
  MAX_LISTING_PHOTOS,
} from './listings';

const MIN_PRICE_GBP_PENCE = 50_00;
const MAX_PRICE_GBP_PENCE = 5_000_000_00;

export const listingPriceSchema = z.int().min(MIN_PRICE_GBP_PENCE).max(MAX_PRICE_GBP_PENCE);

/** `rg1` and `RG1 1AA` both become `RG1`, so that a seller's full postcode is never stored. */
export const postcodeDistrictSchema = postcodeSchema.transform((postcode) => postcode.replace(/ .*/, ''));

/** Body of `PUT /v1/vehicles/:id/listing`. The other facts are copied from the vehicle. */
export const saleListingRequestSchema = z.object({
  mode: z.enum(LISTING_MODES),
  priceGbpPence: listingPriceSchema,
  mileage: mileageSchema,
  gearbox: z.enum(GEARBOXES),
  variant: createTextSchema(80),
  description: notesSchema,
  postcodeDistrict: postcodeDistrictSchema,
  /** The uploaded photos to keep, in display order. The listing's other photos are deleted. */
  photos: z.array(z.uuid().toLowerCase()).max(MAX_LISTING_PHOTOS),
  isPassportAttached: z.boolean(),
});
export type SaleListingRequest = z.infer<typeof saleListingRequestSchema>;

/** Body of `PUT /v1/vehicles/:id/listing/state`. */
export const listingStateRequestSchema = z.object({ state: z.enum(['live', 'withdrawn']) });
export type RequestedListingState = z.infer<typeof listingStateRequestSchema>['state'];

/** A listing as its seller sees it: an item of `GET /v1/sale-listings`. */
export const saleListingSchema = listingSummarySchema.extend({
  vehicleId: z.uuid(),
  state: z.enum(LISTING_STATES),
  listedAt: instantSchema,
  description: z.string(),
  isPassportAttached: z.boolean(),
  isTakenDown: z.boolean(),
  enquiryCount: z.int(),
  saveCount: z.int(),
});
export type SaleListing = z.infer<typeof saleListingSchema>;

/** Returns the latest MOT reading when it is higher than `mileage`. `motTests` must be newest first. */
export function findHigherMotReading(
  mileage: number,
  motTests: Pick<MotTest, 'date' | 'odometer'>[],
): MileageReading | null {
  const latestReading = getMotReadings(motTests).at(-1);
  return latestReading && latestReading.mileage > mileage ? latestReading : null;
}
