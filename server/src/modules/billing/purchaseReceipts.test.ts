import { describe, expect, vi } from 'vitest';

import { createSignedInClient, expectError, it, runJobs } from '../../../test';
import {
  createCheckBuyer,
  sendAppStoreNotification,
  sendPurchaseReceipt,
  startPurchase,
} from '../../../test/billing';
import { PendingPaymentError } from '../../services/receiptVerifier';

describe('POST /v1/purchases/receipts', () => {
  it('fulfils the check after the payment', async ({ context }) => {
    const { client, vehicle, getChecks } = await createCheckBuyer(context);

    await sendPurchaseReceipt(client, await startPurchase(client, vehicle.id, 'history'));
    await runJobs(context);

    expect((await getChecks()).checks).toEqual([
      {
        code: 'history',
        fetchedAt: '2027-01-08T12:00:00.000Z',
        result: { writeOffs: [], thefts: [], financeAgreements: [], imports: [] },
      },
    ]);
  });

  it('makes one purchase from a receipt sent 20 times at once', async ({ context }) => {
    const { client, vehicle, getChecks } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => sendPurchaseReceipt(client, transaction)),
    );

    expect(responses.map((response) => response.statusCode)).toEqual(Array(20).fill(200));
    expect((await getChecks()).purchases).toHaveLength(1);
  });

  it('does not fetch again for a replayed receipt', async ({ context }) => {
    const { client, vehicle, requestPurchase } = await createCheckBuyer(context);
    const fetchCheck = vi.spyOn(context.checkProvider, 'fetchCheck');
    const transaction = await startPurchase(client, vehicle.id, 'history');
    await sendPurchaseReceipt(client, transaction);
    await runJobs(context);
    await requestPurchase('history', { isRefresh: true });

    await sendPurchaseReceipt(client, transaction);
    await runJobs(context);

    expect(fetchCheck).toHaveBeenCalledTimes(1);
  });

  it("refuses another user's receipt", async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');

    const response = await sendPurchaseReceipt(await createSignedInClient(context), transaction);

    expectError(response, 409, 'receipt_owned_by_another_account');
  });

  it('refuses a receipt that the verifier rejects', async ({ context }) => {
    const client = await createSignedInClient(context);
    const receipt = { store: 'appStore', productId: 'tickover.check.history', token: 'forged' };

    expectError(await client.post('/v1/purchases/receipts', receipt), 422, 'receipt_invalid');
  });

  it("refuses a cheaper product's receipt for a Passport", async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'passport');

    const response = await sendPurchaseReceipt(client, {
      ...transaction,
      productId: 'tickover.check.recall',
    });

    expectError(response, 422, 'receipt_invalid');
  });

  it.for([
    { error: new PendingPaymentError('pending'), status: 409, code: 'payment_pending' },
    { error: new Error('timeout'), status: 503, code: 'store_unreachable' },
  ])('responds $code when verification cannot finish', async ({ error, status, code }, { context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    vi.spyOn(context.receiptVerifiers.googlePlay, 'verifyReceipt').mockRejectedValue(error);
    const transaction = await startPurchase(client, vehicle.id, 'history');

    expectError(await sendPurchaseReceipt(client, transaction, 'googlePlay'), status, code);
  });

  it('asks for the receipt again when the acknowledgement fails', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    vi.spyOn(context.receiptVerifiers.googlePlay, 'verifyReceipt').mockResolvedValue({
      ...transaction,
      store: 'googlePlay',
      acknowledgePurchase: () => Promise.reject(new Error('timeout')),
    });

    expectError(await sendPurchaseReceipt(client, transaction, 'googlePlay'), 503, 'store_unreachable');
  });
});

describe('POST /v1/app-store/notifications', () => {
  it('completes a purchase whose receipt the phone never sent', async ({ context }) => {
    const { client, vehicle, getChecks } = await createCheckBuyer(context);

    await sendAppStoreNotification(context, await startPurchase(client, vehicle.id, 'recall'));
    await runJobs(context);

    expect((await getChecks()).checks).toMatchObject([{ code: 'recall' }]);
  });
});
