import { getTrialEnd, type Subscription } from '@tickover/contracts/billing';

import { canResumePeriod, findPeriodInForce, getPeriodEnd } from './periods';
import type { BillingHistory } from './queries';

function getFreePlanState(
  trialEndsAt: string | null,
  hadPaidPlan: boolean,
  instant: Date,
): Subscription['state'] {
  if (trialEndsAt === null) return hadPaidPlan ? 'expired' : 'active';
  return instant < new Date(trialEndsAt) ? 'trial' : 'expired';
}

/** The account's subscription as it stood at `instant`. */
export function toSubscription(
  { userId, trialStartedAt, periods }: BillingHistory,
  instant: Date,
): Subscription {
  const trialEndsAt = trialStartedAt && getTrialEnd(trialStartedAt);
  const period = findPeriodInForce(periods, instant);

  if (!period) {
    const [lastPeriod] = periods;
    return {
      userId,
      plan: 'free',
      state: getFreePlanState(trialEndsAt, lastPeriod !== undefined, instant),
      trialEndsAt,
      renewsAt: null,
      renewalPlan: lastPeriod && canResumePeriod(lastPeriod, instant) ? lastPeriod.renewalPlan : null,
      endsAt: lastPeriod ? getPeriodEnd(lastPeriod).toISOString() : null,
      store: lastPeriod?.store ?? null,
    };
  }

  return {
    userId,
    plan: period.plan,
    state: period.graceEndsAt !== null && period.expiresAt <= instant ? 'grace' : 'active',
    trialEndsAt,
    renewsAt: period.renewalPlan && period.expiresAt.toISOString(),
    renewalPlan: period.renewalPlan,
    endsAt: getPeriodEnd(period).toISOString(),
    store: period.store,
  };
}
