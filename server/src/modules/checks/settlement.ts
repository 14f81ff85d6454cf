import type { PurchaseState } from '@tickover/contracts/checks';

import type { Transaction } from '../../database/connection';
import type { VehicleRow } from '../vehicles/tables';
import { deletePurchaseShare } from '../passports/queries';
import { listFetchStates, updateFetchesInState } from './fetchQueries';
import { updatePayment } from './paymentQueries';
import { lockPurchaseByPayment, lockUnsettledPurchases, updatePurchase } from './purchaseQueries';
import type { CheckFetchRow, PaymentKey } from './tables';

const DUE_IMMEDIATELY = new Date(0);

function getPurchaseState(fetchStates: CheckFetchRow['state'][]): PurchaseState {
  if (fetchStates.includes('fetching')) return 'paid';
  return fetchStates.includes('fulfilled') ? 'fulfilled' : 'failed';
}

/** Does nothing for the App Store, where only the customer can start a refund. */
export async function scheduleRefund(transaction: Transaction, payment: PaymentKey): Promise<void> {
  if (payment.store !== 'googlePlay') return;
  await updatePayment(transaction, payment, { refundDueAt: DUE_IMMEDIATELY });
}

/** Derives the state of a locked purchase from its fetches, and schedules the refund if all have failed. */
export async function settlePurchase(transaction: Transaction, purchaseId: string): Promise<void> {
  const state = getPurchaseState(await listFetchStates(transaction, purchaseId));
  const { store, paymentId } = await updatePurchase(transaction, purchaseId, { state });
  if (state === 'failed' && store && paymentId) await scheduleRefund(transaction, { store, paymentId });
}

/** The owner cannot see a removed vehicle's results, so what has not been fetched yet fails. */
export async function failUnfinishedFetches(transaction: Transaction, vehicle: VehicleRow): Promise<void> {
  for (const purchase of await lockUnsettledPurchases(transaction, vehicle.id)) {
    await updateFetchesInState(transaction, purchase.id, 'fetching', { state: 'failed' });
    await settlePurchase(transaction, purchase.id);
  }
}

/** Records a refund that the store has made, which withdraws the purchase's results. */
export async function recordRefund(transaction: Transaction, payment: PaymentKey): Promise<void> {
  const purchase = await lockPurchaseByPayment(transaction, payment);
  if (purchase) {
    await updateFetchesInState(transaction, purchase.id, 'fetching', { state: 'failed' });
    await updatePurchase(transaction, purchase.id, { state: 'refunded' });
    await deletePurchaseShare(transaction, purchase.id);
  }
  await updatePayment(transaction, payment, { refundDueAt: null });
}

/** Apple has charged the customer again after a dispute, so the purchase counts again. */
export async function reverseRefund(
  transaction: Transaction,
  payment: PaymentKey,
  refundReversedAt: Date,
): Promise<void> {
  const purchase = await lockPurchaseByPayment(transaction, payment);
  if (purchase) await settlePurchase(transaction, purchase.id);
  await updatePayment(transaction, payment, { refundReversedAt });
}
