import { and, eq, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { rateLimitCounters, type CounterKey } from './tables';

/** Counts one request atomically. An absent or expired counter restarts at 1 and lasts until `expiresAt`. */
export async function incrementCounter(database: Queryable, key: CounterKey, now: Date, expiresAt: Date) {
  const isExpired = lte(rateLimitCounters.expiresAt, now);
  const rows = await database
    .insert(rateLimitCounters)
    .values({ ...key, requestCount: 1, expiresAt })
    .onConflictDoUpdate({
      target: [rateLimitCounters.subjectHash, rateLimitCounters.limitName],
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimitCounters.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimitCounters.expiresAt} end`,
      },
    })
    .returning();
  return getOnlyRow(rows);
}

function matchCounter({ subjectHash, limitName }: CounterKey) {
  return and(eq(rateLimitCounters.subjectHash, subjectHash), eq(rateLimitCounters.limitName, limitName));
}

/** Also discards the count past `maxRequests`, which is of refused requests. */
export async function decrementCounter(
  database: Queryable,
  key: CounterKey,
  maxRequests: number,
): Promise<void> {
  await database
    .update(rateLimitCounters)
    .set({ requestCount: sql`least(${rateLimitCounters.requestCount}, ${maxRequests}) - 1` })
    .where(matchCounter(key));
}

export async function deleteCounter(database: Queryable, key: CounterKey): Promise<void> {
  await database.delete(rateLimitCounters).where(matchCounter(key));
}

export async function deleteSubjectCounters(database: Queryable, subjectHash: string): Promise<void> {
  await database.delete(rateLimitCounters).where(eq(rateLimitCounters.subjectHash, subjectHash));
}

export async function deleteExpiredCounters(database: Queryable, now: Date): Promise<void> {
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, now));
}
