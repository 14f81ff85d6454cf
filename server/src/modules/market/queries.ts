import { and, eq, or, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { ApiError } from '../../http/apiError';
import { vehicles } from '../vehicles/tables';
import { dealers, isLive, listingEnquiries, listings, savedListings, type ListingRow } from './tables';

export const summaryColumns = {
  id: listings.id,
  mode: listings.mode,
  priceGbpPence: listings.priceGbpPence,
  make: listings.make,
  model: listings.model,
  variant: listings.variant,
  year: listings.year,
  mileage: listings.mileage,
  fuelType: listings.fuelType,
  gearbox: listings.gearbox,
  bodyStyle: listings.bodyStyle,
  colour: listings.colour,
  photos: listings.photos,
  dealerName: listings.dealerName,
  postcodeDistrict: listings.postcodeDistrict,
  lat: listings.lat,
  lng: listings.lng,
};

export type SummaryRow = Pick<ListingRow, keyof typeof summaryColumns>;

export interface SaleListingRow {
  listing: ListingRow;
  vehicleId: string;
  enquiryCount: number;
  saveCount: number;
}

const getVisibleListingQuery = definePreparedQuery((database) => {
  const isOwn = and(eq(vehicles.userId, sql.placeholder('userId')), eq(vehicles.status, 'active'));
  return database
    .select({
      listing: listings,
      dealer: dealers,
      vehicle: { id: vehicles.id, userId: vehicles.userId, motDue: vehicles.motDue },
    })
    .from(listings)
    .leftJoin(dealers, eq(dealers.id, listings.dealerId))
    .leftJoin(vehicles, eq(vehicles.id, listings.vehicleId))
    .where(and(eq(listings.id, sql.placeholder('listingId')), or(isLive, isOwn)))
    .prepare('get_visible_listing');
});

/** Throws 404 unless the listing is live or is for a vehicle in the garage of `userId`. */
export async function getVisibleListing(database: Queryable, userId: string, listingId: string) {
  const [row] = await getVisibleListingQuery(database).execute({ userId, listingId });
  if (!row) throw new ApiError(404, 'listing_not_found', `Listing not found: id=${listingId}`);
  return row;
}

/** Throws 404 unless the listing is live, and 409 when `userId` is its seller. */
export async function getOtherSellersListing(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<ListingRow> {
  const { listing, vehicle } = await getVisibleListing(database, userId, listingId);
  if (vehicle?.userId === userId) {
    throw new ApiError(409, 'own_listing', `The user is the seller of the listing: id=${listingId}`);
  }
  return listing;
}

/** Throws 404 when the vehicle has no listing. In a transaction, it locks the row against a takedown. */
export async function getVehicleListing(database: Queryable, vehicleId: string): Promise<ListingRow> {
  const [listing] = await database
    .select()
    .from(listings)
    .where(eq(listings.vehicleId, vehicleId))
    .for('no key update');
  if (!listing) throw new ApiError(404, 'not_found', `The vehicle has no listing: vehicleId=${vehicleId}`);
  return listing;
}

/** The listings of a user's vehicles, removed ones included, or of only `vehicleId`. */
export function listSaleListingRows(
  database: Queryable,
  userId: string,
  vehicleId?: string,
): Promise<SaleListingRow[]> {
  return database
    .select({
      listing: listings,
      vehicleId: vehicles.id,
      enquiryCount: database.$count(listingEnquiries, eq(listingEnquiries.listingId, listings.id)),
      saveCount: database.$count(savedListings, eq(savedListings.listingId, listings.id)),
    })
    .from(listings)
    .innerJoin(vehicles, eq(vehicles.id, listings.vehicleId))
    .where(and(eq(vehicles.userId, userId), vehicleId ? eq(vehicles.id, vehicleId) : undefined));
}
