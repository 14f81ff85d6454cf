import { randomUUID } from 'node:crypto';

import { CATALOGUE, type PurchaseCode, type Store } from '@tickover/contracts/billing';
import type { CheckPurchase } from '@tickover/contracts/checks';
import type { ServerContext } from '@tickover/server/context';
import { fetchDueChecks } from '@tickover/server/modules/checks/fulfilment';
import { findPaidPurchase } from '@tickover/server/modules/checks/queries';
import { redeemPayment } from '@tickover/server/modules/checks/redeemPayment';
import { createPurchase } from '@tickover/server/modules/checks/service';
import { recordRefund } from '@tickover/server/modules/checks/settlement';
import type { StoreTransaction } from '@tickover/server/services/receiptVerifier';

interface OwnedVehicle {
  id: string;
  userId: string;
}

/** Runs the purchase's fetches and their retries with no delay, until it is fulfilled or has failed. */
export async function completeFetches(context: ServerContext, purchaseId: string): Promise<CheckPurchase> {
  for (;;) {
    await context.database.$client.query(
      'update check_fetches set next_attempt_at = $2 where purchase_id = $1',
      [purchaseId, context.clock.now()],
    );
    await fetchDueChecks(context);

    const purchase = await findPaidPurchase(context.database, purchaseId);
    if (!purchase) throw new Error(`Paid purchase not found: id=${purchaseId}`);
    if (purchase.state !== 'paid') return purchase;
  }
}

/** Creates the pending purchase, and returns the transaction that `store` confirms once it is paid. */
export async function createPaidTransaction(
  context: ServerContext,
  vehicle: OwnedVehicle,
  code: PurchaseCode,
  store: Store,
): Promise<StoreTransaction & { referenceId: string }> {
  const purchase = await createPurchase(context, vehicle.userId, vehicle.id, { code, isRefresh: true });
  return {
    store,
    transactionId: randomUUID(),
    productId: CATALOGUE[code].productId,
    referenceId: purchase.id,
    signedAt: context.clock.now(),
    isRefunded: false,
  };
}

/** Buys a check or a Passport with no receipt, and waits for the outcome. */
export async function buyCheck(
  context: ServerContext,
  vehicle: OwnedVehicle,
  code: PurchaseCode,
  store: Store = 'appStore',
): Promise<CheckPurchase> {
  const transaction = await createPaidTransaction(context, vehicle, code, store);
  await redeemPayment(context, transaction);
  return completeFetches(context, transaction.referenceId);
}

/** Simulates a refund that the customer obtained from the store. */
export async function refundPurchase({ database }: ServerContext, purchaseId: string): Promise<void> {
  const { store, paymentId } = (await findPaidPurchase(database, purchaseId)) ?? {};
  if (!store || !paymentId) throw new Error(`Paid purchase not found: id=${purchaseId}`);
  await database.transaction((transaction) => recordRefund(transaction, { store, paymentId }));
}
