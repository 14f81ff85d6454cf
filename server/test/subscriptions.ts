import { getSubscription } from '../src/modules/billing/entitlements';
import { sendSubscriptionReceipt } from './billing';
import { createSignedInClient } from './client';

export const PLUS = 'tickover.plan.plus';
export const JANUARY_8 = new Date('2027-01-08T12:00:00Z');
export const JANUARY_20 = new Date('2027-01-20T12:00:00Z');
export const FEBRUARY_8 = new Date('2027-02-08T12:00:00Z');
export const MARCH_8 = new Date('2027-03-08T12:00:00Z');
export const NO_RENEWAL = { productId: null, graceEndsAt: null };

/** Plus, from 8 January to 8 February. */
export function buildTransaction(referenceId, { period, ...overrides } = {}) {
  return {
    transactionId: 'transaction-1',
    productId: PLUS,
    referenceId,
    signedAt: JANUARY_8,
    isRefunded: false,
    period: { subscriptionId: 'subscription-1', startsAt: JANUARY_8, expiresAt: FEBRUARY_8, ...period },
    ...overrides,
  };
}

export async function createSubscriber(context, store = 'appStore') {
  const client = await createSignedInClient(context);
  await sendSubscriptionReceipt(client, buildTransaction(client.userId), store);
  return client;
}

export function getSubscriptionAt(context, { userId }, isoInstant) {
  context.clock.setTime(isoInstant);
  return getSubscription(context, userId);
}
