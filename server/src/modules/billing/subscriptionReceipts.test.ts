import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it, runJobs } from '../../../test';
import { sendSubscriptionReceipt } from '../../../test/billing';
import { buildTransaction, createSubscriber } from '../../../test/subscriptions';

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
