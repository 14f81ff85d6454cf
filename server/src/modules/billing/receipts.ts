import { findPaidPlan, findPurchaseCode, type Receipt, type Subscription } from '@tickover/contracts/billing';
import type { CheckPurchase } from '@tickover/contracts/checks';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import {
  InvalidReceiptError,
  PendingPaymentError,
  type StoreTransaction,
} from '../../services/receiptVerifier';
import { redeemPayment } from '../checks/redeemPayment';
import { reverseRefund } from '../checks/settlement';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getSubscription } from './entitlements';
import { savePeriod } from './savePeriod';

const RECEIPTS_PER_USER_LIMIT: RateLimit = { name: 'receipts', maxRequests: 300, windowMinutes: 60 };

function rethrowStoreError({ logger }: ServerContext, error: unknown): never {
  if (error instanceof PendingPaymentError) throw new ApiError(409, 'payment_pending', error.message);

  logger.warn({ err: error }, 'Store verification failed');
  if (error instanceof InvalidReceiptError) throw new ApiError(422, 'receipt_invalid', error.message);
  throw new ApiError(503, 'store_unreachable', 'The store could not be reached');
}

async function verifyReceipt(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
): Promise<StoreTransaction> {
  await enforceRateLimit(context, RECEIPTS_PER_USER_LIMIT, userId);
  return context.receiptVerifiers[receipt.store]
    .verifyReceipt(receipt)
    .catch((error) => rethrowStoreError(context, error));
}

/** A failure leaves the phone's transaction unfinished, so the phone sends the receipt again. */
async function acknowledgePurchase({ logger }: ServerContext, transaction: StoreTransaction): Promise<void> {
  try {
    await transaction.acknowledgePurchase?.();
  } catch (error) {
    logger.warn({ err: error }, 'Purchase acknowledgement failed');
    throw new ApiError(503, 'store_unreachable', 'The purchase is stored but not acknowledged');
  }
}

/** The receipt has been stored for its owner by now, so that a payment is not lost when two accounts share a phone. */
function assertOwner(ownerId: string | undefined, senderId: string): void {
  if (ownerId !== senderId) {
    throw new ApiError(409, 'receipt_owned_by_another_account', 'Another account made the purchase');
  }
}

export async function submitSubscriptionReceipt(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
): Promise<Subscription> {
  const transaction = await verifyReceipt(context, userId, receipt);
  const ownerId = await savePeriod(context, transaction, userId);
  await acknowledgePurchase(context, transaction);
  assertOwner(ownerId, userId);
  return getSubscription(context, userId);
}

export async function submitPurchaseReceipt(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
): Promise<CheckPurchase> {
  const transaction = await verifyReceipt(context, userId, receipt);
  if (!findPurchaseCode(transaction.productId)) {
    throw new ApiError(422, 'receipt_invalid', `Not a one-time product: productId=${transaction.productId}`);
  }

  const redemption = await redeemPayment(context, transaction);
  if (!redemption) {
    throw new ApiError(410, 'receipt_orphaned', 'The receipt names no purchase of an existing account');
  }
  await acknowledgePurchase(context, transaction);
  assertOwner(redemption.ownerId, userId);
  return redemption.purchase;
}

/** Every notification type carries the transaction's current state, so all are applied in the same way. */
export async function applyAppStoreNotification(
  context: ServerContext,
  signedPayload: string,
): Promise<void> {
  const { transaction: storeTransaction, isRefundReversal } = await context.receiptVerifiers.appStore
    .verifyNotification(signedPayload)
    .catch((error) => rethrowStoreError(context, error));
  if (!storeTransaction) return;

  const { store, transactionId, productId, signedAt } = storeTransaction;
  if (findPaidPlan(productId)) await savePeriod(context, storeTransaction);
  if (findPurchaseCode(productId)) await redeemPayment(context, storeTransaction);
  if (isRefundReversal) {
    await context.database.transaction((transaction) =>
      reverseRefund(transaction, { store, paymentId: transactionId }, signedAt),
    );
  }
}
