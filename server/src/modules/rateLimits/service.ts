import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { hashText } from '../../utils/tokens';
import { deleteCounter, incrementCounter } from './queries';

/** A fixed window that starts at a subject's first request, shared by every API process. */
export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMinutes: number;
}

function buildCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${hashText(subject)}`;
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
  throw new ApiError(
    429,
    'rate_limited',
    `Rate limit exceeded: name=${limit.name}, maxRequests=${limit.maxRequests}`,
    {
      'retry-after': String(retryAfterSeconds),
    },
  );
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await deleteCounter(context.database, buildCounterKey(limit, subject));
}
