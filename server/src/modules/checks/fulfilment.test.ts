import { describe, expect, vi } from 'vitest';

import { createSignedInClient, expectError, it, runJobs } from '../../../test';
import {
  buyCheck,
  createCheckBuyer,
  sendAppStoreNotification,
  sendPurchaseReceipt,
  startPurchase,
} from '../../../test/billing';
import { fetchDueChecks } from './fulfilment';
import { recordVoidedPayments, refundDuePayments } from './refunds';

const PETROL_CHECK_CODES = ['history', 'service', 'valuation', 'runningCost', 'recall', 'spec'];

function setFailingCodes(context, failingCodes) {
  context.checkProvider.behaviours.set('AB12CDE', { failingCodes });
}

/** Pays for a history check and leaves it unfetched. */
async function payForHistory(context, store) {
  const owner = await createCheckBuyer(context);
  const transaction = await startPurchase(owner.client, owner.vehicle.id, 'history');
  await sendPurchaseReceipt(owner.client, transaction, store);
  return { ...owner, transaction };
}

async function runRefunds(context) {
  await refundDuePayments(context);
  return context.receiptVerifiers.googlePlay.voidedOrderIds;
}

describe('fetching', () => {
  it('retries a failed fetch 3 times over 7 minutes', async ({ context }) => {
    const attemptMinutes = [];
    vi.spyOn(context.checkProvider, 'fetchCheck').mockImplementation(async () => {
      attemptMinutes.push(context.clock.now().getUTCMinutes());
      throw new Error('Outage');
    });
    await payForHistory(context, 'appStore');

    for (let minute = 0; minute < 20; minute += 1) {
      await fetchDueChecks(context);
      context.clock.advanceMinutes(1);
    }

    expect(attemptMinutes).toEqual([0, 1, 3, 7]);
  });

  it('completes a fetch whose worker stopped', async ({ context }) => {
    const { getChecks } = await payForHistory(context, 'appStore');
    const fetchCheck = vi
      .spyOn(context.checkProvider, 'fetchCheck')
      .mockReturnValueOnce(new Promise(() => undefined));
    void fetchDueChecks(context);
    await vi.waitFor(() => expect(fetchCheck).toHaveBeenCalled(), { timeout: 10_000 });
    context.clock.advanceMinutes(1);

    await fetchDueChecks(context);

    expect((await getChecks()).purchases).toMatchObject([{ state: 'fulfilled' }]);
  });

  it('fetches once when several workers run together', async ({ context }) => {
    await payForHistory(context, 'appStore');
    const fetchCheck = vi.spyOn(context.checkProvider, 'fetchCheck');

    await Promise.all([fetchDueChecks(context), fetchDueChecks(context), fetchDueChecks(context)]);

    expect(fetchCheck).toHaveBeenCalledTimes(1);
  });

  it('preserves the earlier result when a refresh fails', async ({ context }) => {
    const { vehicle, getChecks } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'history');
    context.clock.advanceMinutes(60);
    setFailingCodes(context, ['history']);

    await buyCheck(context, vehicle, 'history');

    expect((await getChecks()).checks).toMatchObject([{ fetchedAt: '2027-01-08T12:00:00.000Z' }]);
  });
});

describe('the refund rule', () => {
  it.for([
    { store: 'googlePlay', code: 'history', failingCodes: ['history'], state: 'refunded' },
    { store: 'appStore', code: 'history', failingCodes: ['history'], state: 'failed' },
    { store: 'googlePlay', code: 'passport', failingCodes: ['history'], state: 'fulfilled' },
    { store: 'googlePlay', code: 'passport', failingCodes: PETROL_CHECK_CODES, state: 'refunded' },
  ])(
    'leaves $code on $store $state when $failingCodes fail',
    async ({ store, code, failingCodes, state }, { context }) => {
      const { vehicle, getChecks } = await createCheckBuyer(context);
      setFailingCodes(context, failingCodes);
      await buyCheck(context, vehicle, code, store);

      await runRefunds(context);

      expect((await getChecks()).purchases).toMatchObject([{ state }]);
    },
  );

  it('asks Google Play again after a refund fails', async ({ context }) => {
    const { vehicle } = await createCheckBuyer(context);
    setFailingCodes(context, ['history']);
    const { paymentId } = await buyCheck(context, vehicle, 'history', 'googlePlay');
    vi.spyOn(context.receiptVerifiers.googlePlay, 'refundOrder').mockRejectedValueOnce(new Error('Outage'));
    await runRefunds(context);
    context.clock.advanceMinutes(10);

    expect(await runRefunds(context)).toEqual([paymentId]);
  });

  it('refunds a second payment for one purchase', async ({ context }) => {
    const { client, transaction } = await payForHistory(context, 'googlePlay');

    await sendPurchaseReceipt(client, { ...transaction, transactionId: 'second-order' }, 'googlePlay');

    expect(await runRefunds(context)).toEqual(['second-order']);
  });

  it('refunds a payment that completes after the vehicle was removed', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    await client.delete(`/v1/vehicles/${vehicle.id}`);

    await sendPurchaseReceipt(client, transaction, 'googlePlay');

    expect(await runRefunds(context)).toEqual([transaction.transactionId]);
  });

  it('refunds a payment that completes after the registration has moved', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    context.vehicleRegister.moveRecord('AB12CDE', 'A1');
    await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    await sendPurchaseReceipt(client, transaction, 'googlePlay');

    expect(await runRefunds(context)).toEqual([transaction.transactionId]);
  });

  it('refunds an unfetched check after the account is purged', async ({ context }) => {
    const { client, transaction } = await payForHistory(context, 'googlePlay');

    await client.delete('/v1/account');
    await runJobs(context);

    expect(await runRefunds(context)).toEqual([transaction.transactionId]);
  });

  it('refunds a payment that completes after the account was deleted', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    await client.delete('/v1/account');

    await sendPurchaseReceipt(await createSignedInClient(context), transaction, 'googlePlay');

    expect(await runRefunds(context)).toEqual([transaction.transactionId]);
  });

  it("refuses a deleted account's fulfilled receipt without refunding it", async ({ context }) => {
    const { client, transaction } = await payForHistory(context, 'googlePlay');
    await runJobs(context);
    await client.delete('/v1/account');
    await runJobs(context);

    const response = await sendPurchaseReceipt(
      await createSignedInClient(context),
      transaction,
      'googlePlay',
    );

    expectError(response, 410, 'receipt_orphaned');
    expect(await runRefunds(context)).toEqual([]);
  });
});

