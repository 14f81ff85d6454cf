import { CATALOGUE } from '@tickover/contracts/billing';
import { listApplicableChecks, type CheckPurchase } from '@tickover/contracts/checks';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/job';
import type { StoreTransaction } from '../../services/receiptVerifier';
import type { VehicleRow } from '../vehicles/tables';
import { insertFetches } from './fetchQueries';
import { startCheckFetchesJob } from './jobs';
import { insertPayment, isRefundReversedAfter } from './paymentQueries';
import { insertPurchase, lockPurchase, lockVehicleOfPurchase, updatePurchase } from './purchaseQueries';
import { findPurchaseByPayment } from './queries';
import { recordRefund, scheduleRefund, settlePurchase } from './settlement';
import type { CheckPurchaseRow, PaymentKey } from './tables';

/** What a receipt's `referenceId` names. */
interface PaymentTarget {
  vehicle: VehicleRow;
  purchase: CheckPurchaseRow;
}

async function lockPaymentTarget(
  transaction: Transaction,
  purchaseId: string | null,
): Promise<PaymentTarget | undefined> {
  if (purchaseId === null) return undefined;
  const vehicle = await lockVehicleOfPurchase(transaction, purchaseId);
  const purchase = await lockPurchase(transaction, purchaseId);
  return vehicle && purchase && { vehicle, purchase };
}

function assertProductMatches(purchase: CheckPurchaseRow, productId: string): void {
  if (productId !== CATALOGUE[purchase.code].productId) {
    throw new ApiError(
      422,
      'receipt_invalid',
      `The receipt is for another product: code=${purchase.code}, productId=${productId}`,
    );
  }
}

/**
 * A payment fails at once, and so is refunded, if it is the second for one purchase, or if the vehicle was
 * removed or lost its registration while the payment was pending.
 */
async function grantChecks(
  transaction: Transaction,
  { vehicle, purchase }: PaymentTarget,
  payment: PaymentKey,
  now: Date,
): Promise<void> {
  const isDuplicate = purchase.state !== 'pending';
  const paidValues = { ...payment, state: 'paid', paidAt: now } as const;
  const { id: purchaseId } = isDuplicate
    ? await insertPurchase(transaction, { vehicleId: vehicle.id, code: purchase.code, ...paidValues })
    : await updatePurchase(transaction, purchase.id, paidValues);

  const canFetch = !isDuplicate && vehicle.status === 'active' && !vehicle.hasRegisterMismatch;
  const state = canFetch ? 'fetching' : 'failed';
  const codes = purchase.code === 'passport' ? listApplicableChecks(vehicle) : [purchase.code];
  await insertFetches(
    transaction,
    codes.map((code) => ({ purchaseId, code, state, nextAttemptAt: now })),
  );

  if (canFetch) await enqueueJob(transaction, startCheckFetchesJob, {});
  else await settlePurchase(transaction, purchaseId);
}

/**
 * Applies a verified one-time payment, once, to the purchase that it names, whoever reported it.
 * Resolves to undefined when the payment belongs to no account, as after the buyer's was deleted.
 */
export function redeemPayment(
  context: ServerContext,
  { store, transactionId, productId, referenceId, signedAt, isRefunded }: StoreTransaction,
): Promise<{ ownerId: string; purchase: CheckPurchase } | undefined> {
  const payment = { store, paymentId: transactionId };

  return context.database.transaction(async (transaction) => {
    const target = await lockPaymentTarget(transaction, referenceId);
    if (target) assertProductMatches(target.purchase, productId);

    const isNewPayment = await insertPayment(transaction, payment);
    if (isNewPayment && target) await grantChecks(transaction, target, payment, context.clock.now());
    if (isNewPayment && !target) await scheduleRefund(transaction, payment);
    if (isRefunded && !(await isRefundReversedAfter(transaction, payment, signedAt))) {
      await recordRefund(transaction, payment);
    }

    const purchase = await findPurchaseByPayment(transaction, payment);
    return target && purchase && { ownerId: target.vehicle.userId, purchase };
  });
}
