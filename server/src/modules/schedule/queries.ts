import type { ScheduleTask } from '@tickover/contracts/schedule';
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { vehicles } from '../vehicles/tables';
import { scheduleItems, type ScheduleItemRow } from './tables';

export function listScheduleItems(database: Queryable, vehicleId: string): Promise<ScheduleItemRow[]> {
  return database.select().from(scheduleItems).where(eq(scheduleItems.vehicleId, vehicleId));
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
