import { expect } from 'vitest';

import { it } from '../../../test';
import { deleteExpiredCountersJob } from './jobs';
import { enforceRateLimit } from './service';
import { rateLimitCounters } from './tables';

const LIMIT = { name: 'test', maxRequests: 3, windowMinutes: 10 };

async function countAllowedRequests(context, subject) {
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => enforceRateLimit(context, LIMIT, subject)),
  );
  return results.filter((result) => result.status === 'fulfilled').length;
}

it('allows exactly maxRequests of many parallel requests', async ({ context }) => {
  expect(await countAllowedRequests(context, 'first')).toBe(3);
});

it('counts each subject separately', async ({ context }) => {
  await countAllowedRequests(context, 'first');

  expect(await countAllowedRequests(context, 'second')).toBe(3);
});

it.for([
  [9, 0],
  [10, 3],
])('after %i minutes allows %i more requests', async ([elapsedMinutes, expectedCount], { context }) => {
  await countAllowedRequests(context, 'first');
  context.clock.advanceMinutes(elapsedMinutes);

  expect(await countAllowedRequests(context, 'first')).toBe(expectedCount);
});

it('deletes only expired counters', async ({ context }) => {
  await enforceRateLimit(context, LIMIT, 'expired');
  context.clock.advanceMinutes(10);
  await enforceRateLimit(context, LIMIT, 'current');

  await deleteExpiredCountersJob.run(context);

  expect(await context.database.select().from(rateLimitCounters)).toMatchObject([
    { expiresAt: new Date('2027-01-08T12:20:00Z') },
  ]);
});
