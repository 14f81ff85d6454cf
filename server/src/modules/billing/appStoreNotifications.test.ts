import { describe, expect } from 'vitest';

import { createSignedInClient, it } from '../../../test';
import { sendAppStoreNotification, sendSubscriptionReceipt } from '../../../test/billing';
import {
  buildTransaction,
  createSubscriber,
  FEBRUARY_8,
  getSubscriptionAt,
  JANUARY_20,
  MARCH_8,
  NO_RENEWAL,
  PLUS,
} from '../../../test/subscriptions';
import { getSubscription } from './entitlements';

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
