import { randomUUID } from 'node:crypto';

import type { RecordOverview, VehicleRecord } from '@tickover/contracts/records';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { toUkDate } from '../../utils/ukTime';
import { deleteFilesOfParents } from '../files/queries';
import { refreshServiceDeadlines } from '../schedule/refreshDeadlines';
import { assertNotDeleted, insertTombstone } from '../tombstones/queries';
import { getOwnedVehicle, listMotTests, lockOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { toRecordFields, toVehicleRecord } from './mappers';
import { findNewestReading } from './mileage';
import { getRecord, listFixedAdvisories, listUserRecords } from './queries';
import { listVehicleReceipts } from './receipts';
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
  record: VehicleRecord,
): Promise<VehicleRecord> {
  if (record.fixedAdvisories.length === 0) return record;

  const motTests = await listMotTests(transaction, record.vehicleId);
  const fixedAdvisories = record.fixedAdvisories.filter(({ motTestId, text }) =>
    motTests.find((motTest) => motTest.id === motTestId)?.defects.some((defect) => defect.text === text),
  );
  return { ...record, fixedAdvisories };
}

/** Inserts the record. If it already exists, `onConflict` decides whether `request` replaces it. */
async function writeRecord(
  { database, clock }: ServerContext,
  userId: string,
  { id: vehicleId, recordId }: RecordParams,
  request: RecordRequest,
  onConflict: 'ignore' | 'replace',
): Promise<VehicleRecord> {
  const { updatesVehicleMileage = false } = request;
  // The ID is compared with stored ones, which PostgreSQL returns in lower case.
  const requested = { id: recordId.toLowerCase(), vehicleId, ...toRecordFields(request) };

  // A new record that affects no other row needs one statement and no transaction.
  const isSelfContained = !updatesVehicleMileage && requested.fixedAdvisories.length === 0;
  if (isSelfContained && (await insertRecordIfUnscheduled(database, userId, requested))) return requested;

  return database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, vehicleId);
    const record = await dropUnknownAdvisories(transaction, requested);

    if (!(await insertRecord(transaction, userId, record))) {
      await assertNotDeleted(transaction, userId, recordId);
      const stored = await getRecord(transaction, vehicleId, recordId);
      if (onConflict === 'ignore') return toVehicleRecord(stored);
      await updateRecord(transaction, record);
    }

    const updatedVehicle = await copyRecordMileage(transaction, vehicle, record, updatesVehicleMileage);
    await refreshServiceDeadlines(transaction, updatedVehicle, clock.now());
    return record;
  });
}

/** Idempotent for a given `request.id`: a repeat returns the stored record unchanged. */
export function createRecord(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  request: RecordRequest,
): Promise<VehicleRecord> {
  const params = { id: vehicleId, recordId: request.id ?? randomUUID() };
  return writeRecord(context, userId, params, request, 'ignore');
}

export function upsertRecord(
  context: ServerContext,
  userId: string,
  params: RecordParams,
  request: RecordRequest,
): Promise<VehicleRecord> {
  return writeRecord(context, userId, params, request, 'replace');
}

/** Returns the number of records added. The caller must have locked `vehicle` and validated `valuesList`. */
export async function createRecords(
  transaction: Transaction,
  vehicle: VehicleRow,
  valuesList: RecordValues[],
  now: Date,
): Promise<number> {
  const insertedCount = await insertRecords(transaction, vehicle.id, valuesList);
  await refreshServiceDeadlines(transaction, vehicle, now);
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

export async function removeRecord(
  { database, clock }: ServerContext,
  userId: string,
  params: RecordParams,
): Promise<void> {
  // Outside the transaction, which rolls back when the record has not arrived yet.
  await insertTombstone(database, userId, params.recordId);
  await database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, params.id);
    const stored = await getRecord(transaction, vehicle.id, params.recordId);
    await deleteRecord(transaction, stored);
    await deleteFilesOfParents(transaction, 'record', [stored.id]);

    const updatedVehicle = await clearCopiedMileage(transaction, vehicle, stored.id);
    await refreshServiceDeadlines(transaction, updatedVehicle, clock.now());
  });
}

export async function getRecordOverview(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<RecordOverview> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  const [newestReading = null, fixedAdvisories, receipts] = await Promise.all([
    findNewestReading(database, vehicle.id, toUkDate(clock.now())),
    listFixedAdvisories(database, vehicle.id),
    listVehicleReceipts(database, vehicle),
  ]);
  return { newestReading, fixedAdvisories, receipts };
}

export async function exportRecords({ database }: ServerContext, userId: string) {
  const rows = await listUserRecords(database, userId);
  return { records: rows.map(toVehicleRecord) };
}
