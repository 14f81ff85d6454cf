import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { Page } from '@tickover/contracts/common';
import {
  calculateStatistics,
  obdSessionStartSchema,
  sortByUrgency,
  type NewObdSession,
  type ObdSession,
  type ObdSessionSummary,
} from '@tickover/contracts/diagnostics';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { decodeCursor, toPage } from '../../http/paging';
import { requireEntitlement } from '../billing/entitlements';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { assertNotDeleted, insertTombstone } from '../tombstones/queries';
import { getOwnedVehicle, lockOwnedVehicle } from '../vehicles/queries';
import { toObdSession, toObdSessionSummary } from './mappers';
import {
  deleteSession,
  findLatestFaultRead,
  findSession,
  getSession,
  insertSession,
  listSessionSummaries,
  listUserSessionKeys,
} from './queries';

const PAGE_SIZE = 30;
const UPLOADS_PER_USER_LIMIT: RateLimit = { name: 'obdSessionUploads', maxRequests: 120, windowMinutes: 60 };

const cursorSchema = z
  .tuple([obdSessionStartSchema, z.uuid()])
  .transform(([startedAt, id]) => ({ startedAt: new Date(startedAt), id }));

export interface LatestFaultCodes {
  readAt: Date;
  /** Present at the last read, most urgent first. */
  faultCodes: string[];
  /** Read earlier in the same session, and absent at the last read. */
  clearedFaultCodes: string[];
}

/** Repeating an upload with the same `id` returns the stored session. */
export async function createObdSession(
  context: ServerContext,
  userId: string,
  vehicleId: string,
  newSession: NewObdSession,
): Promise<ObdSessionSummary> {
  const { database } = context;
  const id = newSession.id ?? randomUUID();
  const startedAt = new Date(newSession.startedAt);
  await getOwnedVehicle(database, userId, vehicleId);
  await requireEntitlement(context, userId, 'diagnostics', startedAt);
  await enforceRateLimit(context, UPLOADS_PER_USER_LIMIT, userId);

  return database.transaction(async (transaction) => {
    await lockOwnedVehicle(transaction, userId, vehicleId);
    await assertNotDeleted(transaction, userId, id);
    const storedSession = await findSession(transaction, vehicleId, id);
    if (storedSession) return toObdSessionSummary(storedSession);

    const session = await insertSession(transaction, {
      ...newSession,
      id,
      vehicleId,
      startedAt,
      endedAt: new Date(newSession.endedAt),
      statistics: calculateStatistics(newSession.readings),
    });
    return toObdSessionSummary(session);
  });
}

export async function listObdSessions(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  cursor?: string,
): Promise<Page<ObdSessionSummary>> {
  await getOwnedVehicle(database, userId, vehicleId);
  const position = cursor === undefined ? undefined : decodeCursor(cursor, cursorSchema);
  const rows = await listSessionSummaries(database, vehicleId, { position, limit: PAGE_SIZE + 1 });
  return toPage(rows, {
    pageSize: PAGE_SIZE,
    toItem: toObdSessionSummary,
    getSortValues: (row) => [row.startedAt, row.id],
  });
}

export async function getObdSession(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  sessionId: string,
): Promise<ObdSession> {
  await getOwnedVehicle(database, userId, vehicleId);
  return toObdSession(await getSession(database, vehicleId, sessionId));
}

export async function deleteObdSession(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  sessionId: string,
): Promise<void> {
  // Outside the transaction, which rolls back when the session has not arrived yet.
  await insertTombstone(database, userId, sessionId);
  await database.transaction(async (transaction) => {
    await lockOwnedVehicle(transaction, userId, vehicleId);
    const session = await getSession(transaction, vehicleId, sessionId);
    await deleteSession(transaction, vehicleId, session.id);
  });
}

/** Returns null when no session has read the codes. The caller checks who owns the vehicle. */
export async function findLatestFaultCodes(
  database: Queryable,
  vehicleId: string,
): Promise<LatestFaultCodes | null> {
  const session = await findLatestFaultRead(database, vehicleId);
  if (!session) return null;

  const { startedAt, faultCodes, clearedFaultCodes } = session;
  const presentCodes = faultCodes.filter((code) => !clearedFaultCodes.includes(code));
  return { readAt: startedAt, faultCodes: sortByUrgency(presentCodes), clearedFaultCodes };
}

/** Loads one session at a time, because the readings of a few thousand exceed the API's heap. */
async function* generateUserSessions(database: Queryable, userId: string): AsyncGenerator<ObdSession> {
  for (const { vehicleId, id } of await listUserSessionKeys(database, userId)) {
    const session = await findSession(database, vehicleId, id);
    if (session) yield toObdSession(session);
  }
}

export async function exportObdSessions({ database }: ServerContext, userId: string) {
  return { obdSessions: Readable.from(generateUserSessions(database, userId)) };
}
