import { describe, expect, vi } from 'vitest';

import { createSignedInClient, expectError, it, runJobs } from '../../../test';
import { sendAppStoreNotification, sendSubscriptionReceipt } from '../../../test/billing';
import { getSubscription } from './entitlements';
import { refreshDueSubscriptions } from './refreshSubscriptions';

const PLUS = 'tickover.plan.plus';
const JANUARY_8 = new Date('2027-01-08T12:00:00Z');
const JANUARY_20 = new Date('2027-01-20T12:00:00Z');
const FEBRUARY_8 = new Date('2027-02-08T12:00:00Z');
const MARCH_8 = new Date('2027-03-08T12:00:00Z');
const NO_RENEWAL = { productId: null, graceEndsAt: null };

/** Plus, from 8 January to 8 February. */
function buildTransaction(referenceId, { period, ...overrides } = {}) {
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

async function createSubscriber(context, store = 'appStore') {
  const client = await createSignedInClient(context);
  await sendSubscriptionReceipt(client, buildTransaction(client.userId), store);
  return client;
}

function getSubscriptionAt(context, { userId }, isoInstant) {
  context.clock.setTime(isoInstant);
  return getSubscription(context, userId);
}

describe('POST /v1/subscription/receipts', () => {
  it('starts the plan', async ({ context }) => {
    const client = await createSubscriber(context);

    expect((await client.get('/v1/subscription')).json()).toMatchObject({
      plan: 'plus',
      state: 'active',
      renewsAt: '2027-02-08T12:00:00.000Z',
    });
  });

  it("starts the plan at once when the store's clock is ahead", async ({ context }) => {
    context.clock.setTime('2027-01-08T11:59:50Z');

    const client = await createSubscriber(context);

    expect((await client.get('/v1/subscription')).json().plan).toBe('plus');
  });

  it("refuses another user's receipt, even before they send it", async ({ context }) => {
    const buyer = await createSignedInClient(context);

    const response = await sendSubscriptionReceipt(
      await createSignedInClient(context),
      buildTransaction(buyer.userId),
    );

    expectError(response, 409, 'receipt_owned_by_another_account');
  });

  it('gives a receipt that names no user to only one of two senders', async ({ context }) => {
    const clients = [await createSignedInClient(context), await createSignedInClient(context)];

    const responses = await Promise.all(
      clients.map((client) => sendSubscriptionReceipt(client, buildTransaction(null))),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it("refuses a check's receipt", async ({ context }) => {
    const client = await createSignedInClient(context);
    const transaction = buildTransaction(client.userId, { productId: 'tickover.check.recall' });

    expectError(await sendSubscriptionReceipt(client, transaction), 422, 'receipt_invalid');
  });

  it.for([false, true])(
    "restores a deleted account's plan when isPurged=%s",
    async (isPurged, { context }) => {
      const oldClient = await createSubscriber(context);
      await oldClient.delete('/v1/account');
      if (isPurged) await runJobs(context);

      const response = await sendSubscriptionReceipt(
        await createSignedInClient(context),
        buildTransaction(oldClient.userId),
      );

      expect(response.json().plan).toBe('plus');
    },
  );

  it('ends the Google Play subscription that a plan change replaces', async ({ context }) => {
    const client = await createSubscriber(context, 'googlePlay');
    const period = { subscriptionId: 'subscription-2', replacedSubscriptionId: 'subscription-1' };
    const change = buildTransaction(null, {
      transactionId: 'transaction-2',
      productId: 'tickover.plan.basic',
      period,
    });

    const response = await sendSubscriptionReceipt(client, change, 'googlePlay');

    expect(response.json().plan).toBe('basic');
  });
});

describe('App Store notifications', () => {
  const RENEWAL = {
    transactionId: 'transaction-2',
    signedAt: FEBRUARY_8,
    period: { startsAt: FEBRUARY_8, expiresAt: MARCH_8 },
  };
  const GRACE = { productId: PLUS, graceEndsAt: new Date('2027-02-24T12:00:00Z') };

  it.for([
    {
      name: 'a cancelled plan',
      renewal: NO_RENEWAL,
      at: '2027-02-08T11:59:00Z',
      plan: 'plus',
      state: 'active',
    },
    {
      name: 'a cancelled plan',
      renewal: NO_RENEWAL,
      at: '2027-02-08T12:00:00Z',
      plan: 'free',
      state: 'expired',
    },
    {
      name: 'an unreported renewal',
      renewal: undefined,
      at: '2027-02-09T11:59:00Z',
      plan: 'plus',
      state: 'active',
    },
    {
      name: 'an unreported renewal',
      renewal: undefined,
      at: '2027-02-09T12:00:00Z',
      plan: 'free',
      state: 'expired',
    },
    { name: 'a failed payment', renewal: GRACE, at: '2027-02-24T11:59:00Z', plan: 'plus', state: 'grace' },
    { name: 'a failed payment', renewal: GRACE, at: '2027-02-24T12:00:00Z', plan: 'free', state: 'expired' },
  ])('leave $name $state at $at', async ({ renewal, at, plan, state }, { context }) => {
    const client = await createSubscriber(context);

    await sendAppStoreNotification(
      context,
      buildTransaction(client.userId, { signedAt: JANUARY_20, period: { renewal } }),
    );

    expect(await getSubscriptionAt(context, client, at)).toMatchObject({ plan, state });
  });

  it('renew the plan of the account that restored it', async ({ context }) => {
    const oldClient = await createSubscriber(context);
    await oldClient.delete('/v1/account');
    const newClient = await createSignedInClient(context);
    await sendSubscriptionReceipt(newClient, buildTransaction(oldClient.userId));

    await sendAppStoreNotification(context, buildTransaction(oldClient.userId, RENEWAL));

    expect(await getSubscriptionAt(context, newClient, '2027-03-01')).toMatchObject({
      plan: 'plus',
      renewsAt: '2027-03-08T12:00:00.000Z',
    });
  });

  it('keep the current plan until a downgrade takes effect', async ({ context }) => {
    const client = await createSubscriber(context);
    const renewal = { productId: 'tickover.plan.basic', graceEndsAt: null };

    await sendAppStoreNotification(context, buildTransaction(client.userId, { period: { renewal } }));

    expect(await getSubscription(context, client.userId)).toMatchObject({
      plan: 'plus',
      renewalPlan: 'basic',
    });
  });

  it.for([
    { at: '2027-04-09T11:59:00Z', renewalPlan: 'plus' },
    { at: '2027-04-09T12:00:00Z', renewalPlan: null },
  ])(
    'leave an unpaid plan with renewalPlan=$renewalPlan at $at',
    async ({ at, renewalPlan }, { context }) => {
      const client = await createSubscriber(context);

      await sendAppStoreNotification(
        context,
        buildTransaction(client.userId, { period: { renewal: GRACE } }),
      );

      expect(await getSubscriptionAt(context, client, at)).toMatchObject({ plan: 'free', renewalPlan });
    },
  );

  it('end the grace period when the plan renews as a lower one', async ({ context }) => {
    const client = await createSubscriber(context);
    await sendAppStoreNotification(context, buildTransaction(client.userId, { period: { renewal: GRACE } }));
    context.clock.setTime('2027-02-10T12:00:00Z');

    await sendAppStoreNotification(
      context,
      buildTransaction(client.userId, { ...RENEWAL, productId: 'tickover.plan.basic' }),
    );

    expect(await getSubscription(context, client.userId)).toMatchObject({ plan: 'basic', state: 'active' });
  });

  it('do not revive the replaced plan when an upgrade is refunded', async ({ context }) => {
    const { userId } = await createSubscriber(context);
    context.clock.setTime('2027-01-20T12:00:00Z');
    const refundedUpgrade = buildTransaction(userId, {
      transactionId: 'transaction-2',
      productId: 'tickover.plan.premium',
      period: { startsAt: new Date('2027-01-09T12:00:00Z'), expiresAt: JANUARY_20, renewal: NO_RENEWAL },
    });

    await sendAppStoreNotification(context, refundedUpgrade);

    expect((await getSubscription(context, userId)).plan).toBe('free');
  });

  it('ignore an older notification that arrives late', async ({ context }) => {
    const { userId } = await createSubscriber(context);
    await sendAppStoreNotification(
      context,
      buildTransaction(userId, { signedAt: JANUARY_20, period: { renewal: NO_RENEWAL } }),
    );

    await sendAppStoreNotification(
      context,
      buildTransaction(userId, { period: { renewal: { productId: PLUS, graceEndsAt: null } } }),
    );

    expect((await getSubscription(context, userId)).renewsAt).toBeNull();
  });

  it('end a refunded plan, which replaying its receipt does not revive', async ({ context }) => {
    const client = await createSubscriber(context);
    const refund = {
      signedAt: JANUARY_20,
      isRefunded: true,
      period: { expiresAt: JANUARY_20, renewal: NO_RENEWAL },
    };
    context.clock.setTime('2027-01-20T12:00:00Z');
    await sendAppStoreNotification(context, buildTransaction(client.userId, refund));

    const response = await sendSubscriptionReceipt(client, buildTransaction(client.userId));

    expect(response.json().plan).toBe('free');
  });
});

describe('refreshing Google Play subscriptions', () => {
  async function refreshAtRenewal(context, period) {
    const transaction = buildTransaction(null, { signedAt: FEBRUARY_8, period });
    context.receiptVerifiers.googlePlay.subscriptions.set('subscription-1', transaction);
    context.clock.setTime('2027-02-08T12:00:00Z');
    await refreshDueSubscriptions(context);
  }

  it('reads a renewal at the renewal time', async ({ context }) => {
    const client = await createSubscriber(context, 'googlePlay');

    await refreshAtRenewal(context, { expiresAt: MARCH_8 });

    expect((await getSubscription(context, client.userId)).renewsAt).toBe('2027-03-08T12:00:00.000Z');
  });

  it('tries again after an outage', async ({ context }) => {
    const client = await createSubscriber(context, 'googlePlay');
    vi.spyOn(context.receiptVerifiers.googlePlay, 'verifyReceipt').mockRejectedValueOnce(new Error('Outage'));
    await refreshAtRenewal(context, { expiresAt: MARCH_8 });
    context.clock.advanceMinutes(10);

    await refreshDueSubscriptions(context);

    expect((await getSubscription(context, client.userId)).renewsAt).toBe('2027-03-08T12:00:00.000Z');
  });

  it('reports a plan on hold as still due to renew', async ({ context }) => {
    const client = await createSubscriber(context, 'googlePlay');

    await refreshAtRenewal(context, { renewal: { productId: PLUS, graceEndsAt: null } });

    expect(await getSubscriptionAt(context, client, '2027-02-15')).toMatchObject({
      plan: 'free',
      renewalPlan: 'plus',
    });
  });

  it('stops reading a subscription that has expired', async ({ context }) => {
    await createSubscriber(context, 'googlePlay');
    await refreshAtRenewal(context, { renewal: NO_RENEWAL });
    const verifyReceipt = vi.spyOn(context.receiptVerifiers.googlePlay, 'verifyReceipt');
    context.clock.setTime('2027-04-01');

    await refreshDueSubscriptions(context);

    expect(verifyReceipt).not.toHaveBeenCalled();
  });
});
