import { comparePlans } from '@tickover/contracts/billing';
import { addHours } from 'date-fns/addHours';

import type { SubscriptionPeriodRow } from './tables';

/** How long a plan that is due to renew stays in force while the store has not reported the outcome. */
const RENEWAL_LEEWAY_HOURS = 24;
const APP_STORE_BILLING_RETRY_HOURS = 60 * 24;

export function getPeriodEnd(period: Pick<SubscriptionPeriodRow, 'expiresAt' | 'graceEndsAt'>): Date {
  return period.graceEndsAt ?? period.expiresAt;
}

/** Whether the store may still charge for a period that has ended, so that a second plan must not be sold. */
export function canResumePeriod(period: SubscriptionPeriodRow, instant: Date): boolean {
  // Google Play is still polled for a plan that is on hold or paused.
  if (period.store === 'googlePlay') return period.nextRefreshAt !== null;
  return period.graceEndsAt !== null && instant < addHours(period.expiresAt, APP_STORE_BILLING_RETRY_HOURS);
}

function isAwaitingRenewal(period: SubscriptionPeriodRow, instant: Date): boolean {
  return period.renewalPlan !== null && instant < addHours(period.expiresAt, RENEWAL_LEEWAY_HOURS);
}

/** The App Store does not report the end of a period that an upgrade or a late renewal replaces. */
function isSuperseded(period: SubscriptionPeriodRow, startedPeriods: SubscriptionPeriodRow[]): boolean {
  return startedPeriods.some(
    ({ subscriptionId, startsAt }) => subscriptionId === period.subscriptionId && startsAt > period.startsAt,
  );
}

/** `periods` is newest first. Where several subscriptions cover `instant`, the highest plan applies. */
export function findPeriodInForce(
  periods: SubscriptionPeriodRow[],
  instant: Date,
): SubscriptionPeriodRow | undefined {
  const startedPeriods = periods.filter((period) => period.startsAt <= instant);
  const [highestPeriod] = startedPeriods
    .filter((period) => instant < getPeriodEnd(period) && !isSuperseded(period, startedPeriods))
    .sort((first, second) => comparePlans(second.plan, first.plan));
  if (highestPeriod) return highestPeriod;

  const [newestPeriod] = startedPeriods;
  return newestPeriod && isAwaitingRenewal(newestPeriod, instant) ? newestPeriod : undefined;
}
