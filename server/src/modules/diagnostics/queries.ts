import { calculateStatistics } from '@tickover/contracts/diagnostics';
import { and, desc, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { vehicles } from '../vehicles/tables';
import { obdSessions, type NewObdSessionRow, type ObdSessionRow, type ObdSessionSummaryRow } from './tables';

const { readings, ...summaryColumns } = getTableColumns(obdSessions);

function matchSession(vehicleId: string, sessionId: string) {
  return and(eq(obdSessions.vehicleId, vehicleId), eq(obdSessions.id, sessionId));
}

function selectNewestFirst(database: Queryable, vehicleId: string, condition?: SQL) {
  return database
    .select(summaryColumns)
    .from(obdSessions)
    .where(and(eq(obdSessions.vehicleId, vehicleId), not(obdSessions.isDeleted), condition))
    .orderBy(desc(obdSessions.startedAt), desc(obdSessions.id));
}

/** `cursor` is the ID of the last session of the previous page. */
export function listSessionSummaries(
  database: Queryable,
  vehicleId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<ObdSessionSummaryRow[]> {
  if (cursor === undefined) return selectNewestFirst(database, vehicleId).limit(limit);

  const { startedAt, id } = obdSessions;
  const cursorKey = database
    .select({ startedAt, id })
    .from(obdSessions)
    .where(matchSession(vehicleId, cursor));
  return selectNewestFirst(database, vehicleId, sql`(${startedAt}, ${id}) < ${cursorKey}`).limit(limit);
}

export async function findLatestFaultRead(
  database: Queryable,
  vehicleId: string,
): Promise<ObdSessionSummaryRow | undefined> {
  const [session] = await selectNewestFirst(
    database,
    vehicleId,
    eq(obdSessions.hasReadFaultCodes, true),
  ).limit(1);
  return session;
}

export async function findSession(
  database: Queryable,
  vehicleId: string,
  sessionId: string,
): Promise<ObdSessionRow | undefined> {
  const [session] = await database
    .select()
    .from(obdSessions)
    .where(and(matchSession(vehicleId, sessionId), not(obdSessions.isDeleted)));
  return session;
}

/** Returns undefined when the vehicle already has a session with this ID. */
export async function insertSession(
  database: Queryable,
  values: NewObdSessionRow,
): Promise<ObdSessionSummaryRow | undefined> {
  const [session] = await database
    .insert(obdSessions)
    .values(values)
    .onConflictDoNothing()
    .returning(summaryColumns);
  return session;
}

export async function markSessionDeleted(
  database: Queryable,
  vehicleId: string,
  sessionId: string,
): Promise<void> {
  await database
    .update(obdSessions)
    .set({
      isDeleted: true,
      readings: [],
      statistics: calculateStatistics([]),
      faultCodes: [],
      clearedFaultCodes: [],
      freezeFrame: null,
    })
    .where(matchSession(vehicleId, sessionId));
}

export function listUserSessions(database: Queryable, userId: string): Promise<ObdSessionRow[]> {
  return database
    .select({ ...summaryColumns, readings })
    .from(obdSessions)
    .innerJoin(vehicles, eq(vehicles.id, obdSessions.vehicleId))
    .where(and(eq(vehicles.userId, userId), not(obdSessions.isDeleted)))
    .orderBy(obdSessions.startedAt);
}
