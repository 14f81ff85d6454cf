import type { Transaction } from '../../../database/connection';
import { getNextUkInstant, toUkDate } from '../../../utils/ukTime';
import { refreshVehicleListing } from '../../market/vehicleFacts';
import { refreshDeadlines } from '../../schedule/refreshDeadlines';
import { insertVehicle, saveMotTests, updateVehicle } from '../queries';
import type { VehicleRow } from '../tables';
import { estimateMileage } from './estimateMileage';
import type { NormalizedRecord } from './normalizeRecord';

/** UK time. Leaves seven hours before reminders are sent. */
const DAILY_SYNC_HOUR = 2;

function toSyncedColumns(record: NormalizedRecord, now: Date) {
  const { make, model, colour, bodyStyle, ...readOnlyFields } = record.vehicle;
  return {
    ...readOnlyFields,
    registerMake: make,
    registerModel: model,
    registerColour: colour,
    registerBodyStyle: bodyStyle,
    estimatedMileage: estimateMileage(record.motTests, toUkDate(now)),
    hasRegisterMismatch: false,
    lastSyncedAt: now,
    nextSyncAt: getNextUkInstant(now, DAILY_SYNC_HOUR),
  };
}

/** A gap in the register's data, such as a history that lags a plate change, erases nothing. */
function mergeSyncedColumns(stored: VehicleRow, record: NormalizedRecord, now: Date) {
  const columns = toSyncedColumns(record, now);
  columns.registerModel ||= stored.registerModel;
  columns.registerColour ||= stored.registerColour;
  columns.registerBodyStyle ??= stored.registerBodyStyle;
  columns.estimatedMileage ??= stored.estimatedMileage;
  columns.lastMotResult ??= stored.lastMotResult;

  if (stored.motDue && stored.motDueSource === 'certificate' && columns.motDueSource !== 'certificate') {
    columns.motDueSource = 'certificate';
    if (!columns.motDue || columns.motDue < stored.motDue) columns.motDue = stored.motDue;
  }
  return columns;
}

export async function createVehicleFromRecord(
  transaction: Transaction,
  userId: string,
  record: NormalizedRecord,
  now: Date,
): Promise<VehicleRow> {
  const vehicle = await insertVehicle(transaction, {
    ...toSyncedColumns(record, now),
    userId,
    createdAt: now,
  });
  await saveMotTests(transaction, vehicle.id, record.motTests);
  return refreshDeadlines(transaction, vehicle, now);
}

/** The caller must have locked `stored` and checked `isSameVehicle`. */
export async function updateVehicleFromRecord(
  transaction: Transaction,
  stored: VehicleRow,
  record: NormalizedRecord,
  now: Date,
): Promise<VehicleRow> {
  const vehicle = await updateVehicle(transaction, stored.id, mergeSyncedColumns(stored, record, now));
  await refreshVehicleListing(transaction, stored, vehicle);
  await saveMotTests(transaction, vehicle.id, record.motTests);
  return refreshDeadlines(transaction, vehicle, now);
}

/** Leaves `lastSyncedAt` alone, so the vehicle becomes stale and no date is reported as overdue. */
export async function markRegisterMismatch(
  transaction: Transaction,
  stored: VehicleRow,
  now: Date,
): Promise<VehicleRow> {
  const vehicle = await updateVehicle(transaction, stored.id, {
    hasRegisterMismatch: true,
    nextSyncAt: getNextUkInstant(now, DAILY_SYNC_HOUR),
  });
  return refreshDeadlines(transaction, vehicle, now);
}
