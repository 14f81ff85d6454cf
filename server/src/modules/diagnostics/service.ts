import { randomUUID } from 'node:crypto';

import type { Page } from '@tickover/contracts/common';
import {
  calculateStatistics,
  sortByUrgency,
  type NewObdSession,
  type ObdSession,
  type ObdSessionSummary,
} from '@tickover/contracts/diagnostics';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { requireEntitlement } from '../billing/entitlements';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getOwnedVehicle } from '../vehicles/queries';
import { toObdSession, toObdSessionSummary } from './mappers';
import {
  findLatestFaultRead,
  findSession,
  insertSession,
  listSessionSummaries,
  listUserSessions,
  markSessionDeleted,
} from './queries';

const PAGE_SIZE = 30;
const UPLOADS_PER_USER_LIMIT: RateLimit = { name: 'obdSessionUploads', maxRequests: 120, windowMinutes: 60 };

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

  const insertedSession = await insertSession(database, {
    ...newSession,
    id,
    vehicleId,
    startedAt,
    endedAt: new Date(newSession.endedAt),
    statistics: calculateStatistics(newSession.readings),
  });
  const session = insertedSession ?? (await findSession(database, vehicleId, id));
  if (!session) throw new ApiError(410, 'obd_session_deleted', `OBD session was deleted: id=${id}`);
  return toObdSessionSummary(session);
}

export async function listObdSessions(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  cursor?: string,
): Promise<Page<ObdSessionSummary>> {
  await getOwnedVehicle(database, userId, vehicleId);
  const rows = await listSessionSummaries(database, vehicleId, { cursor, limit: PAGE_SIZE + 1 });
  const items = rows.slice(0, PAGE_SIZE).map(toObdSessionSummary);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

export async function getObdSession(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  sessionId: string,
): Promise<ObdSession> {
  await getOwnedVehicle(database, userId, vehicleId);
  const session = await findSession(database, vehicleId, sessionId);
  if (!session) throw new ApiError(404, 'not_found', `OBD session not found: id=${sessionId}`);
  return toObdSession(session);
}

export async function deleteObdSession(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  sessionId: string,
): Promise<void> {
  await getOwnedVehicle(database, userId, vehicleId);
  await markSessionDeleted(database, vehicleId, sessionId);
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

export async function exportObdSessions({ database }: ServerContext, userId: string) {
  const rows = await listUserSessions(database, userId);
  return { obdSessions: rows.map(toObdSession) };
}
