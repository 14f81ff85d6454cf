import { isEntitled, MINIMUM_PLANS, type Feature, type Subscription } from '@tickover/contracts/billing';
import { clamp } from 'date-fns/clamp';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { getUser } from '../account/queries';
import { toSubscription } from './mappers';
import { getBillingHistory, insertTrial } from './queries';

export async function getSubscription(
  { database, clock }: ServerContext,
  userId: string,
): Promise<Subscription> {
  return toSubscription(await getBillingHistory(database, userId), clock.now());
}

/** Only an account's first call counts. `startedAt` comes from a phone's clock, so it is clamped. */
export async function startTrial(
  { database, clock }: ServerContext,
  userId: string,
  startedAt: Date,
): Promise<void> {
  const user = await getUser(database, userId);
  await insertTrial(database, userId, clamp(startedAt, { start: user.createdAt, end: clock.now() }));
}

/**
 * Throws 403 unless the user may use `feature` now, or could when the work began at `startedAt`.
 * The first use of Help Now starts the trial. Call it before opening a transaction: it takes its own connection.
 */
export async function requireEntitlement(
  context: ServerContext,
  userId: string,
  feature: Feature,
  startedAt: Date = context.clock.now(),
): Promise<void> {
  const history = await getBillingHistory(context.database, userId);
  const isEntitledAt = (instant: Date) => isEntitled(toSubscription(history, instant), feature, instant);

  if (!isEntitledAt(context.clock.now()) && !isEntitledAt(startedAt)) {
    throw new ApiError(
      403,
      'plan_required',
      `The plan does not include the feature: feature=${feature}, minimumPlan=${MINIMUM_PLANS[feature]}`,
    );
  }
  if (feature === 'helpNow' && history.trialStartedAt === null) await startTrial(context, userId, startedAt);
}

export async function exportSubscription(context: ServerContext, userId: string) {
  return { subscription: await getSubscription(context, userId) };
}
