import type { Page } from '@tickover/contracts/common';
import type { RequestedListingState, SaleListing, SaleListingRequest } from '@tickover/contracts/market';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
import { toSinglePage } from '../../http/paging';
import { getPostcodeLocation } from '../postcodes/service';
import { lockOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { toSaleListing } from './mappers';
import { retainListingPhotos } from './photos';
import { getVehicleListing, listSaleListingRows } from './queries';
import { isLive, listings, type ListingRow } from './tables';
import { buildVehicleColumns, isListedByAnotherSeller } from './vehicleFacts';

async function loadSaleListing(transaction: Transaction, vehicle: VehicleRow): Promise<SaleListing> {
  return toSaleListing(getOnlyRow(await listSaleListingRows(transaction, vehicle.userId, vehicle.id)));
}

/** A vehicle has at most one listing, so the list is a single page. */
export async function listSaleListings(
  { database }: ServerContext,
  userId: string,
): Promise<Page<SaleListing>> {
  const rows = await listSaleListingRows(database, userId);
  return toSinglePage(rows.map(toSaleListing));
}

/** Creates the vehicle's listing as a draft, or replaces its content and keeps its state. */
export async function saveSaleListing(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  request: SaleListingRequest,
): Promise<SaleListing> {
  const { lat, lng } = await getPostcodeLocation(context.database, request.postcodeDistrict);

  return context.database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, vehicleId);
    const content = { ...request, ...buildVehicleColumns(vehicle, request), lat, lng };
    const savedRows = await transaction
      .insert(listings)
      .values({ ...content, vehicleId, state: 'draft', listedAt: context.clock.now() })
      .onConflictDoUpdate({ target: listings.vehicleId, set: content })
      .returning({ id: listings.id });
    await retainListingPhotos(transaction, getOnlyRow(savedRows).id, request.photos);
    return loadSaleListing(transaction, vehicle);
  });
}

async function publishListing(
  transaction: Transaction,
  vehicle: VehicleRow,
  listing: ListingRow,
  now: Date,
): Promise<void> {
  if (listing.takenDownAt !== null) {
    throw new ApiError(409, 'listing_taken_down', `The operator took the listing down: id=${listing.id}`);
  }
  if (await isListedByAnotherSeller(transaction, vehicle)) {
    throw new ApiError(
      409,
      'vehicle_already_listed',
      `Another live listing exists: registration=${vehicle.registration}`,
    );
  }

  // Publishing again keeps `listedAt`, so that a seller cannot move a listing to the top of the results.
  const listedAt = listing.state === 'draft' ? now : listing.listedAt;
  await transaction
    .update(listings)
    .set({ ...buildVehicleColumns(vehicle, listing), state: 'live', listedAt })
    .where(eq(listings.id, listing.id));
}

export async function withdrawVehicleListing(transaction: Transaction, vehicle: VehicleRow): Promise<void> {
  await transaction
    .update(listings)
    .set({ state: 'withdrawn' })
    .where(and(eq(listings.vehicleId, vehicle.id), isLive));
}

export function setSaleListingState(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  state: RequestedListingState,
): Promise<SaleListing> {
  return context.database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, vehicleId);
    const listing = await getVehicleListing(transaction, vehicleId);

    if (state === 'live') await publishListing(transaction, vehicle, listing, context.clock.now());
    else await withdrawVehicleListing(transaction, vehicle);
    return loadSaleListing(transaction, vehicle);
  });
}
