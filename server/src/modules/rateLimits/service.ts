import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { hashText } from '../../utils/tokens';
import { decrementCounter, deleteCounter, deleteSubjectCounters, incrementCounter } from './queries';
import type { CounterKey } from './tables';

/** A fixed window that starts at a subject's first request, shared by every API process. */
export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMinutes: number;
}

function buildCounterKey(limit: RateLimit, subject: string): CounterKey {
  return { subjectHash: hashText(subject), limitName: limit.name };
}

/**
 * Counts a request by `subject` (a user ID, email address or IP address) and throws 429 past the limit.
 * Call it before opening a transaction: it takes a connection of its own.
 */
export async function enforceRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const key = buildCounterKey(limit, subject);
  const counter = await incrementCounter(context.database, key, now, addMinutes(now, limit.windowMinutes));
  if (counter.requestCount <= limit.maxRequests) return;

  const retryAfterSeconds = differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' });
  const message = `Rate limit exceeded: name=${limit.name}, maxRequests=${limit.maxRequests}`;
  throw new ApiError(429, 'rate_limited', message, { 'retry-after': String(retryAfterSeconds) });
}

/** Reverses `enforceRateLimit` for a request that failed through no fault of its sender. */
export async function decrementRequestCount(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await decrementCounter(context.database, buildCounterKey(limit, subject), limit.maxRequests);
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await deleteCounter(context.database, buildCounterKey(limit, subject));
}

export async function resetAllRateLimits(database: Queryable, subject: string): Promise<void> {
  await deleteSubjectCounters(database, hashText(subject));
}
