import { randomUUID } from 'node:crypto';

import type { VehicleRecord } from '@tickover/contracts/records';
import {
  and,
  eq,
  getTableColumns,
  notExists,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Database, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { tombstones } from '../tombstones/tables';
import { isRequestedVehicle } from '../vehicles/queries';
import { vehicles } from '../vehicles/tables';
import { toRecordFields } from './mappers';
import { deletedImportRows, records, type RecordRow, type RecordValues } from './tables';

/** `insert ... select` takes a value for every column, in the table's order. */
function buildSelectList(getValue: (key: string, column: Column) => SQLWrapper): SQL {
  const values = Object.entries(getTableColumns(records)).map(([key, column]) =>
    key === 'sequenceNumber' ? sql`nextval('records_sequence')` : getValue(key, column),
  );
  return sql.join(values, sql`, `);
}

const placeholderList = buildSelectList((key, column) => sql.param(sql.placeholder(key), column));

const getUnscheduledInsertQuery = definePreparedQuery((database) => {
  const tombstone = database
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, vehicles.userId), eq(tombstones.entityId, sql.placeholder('id'))));

  // The lock makes the insert wait for a concurrent first schedule item, and then see it.
  const selectValues = sql`
    select ${placeholderList} from ${vehicles}
    where ${isRequestedVehicle} and ${vehicles.serviceDeadlines} = '[]' and ${notExists(tombstone)}
    for share
  `;
  return database
    .insert(records)
    .select(selectValues)
    .onConflictDoNothing()
    .prepare('insert_unscheduled_record');
});

/** Returns false, and stores nothing, unless `record` is new and its vehicle is the user's and has no schedule. */
export async function insertRecordIfUnscheduled(
  database: Database,
  userId: string,
  record: VehicleRecord,
): Promise<boolean> {
  const { rowCount } = await getUnscheduledInsertQuery(database).execute({
    ...record,
    importFingerprint: null,
    userId,
  });
  return rowCount === 1;
}

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(records)
    .select(sql`select ${placeholderList}`)
    .onConflictDoNothing()
    .prepare('insert_record'),
);

/** Returns false when the ID is already in use. */
export async function insertRecord(transaction: Transaction, record: VehicleRecord): Promise<boolean> {
  const { rowCount } = await getInsertQuery(transaction).execute({ ...record, importFingerprint: null });
  return rowCount === 1;
}

/**
 * Returns the number of inserted rows; a row whose `id` is in use is skipped. The rows travel as one JSON
 * parameter, because a statement takes at most 65,535 parameters.
 */
export async function insertRecords(
  transaction: Transaction,
  vehicleId: string,
  valuesList: RecordValues[],
): Promise<number> {
  const rows = valuesList.map((values) => ({
    id: values.id ?? randomUUID(),
    vehicleId,
    importFingerprint: values.importFingerprint,
    ...toRecordFields(values),
  }));
  const columnTypes = Object.entries(getTableColumns(records)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const selectRows = sql`
    select ${buildSelectList((key) => sql.identifier(key))}
    from jsonb_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(columnTypes, sql`, `)})
  `;

  const { rowCount } = await transaction.insert(records).select(selectRows).onConflictDoNothing();
  return rowCount ?? 0;
}

export async function updateRecord(transaction: Transaction, record: VehicleRecord): Promise<void> {
  await transaction.update(records).set(toRecordFields(record)).where(eq(records.id, record.id));
}

export async function deleteRecord(
  transaction: Transaction,
  { id, vehicleId, importFingerprint }: RecordRow,
): Promise<void> {
  await transaction.delete(records).where(eq(records.id, id));
  if (importFingerprint === null) return;
  await transaction
    .insert(deletedImportRows)
    .values({ vehicleId, fingerprint: importFingerprint })
    .onConflictDoNothing();
}
