import { isDeepStrictEqual } from 'node:util';

import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connection';
import type { VehicleRow } from '../vehicles/tables';
import { buildSearchColumns } from './searchText';
import { isLive, listings, type ListingRow } from './tables';

function getVehicleFacts(vehicle: VehicleRow) {
  const { registration, make, model, colour, year, fuelType, bodyStyle, engineCapacityCc } = vehicle;
  return { registration, make, model, colour, year, fuelType, bodyStyle, engineCapacityCc };
}

/** The columns that a private listing copies from its vehicle, so that a search reads one table. */
export function buildVehicleColumns(
  vehicle: VehicleRow,
  { variant, gearbox }: Pick<ListingRow, 'variant' | 'gearbox'>,
) {
  const facts = getVehicleFacts(vehicle);
  return { ...facts, ...buildSearchColumns({ ...facts, variant, gearbox }) };
}

export async function isListedByAnotherSeller(
  transaction: Transaction,
  { id, registration }: VehicleRow,
): Promise<boolean> {
  // Serializes two accounts that publish one registration, so that the second gets no constraint error.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`listing:${registration}`}))`);
  const otherListingCount = await transaction.$count(
    listings,
    and(
      isLive,
      isNull(listings.dealerId),
      eq(listings.registration, registration),
      ne(listings.vehicleId, id),
    ),
  );
  return otherListingCount > 0;
}

/** Copies a change of `vehicle` to its listing, and withdraws it if another seller has listed the registration. */
export async function refreshVehicleListing(
  transaction: Transaction,
  previousVehicle: VehicleRow,
  vehicle: VehicleRow,
): Promise<void> {
  if (isDeepStrictEqual(getVehicleFacts(previousVehicle), getVehicleFacts(vehicle))) return;
  const [listing] = await transaction.select().from(listings).where(eq(listings.vehicleId, vehicle.id));
  if (!listing) return;

  const hasConflict = listing.state === 'live' && (await isListedByAnotherSeller(transaction, vehicle));
  await transaction
    .update(listings)
    .set({ ...buildVehicleColumns(vehicle, listing), state: hasConflict ? 'withdrawn' : undefined })
    .where(eq(listings.id, listing.id));
}
