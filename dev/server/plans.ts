import { randomUUID } from 'node:crypto';

import type { Plan } from '@tickover/contracts/billing';
import { MS_PER_DAY } from '@tickover/contracts/common';
import type { ServerContext } from '@tickover/server/context';
import { subscriptionPeriods, trials } from '@tickover/server/modules/billing/tables';

const PLAN_DURATION_MS = 365 * MS_PER_DAY;

type PlanContext = Pick<ServerContext, 'database' | 'clock'>;

/** Ends the user's plan now, and starts `plan` for a year with no payment and no renewal. */
export async function setPlan({ database, clock }: PlanContext, userId: string, plan: Plan): Promise<void> {
  const now = clock.now();
  await database.$client.query(
    `update subscription_periods
     set expires_at = least(expires_at, $2), signed_at = $2, renewal_signed_at = $2,
         renewal_plan = null, grace_ends_at = null, next_refresh_at = null
     where user_id = $1`,
    [userId, now],
  );
  if (plan === 'free') return;

  await database.insert(subscriptionPeriods).values({
    store: 'appStore',
    transactionId: randomUUID(),
    subscriptionId: randomUUID(),
    userId,
    plan,
    startsAt: now,
    expiresAt: new Date(now.getTime() + PLAN_DURATION_MS),
    signedAt: now,
  });
}

/** Unlike `startTrial`, replaces an existing start and accepts one before the account was created. */
export async function setTrialStart(
  { database }: PlanContext,
  userId: string,
  isoInstant: string,
): Promise<void> {
  const startedAt = new Date(isoInstant);
  await database
    .insert(trials)
    .values({ userId, startedAt })
    .onConflictDoUpdate({ target: trials.userId, set: { startedAt } });
}
