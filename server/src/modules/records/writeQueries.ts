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

import type { Queryable, Transaction } from '../../database/connection';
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

/** The defined function returns false, and stores nothing, unless the record is new and the user's vehicle matches. */
function defineRecordInsert(statementName: string, vehicleCondition?: SQL) {
  const getQuery = definePreparedQuery((database) => {
    const tombstone = database
      .select()
      .from(tombstones)
      .where(and(eq(tombstones.userId, vehicles.userId), eq(tombstones.entityId, sql.placeholder('id'))));

    // The lock makes the insert wait for a concurrent first schedule item, and then see it.
    const selectValues = sql`
      select ${buildSelectList((key, column) => sql.param(sql.placeholder(key), column))} from ${vehicles}
      where ${and(isRequestedVehicle, vehicleCondition, notExists(tombstone))}
      for share
    `;
    return database.insert(records).select(selectValues).onConflictDoNothing().prepare(statementName);
  });

  return async (database: Queryable, userId: string, record: VehicleRecord): Promise<boolean> => {
    const { rowCount } = await getQuery(database).execute({ ...record, importFingerprint: null, userId });
    return rowCount === 1;
  };
}

export const insertRecord = defineRecordInsert('insert_record');

export const insertRecordIfUnscheduled = defineRecordInsert(
  'insert_unscheduled_record',
  sql`${vehicles.serviceDeadlines} = '[]'`,
);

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
