import { screen, userEvent } from '@testing-library/react-native';
import {
  getTrialEnd,
  trialRequestSchema,
  type PaidPlan,
  type Subscription,
} from '@tickover/contracts/billing';

import { buildUser } from './builders';
import type { FakeApi } from './FakeApi';

/** The default is the free plan with its trial unused. A paid plan ends on 8 Feb 2027 and does not renew. */
export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  const isPaid = (overrides.plan ?? 'free') !== 'free';
  return {
    userId: buildUser().id,
    plan: 'free',
    state: 'active',
    trialEndsAt: null,
    renewsAt: null,
    renewalPlan: null,
    endsAt: isPaid ? '2027-02-08T12:00:00.000Z' : null,
    store: isPaid ? 'appStore' : null,
    ...overrides,
  };
}

export function respondWithSubscription(api: FakeApi, overrides: Partial<Subscription>): void {
  const subscription = buildSubscription(overrides);
  api.respond('GET /v1/subscription', subscription);
  api.respond('GET /v1/products/availability');
  api.respond('POST /v1/subscription/trial', ({ body }) => {
    subscription.trialEndsAt ??= getTrialEnd(new Date(trialRequestSchema.parse(body).startedAt));
    return subscription;
  });
}

export function respondToBillingLaunchRequests(api: FakeApi): void {
  respondWithSubscription(api, { plan: 'free' });
}

/** Buys `plan` on the Subscription screen, and scripts the server to accept the receipt. */
export async function buyPlan(api: FakeApi, plan: PaidPlan): Promise<void> {
  api.respond('POST /v1/subscription/receipts', () => {
    respondWithSubscription(api, { plan });
    return buildSubscription({ plan });
  });
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${plan},`, 'i') }));
  await userEvent.press(await screen.findByRole('button', { name: new RegExp(` to ${plan}$`, 'i') }));
}