describe('a refund that the customer obtains', () => {
  it("withdraws the result on Apple's notification", async ({ context }) => {
    const { transaction, getChecks } = await payForHistory(context, 'appStore');
    await fetchDueChecks(context);

    await sendAppStoreNotification(context, { ...transaction, isRefunded: true });

    expect(await getChecks()).toMatchObject({ checks: [], purchases: [{ state: 'refunded' }] });
  });

  it('grants nothing for a receipt that arrives after the notification', async ({ context }) => {
    const { client, vehicle, getChecks } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    await sendAppStoreNotification(context, { ...transaction, isRefunded: true });

    await sendPurchaseReceipt(client, transaction);
    await runJobs(context);

    expect((await getChecks()).checks).toEqual([]);
  });

  async function refundAndReverse(context) {
    const { transaction, getChecks } = await payForHistory(context, 'appStore');
    await fetchDueChecks(context);
    const refund = { ...transaction, isRefunded: true };
    await sendAppStoreNotification(context, refund);
    vi.spyOn(context.receiptVerifiers.appStore, 'verifyNotification').mockResolvedValueOnce({
      isRefundReversal: true,
      transaction: { ...transaction, store: 'appStore', signedAt: new Date('2027-01-09T12:00:00Z') },
    });
    await sendAppStoreNotification(context, transaction);
    return { refund, getChecks };
  }

  it('restores the result when Apple reverses the refund', async ({ context }) => {
    const { getChecks } = await refundAndReverse(context);

    expect((await getChecks()).checks).toMatchObject([{ code: 'history' }]);
  });

  it.for([
    { order: 'before', signedAt: '2027-01-08T12:00:00Z', state: 'fulfilled' },
    { order: 'after', signedAt: '2027-01-10T12:00:00Z', state: 'refunded' },
  ])(
    'leaves the purchase $state if it was signed $order a reversal',
    async ({ signedAt, state }, { context }) => {
      const { refund, getChecks } = await refundAndReverse(context);

      await sendAppStoreNotification(context, { ...refund, signedAt });

      expect((await getChecks()).purchases).toMatchObject([{ state }]);
    },
  );

  it('withdraws the result of an order that Google Play lists as voided', async ({ context }) => {
    const { transaction, getChecks } = await payForHistory(context, 'googlePlay');
    await fetchDueChecks(context);
    context.receiptVerifiers.googlePlay.voidedOrderIds.push(transaction.transactionId);

    await recordVoidedPayments(context);

    expect((await getChecks()).checks).toEqual([]);
  });
});

describe('POST /v1/purchases/:id/retry', () => {
  it.for([
    { store: 'appStore', code: 'history' },
    { store: 'googlePlay', code: 'passport' },
  ])('fetches only the failed check of $code on $store', async ({ store, code }, { context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    setFailingCodes(context, ['history']);
    const purchase = await buyCheck(context, vehicle, code, store);
    setFailingCodes(context, []);
    const fetchCheck = vi.spyOn(context.checkProvider, 'fetchCheck');

    await client.post(`/v1/purchases/${purchase.id}/retry`);
    await runJobs(context);

    expect(fetchCheck.mock.calls).toMatchObject([[{ code: 'history' }]]);
  });

  it.for([
    { reason: 'is being refunded', failingCodes: ['history'] },
    { reason: 'is fulfilled', failingCodes: [] },
  ])('refuses a purchase that $reason', async ({ failingCodes }, { context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    setFailingCodes(context, failingCodes);
    const purchase = await buyCheck(context, vehicle, 'history', 'googlePlay');

    expectError(await client.post(`/v1/purchases/${purchase.id}/retry`), 409, 'retry_not_available');
  });

  it('refuses an unpaid purchase', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const { referenceId } = await startPurchase(client, vehicle.id, 'history');

    expectError(await client.post(`/v1/purchases/${referenceId}/retry`), 404, 'not_found');
  });
});
