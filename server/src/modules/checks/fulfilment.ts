import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import { MAX_CRON_RUN_DURATION_MS } from '../../jobs/job';
import { claimDueFetches, updateClaimedFetch, type ClaimedFetch } from './fetchQueries';
import { lockPurchase } from './purchaseQueries';
import { settlePurchase } from './settlement';
import type { CheckFetchRow } from './tables';

const RETRY_DELAYS_MINUTES = [1, 2, 4];
const FETCH_LEASE_MINUTES = 1;
const FETCH_BATCH_SIZE = 20;

/** Returns the changes that record the attempt's outcome. */
async function attemptFetch(
  context: ServerContext,
  claimedFetch: ClaimedFetch,
): Promise<Partial<CheckFetchRow>> {
  const { purchaseId, code, registration, mileage } = claimedFetch;
  try {
    const resultJson = await context.checkProvider.fetchCheck({ code, registration, mileage });
    return { state: 'fulfilled', resultJson, registration, fetchedAt: context.clock.now() };
  } catch (error) {
    const failureCount = claimedFetch.failureCount + 1;
    context.logger.warn({ err: error, purchaseId, code, failureCount }, 'Check fetch failed');

    const delayMinutes = RETRY_DELAYS_MINUTES[claimedFetch.failureCount];
    if (delayMinutes === undefined) return { state: 'failed', failureCount };
    return { failureCount, nextAttemptAt: addMinutes(context.clock.now(), delayMinutes) };
  }
}

async function runFetch(context: ServerContext, claimedFetch: ClaimedFetch): Promise<void> {
  const changes = await attemptFetch(context, claimedFetch);
  await context.database.transaction(async (transaction) => {
    await lockPurchase(transaction, claimedFetch.purchaseId);
    const isUpdated = await updateClaimedFetch(transaction, claimedFetch.id, changes);
    if (isUpdated) await settlePurchase(transaction, claimedFetch.purchaseId);
  });
}

/** Returns the number of fetches that it claimed. */
export async function fetchCheckBatch(context: ServerContext): Promise<number> {
  const now = context.clock.now();
  const leaseExpiresAt = addMinutes(now, FETCH_LEASE_MINUTES);
  const batch = await claimDueFetches(context.database, { now, leaseExpiresAt, limit: FETCH_BATCH_SIZE });
  await Promise.all(batch.map((claimedFetch) => runFetch(context, claimedFetch)));
  return batch.length;
}

/** Progress is kept in `checkFetches.nextAttemptAt`, so any worker can continue it. */
export async function fetchDueChecks(context: ServerContext): Promise<void> {
  const deadlineMs = context.clock.now().getTime() + MAX_CRON_RUN_DURATION_MS;

  while (context.clock.now().getTime() < deadlineMs) {
    if ((await fetchCheckBatch(context)) === 0) return;
  }
}
