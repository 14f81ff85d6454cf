import type { Page } from '@tickover/contracts/common';
import {
  MAX_VEHICLES_PER_USER,
  type Vehicle,
  type VehicleDetail,
  type VehicleLookup,
  type VehiclePatch,
} from '@tickover/contracts/vehicles';

import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { toSinglePage } from '../../http/paging';
import { toUkDate } from '../../utils/ukTime';
import { lockUser } from '../account/queries';
import { refreshVehicleListing } from '../market/vehicleFacts';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { refreshDeadlines } from '../schedule/refreshDeadlines';
import { toVehicle, toVehicleDetail } from './mappers';
import {
  countActiveVehicles,
  getOwnedVehicle,
  listActiveVehicles,
  listMotTests,
  listVehiclesByRegistration,
  lockOwnedVehicle,
  updateVehicle,
} from './queries';
import { lookUpRecord } from './register/fetchRecord';
import { isSameVehicle } from './register/isSameVehicle';
import { createVehicleFromRecord, updateVehicleFromRecord } from './register/storeRecord';
import { syncWithRegister } from './sync';
import type { VehicleRow } from './tables';

const SYNCS_PER_USER_LIMIT: RateLimit = { name: 'vehicleSyncs', maxRequests: 600, windowMinutes: 60 };

async function loadVehicleDetail(database: Queryable, vehicle: VehicleRow): Promise<VehicleDetail> {
  return toVehicleDetail(vehicle, await listMotTests(database, vehicle.id));
}

function assertNoneActive(vehicles: VehicleRow[]): void {
  const activeVehicle = vehicles.find((vehicle) => vehicle.status === 'active');
  if (activeVehicle) {
    throw new ApiError(
      409,
      'vehicle_already_added',
      `Vehicle already added: registration=${activeVehicle.registration}`,
    );
  }
}

async function assertCanAddVehicle(database: Queryable, userId: string, registration: string): Promise<void> {
  assertNoneActive(await listVehiclesByRegistration(database, userId, registration));
  if ((await countActiveVehicles(database, userId)) >= MAX_VEHICLES_PER_USER) {
    throw new ApiError(409, 'vehicle_limit_reached', `Vehicle limit reached: limit=${MAX_VEHICLES_PER_USER}`);
  }
}

export async function lookUpVehicle(
  context: ServerContext,
  userId: string,
  registration: string,
): Promise<VehicleLookup> {
  const record = await lookUpRecord(context, userId, registration);
  return record.vehicle;
}

/** `MAX_VEHICLES_PER_USER` bounds the list, so it is always a single page. */
export async function listVehicles(context: ServerContext, userId: string): Promise<Page<Vehicle>> {
  const rows = await listActiveVehicles(context.database, userId);
  return toSinglePage(rows.map(toVehicle));
}

export async function getVehicle(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<VehicleDetail> {
  return loadVehicleDetail(database, await getOwnedVehicle(database, userId, vehicleId));
}

/** Restores the earlier record if the user once removed the same vehicle. */
export async function addVehicle(
  context: ServerContext,
  userId: string,
  registration: string,
): Promise<VehicleDetail> {
  // Checked here to refuse without a register call, and again below under the lock.
  await assertCanAddVehicle(context.database, userId, registration);
  const record = await lookUpRecord(context, userId, registration);
  const now = context.clock.now();

  const vehicle = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertCanAddVehicle(transaction, userId, registration);

    const removedVehicles = await listVehiclesByRegistration(transaction, userId, registration);
    const removedVehicle = removedVehicles.find((candidate) => isSameVehicle(candidate, record.vehicle));
    if (!removedVehicle) return createVehicleFromRecord(transaction, userId, record, now);

    const restoredVehicle = await updateVehicle(transaction, removedVehicle.id, { status: 'active' });
    return updateVehicleFromRecord(transaction, restoredVehicle, record, now);
  });
  return loadVehicleDetail(context.database, vehicle);
}

export async function patchVehicle(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  patch: VehiclePatch,
): Promise<VehicleDetail> {
  if (Object.keys(patch).length === 0) return getVehicle(context, userId, vehicleId);

  const now = context.clock.now();
  const { make, model, colour, bodyStyle, mileage, ...ownerOnlyFields } = patch;

  return context.database.transaction(async (transaction) => {
    const stored = await lockOwnedVehicle(transaction, userId, vehicleId);
    // Drizzle leaves a column unchanged when its value is undefined.
    const vehicle = await updateVehicle(transaction, vehicleId, {
      ...ownerOnlyFields,
      ownerMake: make,
      ownerModel: model,
      ownerColour: colour,
      ownerBodyStyle: bodyStyle,
      ownerMileage: mileage,
      mileageDate: mileage === undefined ? undefined : toUkDate(now),
      mileageRecordId: mileage === undefined ? undefined : null,
    });
    await refreshVehicleListing(transaction, stored, vehicle);
    return loadVehicleDetail(transaction, await refreshDeadlines(transaction, vehicle, now));
  });
}

export async function syncVehicle(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<VehicleDetail> {
  const vehicle = await getOwnedVehicle(context.database, userId, vehicleId);
  await enforceRateLimit(context, SYNCS_PER_USER_LIMIT, userId);
  return loadVehicleDetail(context.database, await syncWithRegister(context, vehicle));
}

/** Follows a plate transfer. The register must describe the same vehicle under the new `registration`. */
export async function changeRegistration(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  registration: string,
): Promise<VehicleDetail> {
  await getOwnedVehicle(context.database, userId, vehicleId);
  const record = await lookUpRecord(context, userId, registration);

  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const stored = await lockOwnedVehicle(transaction, userId, vehicleId);

    const vehiclesWithRegistration = await listVehiclesByRegistration(transaction, userId, registration);
    assertNoneActive(vehiclesWithRegistration.filter(({ id }) => id !== vehicleId));
    if (!isSameVehicle(stored, record.vehicle)) {
      throw new ApiError(
        409,
        'registration_mismatch',
        `The register describes a different vehicle: registration=${registration}`,
      );
    }

    const vehicle = await updateVehicleFromRecord(transaction, stored, record, context.clock.now());
    return loadVehicleDetail(transaction, vehicle);
  });
}

/** The only way a vehicle leaves a garage. The row stays, so that adding the vehicle again restores it. */
export async function removeLockedVehicle(
  context: ServerContext,
  transaction: Transaction,
  vehicle: VehicleRow,
): Promise<void> {
  const removedVehicle = await updateVehicle(transaction, vehicle.id, { status: 'removed' });
  for (const listener of context.vehicleRemovedListeners) {
    await listener(transaction, removedVehicle, context.clock.now());
  }
}

export async function removeVehicle(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await removeLockedVehicle(context, transaction, await lockOwnedVehicle(transaction, userId, vehicleId));
  });
}
