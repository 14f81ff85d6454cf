import type { IsoDate } from '@tickover/contracts/common';
import type { ScheduleTask } from '@tickover/contracts/schedule';
import { and, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { buildJsonObject } from '../../database/jsonObject';
import { definePreparedQuery } from '../../database/preparedQuery';
import { hasWorkItem, NEWEST_FIRST } from '../records/queries';
import { records, type RecordRow } from '../records/tables';
import { vehicles } from '../vehicles/tables';
import { scheduleItems, type ScheduleItemRow } from './tables';

type LastRecord = Pick<RecordRow, 'date' | 'mileage'>;

export interface RecordedItemRow extends ScheduleItemRow {
  /** The newest record of the item's task. */
  lastRecord: LastRecord | null;
}

function selectLastRecord(database: Queryable, isTaskRecord: SQL) {
  return database
    .select({ record: buildJsonObject<LastRecord>({ date: records.date, mileage: records.mileage }) })
    .from(records)
    .where(
      and(
        eq(records.vehicleId, scheduleItems.vehicleId),
        isTaskRecord,
        lte(records.date, sql.placeholder('maxDate')),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1);
}

const getItemsQuery = definePreparedQuery((database) => {
  const lastRecord = sql<LastRecord | null>`case when ${scheduleItems.task} = 'service'
    then ${selectLastRecord(database, sql`${records.category} = 'service'`)}
    else ${selectLastRecord(database, hasWorkItem(scheduleItems.task))} end`;
  return database
    .select({ ...getTableColumns(scheduleItems), lastRecord })
    .from(scheduleItems)
    .where(eq(scheduleItems.vehicleId, sql.placeholder('vehicleId')))
    .prepare('list_schedule_items');
});

/** Ignores the records that are dated after `maxDate`. */
export function listScheduleItems(
  database: Queryable,
  vehicleId: string,
  maxDate: IsoDate,
): Promise<RecordedItemRow[]> {
  return getItemsQuery(database).execute({ vehicleId, maxDate });
}

/** Includes the items of removed vehicles. */
export function listUserScheduleItems(database: Queryable, userId: string): Promise<ScheduleItemRow[]> {
  return database
    .select(getTableColumns(scheduleItems))
    .from(scheduleItems)
    .innerJoin(vehicles, eq(vehicles.id, scheduleItems.vehicleId))
    .where(eq(vehicles.userId, userId))
    .orderBy(scheduleItems.vehicleId, scheduleItems.task);
}

export async function upsertScheduleItem(transaction: Transaction, item: ScheduleItemRow): Promise<void> {
  await transaction
    .insert(scheduleItems)
    .values(item)
    .onConflictDoUpdate({ target: [scheduleItems.vehicleId, scheduleItems.task], set: item });
}

export async function deleteScheduleItem(
  transaction: Transaction,
  vehicleId: string,
  task: ScheduleTask,
): Promise<void> {
  await transaction
    .delete(scheduleItems)
    .where(and(eq(scheduleItems.vehicleId, vehicleId), eq(scheduleItems.task, task)));
}
