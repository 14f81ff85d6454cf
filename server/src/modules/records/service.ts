import { randomUUID } from 'node:crypto';

import type { RecordOverview, VehicleRecord } from '@tickover/contracts/records';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { toUkDate } from '../../utils/ukTime';
import { refreshDeadlines } from '../schedule/refreshDeadlines';
import { getOwnedVehicle, listMotTests, lockOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { toRecordFields, toVehicleRecord, type RecordFields } from './mappers';
import { findNewestReading } from './mileage';
import { getRecord, isRecordDeleted, listFixedAdvisories, listUserRecords } from './queries';
import type { RecordValues } from './tables';
import { clearCopiedMileage, copyRecordMileage } from './vehicleMileage';
import {
  deleteRecord,
  insertRecord,
  insertRecordIfUnscheduled,
  insertRecords,
  updateRecord,
} from './writeQueries';

export type RecordRequest = RecordValues & { updatesVehicleMileage?: boolean };

interface RecordParams {
  /** The vehicle's ID. */
  id: string;
  recordId: string;
}

/** Drops an advisory that no MOT test of the vehicle lists, which the register's corrections can cause. */
async function dropUnknownAdvisories(
  transaction: Transaction,
  vehicleId: string,
  fields: RecordFields,
): Promise<RecordFields> {
  if (fields.fixedAdvisories.length === 0) return fields;

  const motTests = await listMotTests(transaction, vehicleId);
  const fixedAdvisories = fields.fixedAdvisories.filter(({ motTestId, text }) =>
    motTests.find((motTest) => motTest.id === motTestId)?.defects.some((defect) => defect.text === text),
  );
  return { ...fields, fixedAdvisories };
}

/** Idempotent for a given `id`: a repeat returns the stored record unchanged. */
export async function createRecord(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
  { id = randomUUID(), updatesVehicleMileage = false, ...values }: RecordRequest,
): Promise<VehicleRecord> {
  const fields = toRecordFields(values);
  const record = { id, vehicleId, ...fields };

  // A record that affects no other row needs one statement and no transaction.
  const isSelfContained = !updatesVehicleMileage && fields.fixedAdvisories.length === 0;
  if (isSelfContained && (await insertRecordIfUnscheduled(database, userId, record))) return record;

  return database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, vehicleId);
    if (await isRecordDeleted(transaction, vehicleId, id)) {
      throw new ApiError(410, 'record_deleted', `Record was deleted: id=${id}`);
    }
    const checkedFields = await dropUnknownAdvisories(transaction, vehicleId, fields);
    const row = await insertRecord(transaction, { id, vehicleId, ...checkedFields });
    if (!row) return toVehicleRecord(await getRecord(transaction, vehicleId, id));

    const updatedVehicle = await copyRecordMileage(transaction, vehicle, row, updatesVehicleMileage);
    await refreshDeadlines(transaction, updatedVehicle, clock.now());
    return toVehicleRecord(row);
  });
}

/** Returns the number of records added. The caller must have locked `vehicle` and validated `valuesList`. */
export async function createRecords(
  transaction: Transaction,
  vehicle: VehicleRow,
  valuesList: RecordValues[],
  now: Date,
): Promise<number> {
  const insertedCount = await insertRecords(transaction, vehicle.id, valuesList);
  await refreshDeadlines(transaction, vehicle, now);
  return insertedCount;
}

export async function getVehicleRecord(
  { database }: ServerContext,
  userId: string,
  params: RecordParams,
): Promise<VehicleRecord> {
  const vehicle = await getOwnedVehicle(database, userId, params.id);
  return toVehicleRecord(await getRecord(database, vehicle.id, params.recordId));
}

export function replaceRecord(
  { database, clock }: ServerContext,
  userId: string,
  params: RecordParams,
  { updatesVehicleMileage = false, ...values }: RecordRequest,
): Promise<VehicleRecord> {
  return database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, params.id);
    const stored = await getRecord(transaction, vehicle.id, params.recordId);
    const fields = await dropUnknownAdvisories(transaction, vehicle.id, toRecordFields(values));
    const row = await updateRecord(transaction, stored.id, fields);

    const updatedVehicle = await copyRecordMileage(transaction, vehicle, row, updatesVehicleMileage);
    await refreshDeadlines(transaction, updatedVehicle, clock.now());
    return toVehicleRecord(row);
  });
}

export async function removeRecord(
  { database, clock }: ServerContext,
  userId: string,
  params: RecordParams,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, params.id);
    const stored = await getRecord(transaction, vehicle.id, params.recordId);
    await deleteRecord(transaction, stored);

    const updatedVehicle = await clearCopiedMileage(transaction, vehicle, stored.id);
    await refreshDeadlines(transaction, updatedVehicle, clock.now());
  });
}

export async function getRecordOverview(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<RecordOverview> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  const [newestReading = null, fixedAdvisories] = await Promise.all([
    findNewestReading(database, vehicle.id, toUkDate(clock.now())),
    listFixedAdvisories(database, vehicle.id),
  ]);
  return { newestReading, fixedAdvisories };
}

export async function exportRecords({ database }: ServerContext, userId: string) {
  const rows = await listUserRecords(database, userId);
  return { records: rows.map(toVehicleRecord) };
}
