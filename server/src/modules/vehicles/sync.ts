import { addMinutes } from 'date-fns/addMinutes';
import pMap from 'p-map';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { MAX_CRON_RUN_DURATION_MS } from '../../jobs/job';
import { claimVehiclesDueForSync, lockOwnedVehicle } from './queries';
import { fetchRecord } from './register/fetchRecord';
import { isSameVehicle } from './register/isSameVehicle';
import { markRegisterMismatch, updateVehicleFromRecord } from './register/storeRecord';
import type { VehicleRow } from './tables';

const SYNC_LEASE_MINUTES = 30;

/** If the register no longer describes this vehicle, keeps the stored data and sets `hasRegisterMismatch`. */
export async function syncWithRegister(
  context: ServerContext,
  { id, userId, registration }: VehicleRow,
): Promise<VehicleRow> {
  const requestedAt = context.clock.now();
  const record = await fetchRecord(context, registration);

  return context.database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, id);
    const isRecordOutdated = vehicle.registration !== registration || vehicle.lastSyncedAt > requestedAt;
    if (isRecordOutdated) return vehicle;

    const now = context.clock.now();
    if (record && isSameVehicle(vehicle, record.vehicle)) {
      return updateVehicleFromRecord(transaction, vehicle, record, now);
    }
    return markRegisterMismatch(transaction, vehicle, now);
  });
}

/** Claims one small batch at a time, as the consumer asks for more. */
async function* claimDueVehicles({ database, clock, config }: ServerContext): AsyncGenerator<VehicleRow> {
  const deadlineMs = clock.now().getTime() + MAX_CRON_RUN_DURATION_MS;

  while (clock.now().getTime() < deadlineMs) {
    const now = clock.now();
    const batch = await claimVehiclesDueForSync(database, {
      now,
      leaseExpiresAt: addMinutes(now, SYNC_LEASE_MINUTES),
      limit: config.vehicleSyncConcurrency,
    });
    if (batch.length === 0) return;
    yield* batch;
  }
}

/** One slice of the daily sync. Progress is kept in `vehicles.nextSyncAt`, so any worker can continue it. */
export async function syncDueVehicles(context: ServerContext): Promise<void> {
  async function syncClaimedVehicle(vehicle: VehicleRow) {
    try {
      await syncWithRegister(context, vehicle);
    } catch (error) {
      // An ApiError is a register outage, which is already logged, or a vehicle removed since the claim.
      if (error instanceof ApiError) return;
      context.logger.error({ err: error, vehicleId: vehicle.id }, 'Vehicle sync failed');
    }
  }

  await pMap(claimDueVehicles(context), syncClaimedVehicle, {
    concurrency: context.config.vehicleSyncConcurrency,
  });
}
