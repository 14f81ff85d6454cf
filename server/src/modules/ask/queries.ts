import type { CostPeriod } from '@tickover/contracts/costs';
import type { Fill } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';
import { and, desc, eq, getTableColumns, gte, lt, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { NEWEST_FIRST } from '../records/queries';
import { records } from '../records/tables';
import { vehicles } from '../vehicles/tables';
import { askMessages, type AskMessageRow, type NewAskMessageRow } from './tables';

/** Newest first, starting after `position`. */
export function listMessages(
  database: Queryable,
  vehicleId: string,
  { position, limit }: { position?: Pick<AskMessageRow, 'sequenceNumber'>; limit: number },
): Promise<AskMessageRow[]> {
  const isAfterCursor = position && lt(askMessages.sequenceNumber, position.sequenceNumber);
  return database
    .select()
    .from(askMessages)
    .where(and(eq(askMessages.vehicleId, vehicleId), isAfterCursor))
    .orderBy(desc(askMessages.sequenceNumber))
    .limit(limit);
}

/** Returns the stored message, unchanged, when the vehicle already has one with this ID. */
export async function insertMessageOnce(
  database: Queryable,
  values: NewAskMessageRow,
): Promise<AskMessageRow> {
  const rows = await database
    .insert(askMessages)
    .values(values)
    .onConflictDoUpdate({ target: [askMessages.vehicleId, askMessages.id], set: { id: values.id } })
    .returning();
  return getOnlyRow(rows);
}

/** Includes the threads of removed vehicles. */
export function listUserMessages(database: Queryable, userId: string): Promise<AskMessageRow[]> {
  return database
    .select(getTableColumns(askMessages))
    .from(askMessages)
    .innerJoin(vehicles, eq(vehicles.id, askMessages.vehicleId))
    .where(eq(vehicles.userId, userId))
    .orderBy(askMessages.sequenceNumber);
}

export function listNewestFills(
  database: Queryable,
  vehicleId: string,
  { category, from, to, limit }: CostPeriod & { category: FuelCategory; limit: number },
): Promise<Fill[]> {
  const { id, date, mileage, costGbpPence, isFullTank, hasMissedFill, litres, kwh } = records;
  const quantity = sql<number | null>`coalesce(${litres}, ${kwh})`;
  return database
    .select({ id, date, mileage, quantity, costGbpPence, isFullTank, hasMissedFill })
    .from(records)
    .where(
      and(
        eq(records.vehicleId, vehicleId),
        eq(records.category, category),
        from === undefined ? undefined : gte(date, from),
        to === undefined ? undefined : lte(date, to),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
