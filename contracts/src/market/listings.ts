import { z } from 'zod';

import { formatPounds, formatWholePounds, instantSchema, isoDateSchema } from '../common';
import { BODY_STYLES, FUEL_TYPES, getVehicleName, motTestSchema } from '../vehicles';

export const MAX_LISTING_PHOTOS = 12;
export const MAX_SAVED_LISTINGS = 200;

export const GEARBOXES = ['manual', 'automatic'] as const;
export type Gearbox = (typeof GEARBOXES)[number];

export const LISTING_MODES = ['sale', 'partExchange'] as const;
export const LISTING_STATES = ['draft', 'live', 'withdrawn'] as const;

/** An item of `GET /v1/listings` and `GET /v1/saved-listings`. */
export const listingSummarySchema = z.object({
  id: z.uuid(),
  mode: z.enum(LISTING_MODES),
  priceGbpPence: z.int(),
  make: z.string(),
  model: z.string(),
  /** Engine and trim, such as "1.5 TSI Life". Empty when the seller gave none. */
  variant: z.string(),
  year: z.int(),
  mileage: z.int(),
  fuelType: z.enum(FUEL_TYPES),
  gearbox: z.enum(GEARBOXES),
  bodyStyle: z.enum(BODY_STYLES).nullable(),
  colour: z.string(),
  /** Photo IDs in display order. */
  photos: z.array(z.string()),
  /** Null for a private seller. */
  dealerName: z.string().nullable(),
  postcodeDistrict: z.string(),
  town: z.string(),
  /** To the centre of `postcodeDistrict`. Null unless the search had a position. */
  distanceMiles: z.int().nullable(),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

/** `GET /v1/listings/:id`. It holds nothing that identifies a private seller. */
export const listingDetailSchema = listingSummarySchema.extend({
  description: z.string(),
  engineCapacityCc: z.int().nullable(),
  listedAt: instantSchema,
  motDue: isoDateSchema.nullable(),
  /** The latest tests, newest first. Empty for dealer stock. */
  motTests: z.array(motTestSchema.omit({ vehicleId: true })),
  dealer: z.object({ name: z.string(), address: z.string(), phone: z.string() }).nullable(),
  /** Set while the seller has attached the Passport and it is shared. */
  passportUrl: z.string().nullable(),
  /** The listed vehicle's ID when the requesting user is the seller, and null otherwise. */
  ownVehicleId: z.uuid().nullable(),
});
export type ListingDetail = z.infer<typeof listingDetailSchema>;

/** `2018 Ford Fiesta` */
export function getListingTitle(listing: Pick<ListingSummary, 'year' | 'make' | 'model'>): string {
  return `${listing.year} ${getVehicleName(listing)}`;
}

/** `£7,995`, or `£7,995.50` for a price that has pence. */
export function formatListingPrice({ priceGbpPence }: Pick<ListingSummary, 'priceGbpPence'>): string {
  return priceGbpPence % 100 === 0 ? formatWholePounds(priceGbpPence) : formatPounds(priceGbpPence);
}

export type MarketErrorCode =
  | 'listing_not_found' // 404: unknown, or not live and not the user's own
  | 'listing_taken_down' // 409: the operator removed it, so it cannot go live again
  | 'vehicle_already_listed' // 409: another private seller has a live listing for the registration
  | 'own_listing' // 409: an enquiry about, or a report of, the user's own listing
  | 'part_exchange_unavailable' // 409: not dealer stock, or the vehicle is not listed for part-exchange
  | 'saved_listing_limit_reached'; // 409
