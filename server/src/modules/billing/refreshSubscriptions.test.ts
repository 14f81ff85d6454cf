import { describe, expect, vi } from 'vitest';

import { it } from '../../../test';
import {
  buildTransaction,
  createSubscriber,
  FEBRUARY_8,
  getSubscriptionAt,
  MARCH_8,
  NO_RENEWAL,
  PLUS,
} from '../../../test/subscriptions';
import { getSubscription } from './entitlements';
import { refreshDueSubscriptions } from './refreshSubscriptions';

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
