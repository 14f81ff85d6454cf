import { findPaidPlan, type PaidPlan } from '@tickover/contracts/billing';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import type { StorePeriod, StoreTransaction } from '../../services/receiptVerifier';
import {
  endSubscription,
  findFirstActiveUserId,
  listSubscriptionPeriods,
  lockSubscription,
  upsertPeriod,
} from './periodQueries';
import { getPeriodEnd } from './periods';
import type { SubscriptionPeriodRow } from './tables';

const REFRESH_INTERVAL_HOURS = 24;
const OVERDUE_REFRESH_INTERVAL_HOURS = 1;

type Expiry = Pick<SubscriptionPeriodRow, 'expiresAt' | 'signedAt'>;
type Renewal = Pick<SubscriptionPeriodRow, 'renewalPlan' | 'graceEndsAt' | 'renewalSignedAt'>;

/** Notifications repeat and arrive out of order, and an old receipt can be replayed: the newer statement wins. */
function mergeExpiry(stored: SubscriptionPeriodRow | undefined, period: StorePeriod, signedAt: Date): Expiry {
  if (stored && stored.signedAt > signedAt) return { expiresAt: stored.expiresAt, signedAt: stored.signedAt };
  return { expiresAt: period.expiresAt, signedAt };
}

/** A period is assumed to renew as `plan` until the store states otherwise. */
function mergeRenewal(
  stored: Renewal | undefined,
  { renewal }: StorePeriod,
  signedAt: Date,
  plan: PaidPlan,
): Renewal {
  const { renewalPlan = plan, graceEndsAt = null, renewalSignedAt = null } = stored ?? {};
  const isOutdated = renewalSignedAt !== null && renewalSignedAt > signedAt;
  if (!renewal || isOutdated) return { renewalPlan, graceEndsAt, renewalSignedAt };

  return {
    renewalPlan: findPaidPlan(renewal.productId) ?? null,
    graceEndsAt: renewal.graceEndsAt,
    renewalSignedAt: signedAt,
  };
}

/** Daily and at the period's end; then hourly for as long as Google still tries to renew it. */
function getNextRefreshAt(terms: Expiry & Renewal, now: Date): Date | null {
  const endsAt = getPeriodEnd(terms);
  if (now < endsAt) return min([endsAt, addHours(now, REFRESH_INTERVAL_HOURS)]);
  return terms.renewalPlan === null ? null : addHours(now, OVERDUE_REFRESH_INTERVAL_HOURS);
}

/**
 * Stores a verified subscription period for the account that bought it, and returns that account's ID.
 * It passes to `senderId` only when no earlier owner still has an account.
 */
export async function savePeriod(
  { database, clock }: ServerContext,
  { store, transactionId, productId, referenceId, signedAt, period }: StoreTransaction,
  senderId?: string,
): Promise<string | undefined> {
  const plan = findPaidPlan(productId);
  if (!plan || !period) {
    throw new ApiError(422, 'receipt_invalid', `Not a subscription: productId=${productId}`);
  }
  const { subscriptionId, replacedSubscriptionId } = period;
  const subscriptionIds = replacedSubscriptionId
    ? [subscriptionId, replacedSubscriptionId]
    : [subscriptionId];

  return database.transaction(async (transaction) => {
    await lockSubscription(transaction, subscriptionId);
    const periods = await listSubscriptionPeriods(transaction, store, subscriptionIds);
    const stored = periods.find((candidate) => candidate.transactionId === transactionId);

    const candidateIds = [stored?.userId, referenceId?.toLowerCase(), periods[0]?.userId, senderId];
    const userId = await findFirstActiveUserId(
      transaction,
      candidateIds.filter((id) => id !== undefined),
    );
    if (userId === undefined) return undefined;

    const now = clock.now();
    // The store's clock can be ahead of this server's, and a paid plan must be in force at once.
    const startsAt = stored?.startsAt ?? min([period.startsAt, now]);
    const terms = {
      ...mergeExpiry(stored, period, signedAt),
      ...mergeRenewal(stored, period, signedAt, plan),
    };

    // A new Google Play period replaces the old token's, or its own token's after a deferred downgrade.
    const isPolled = store === 'googlePlay';
    if (!stored && isPolled) await endSubscription(transaction, store, subscriptionId, now);
    if (!stored && replacedSubscriptionId) {
      await endSubscription(transaction, store, replacedSubscriptionId, startsAt);
    }

    const nextRefreshAt = isPolled ? getNextRefreshAt(terms, now) : null;
    await upsertPeriod(transaction, {
      store,
      transactionId,
      subscriptionId,
      userId,
      plan,
      startsAt,
      ...terms,
      nextRefreshAt,
    });
    return userId;
  });
}
