import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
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
    .where(and(eq(obdSessions.vehicleId, vehicleId), condition))
    .orderBy(desc(obdSessions.startedAt), desc(obdSessions.id));
}

export function listSessionSummaries(
  database: Queryable,
  vehicleId: string,
  { position, limit }: { position?: Pick<ObdSessionRow, 'startedAt' | 'id'>; limit: number },
): Promise<ObdSessionSummaryRow[]> {
  if (position === undefined) return selectNewestFirst(database, vehicleId).limit(limit);

  const { startedAt, id } = position;
  const isAfterCursor = sql`(${obdSessions.startedAt}, ${obdSessions.id}) < (${startedAt}, ${id})`;
  return selectNewestFirst(database, vehicleId, isAfterCursor).limit(limit);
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
  const [session] = await database.select().from(obdSessions).where(matchSession(vehicleId, sessionId));
  return session;
}

export async function getSession(
  database: Queryable,
  vehicleId: string,
  sessionId: string,
): Promise<ObdSessionRow> {
  const session = await findSession(database, vehicleId, sessionId);
  if (!session) throw new ApiError(404, 'not_found', `OBD session not found: id=${sessionId}`);
  return session;
}

export async function insertSession(
  database: Queryable,
  values: NewObdSessionRow,
): Promise<ObdSessionSummaryRow> {
  return getOnlyRow(await database.insert(obdSessions).values(values).returning(summaryColumns));
}

export async function deleteSession(
  database: Queryable,
  vehicleId: string,
  sessionId: string,
): Promise<void> {
  await database.delete(obdSessions).where(matchSession(vehicleId, sessionId));
}

export function listUserSessionKeys(database: Queryable, userId: string) {
  return database
    .select({ vehicleId: obdSessions.vehicleId, id: obdSessions.id })
    .from(obdSessions)
    .innerJoin(vehicles, eq(vehicles.id, obdSessions.vehicleId))
    .where(eq(vehicles.userId, userId))
    .orderBy(obdSessions.startedAt);
}
