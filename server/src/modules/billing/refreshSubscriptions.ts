import { CATALOGUE } from '@tickover/contracts/billing';
import { addMinutes } from 'date-fns/addMinutes';
import pMap from 'p-map';

import type { ServerContext } from '../../context';
import { InvalidReceiptError } from '../../services/receiptVerifier';
import { claimPeriodsDueForRefresh, endSubscription } from './periodQueries';
import { getPeriodEnd } from './periods';
import { savePeriod } from './savePeriod';
import type { SubscriptionPeriodRow } from './tables';

const REFRESH_LEASE_MINUTES = 10;
const MAX_REFRESHES_PER_RUN = 200;
const REFRESH_CONCURRENCY = 40;

async function refreshSubscription(context: ServerContext, period: SubscriptionPeriodRow): Promise<void> {
  const { store, subscriptionId, plan, userId } = period;
  try {
    const receipt = { store, productId: CATALOGUE[plan].productId, token: subscriptionId };
    await savePeriod(context, await context.receiptVerifiers[store].verifyReceipt(receipt));
  } catch (error) {
    context.logger.warn({ err: error, userId }, 'Subscription refresh failed');

    // Google forgets a token 60 days after it expires.
    const now = context.clock.now();
    if (error instanceof InvalidReceiptError && getPeriodEnd(period) <= now) {
      await endSubscription(context.database, store, subscriptionId, now);
    }
  }
}

/** Google Play notifies only through Pub/Sub, so its subscriptions are read again when they are due. */
export async function refreshDueSubscriptions(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const periods = await claimPeriodsDueForRefresh(context.database, {
    now,
    leaseExpiresAt: addMinutes(now, REFRESH_LEASE_MINUTES),
    limit: MAX_REFRESHES_PER_RUN,
  });
  await pMap(periods, (period) => refreshSubscription(context, period), { concurrency: REFRESH_CONCURRENCY });
}
