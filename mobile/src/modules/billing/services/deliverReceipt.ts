import type { QueryClient } from '@tanstack/react-query';
import { findPaidPlan, type Receipt } from '@tickover/contracts/billing';
import { isUnusedPayment, type CheckPurchase } from '@tickover/contracts/checks';

import type { Billing, StorePurchase } from '../../../services/device/billing';
import type { ApiClient } from '../../../services/http/apiClient';
import { hasErrorCode } from '../../../services/http/ApiError';
import { cachePurchase } from '../../checks/services/checkCache';
import { submitPurchaseReceipt } from '../../checks/services/checkService';
import { removePendingPayment } from '../pendingPaymentStore';
import { subscriptionKey } from './subscriptionCache';
import { submitSubscriptionReceipt } from './subscriptionService';

const PERMANENT_ERROR_CODES = ['receipt_invalid', 'receipt_orphaned', 'receipt_owned_by_another_account'];

export interface PurchaseContext {
  api: ApiClient;
  billing: Billing;
  queryClient: QueryClient;
  /** Called for a payment that bought nothing, including one made by a deleted account. */
  onUnusedPayment: () => void;
}

/** Whether sending the same receipt again would fail in the same way. */
export function isPermanentReceiptError(error: unknown): boolean {
  return PERMANENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

async function submitReceipt(
  { api, queryClient }: PurchaseContext,
  receipt: Receipt,
): Promise<CheckPurchase | null> {
  const plan = findPaidPlan(receipt.productId);
  if (plan) {
    const subscription = await submitSubscriptionReceipt(api, receipt);
    // A request that began before the receipt was stored would overwrite the new plan.
    await queryClient.cancelQueries({ queryKey: subscriptionKey });
    queryClient.setQueryData(subscriptionKey, subscription);
    removePendingPayment({ code: plan, vehicleId: null });
    return null;
  }

  const purchase = await submitPurchaseReceipt(api, receipt);
  cachePurchase(queryClient, purchase);
  removePendingPayment(purchase);
  return purchase;
}

/** Sends the receipt, and finishes the transaction once the server has stored it. Resolves to null for a plan. */
export async function deliverReceipt(
  context: PurchaseContext,
  storePurchase: StorePurchase,
): Promise<CheckPurchase | null> {
  // If this fails the store reports the purchase again, and sending a receipt twice is harmless.
  const finishTransaction = () => storePurchase.finishTransaction().catch(() => undefined);

  try {
    const purchase = await submitReceipt(context, storePurchase.receipt);
    await finishTransaction();
    if (purchase && isUnusedPayment(purchase)) context.onUnusedPayment();
    return purchase;
  } catch (error) {
    // The server stores these two kinds of receipt, although not for this account.
    const isOrphaned = hasErrorCode(error, 'receipt_orphaned');
    if (isOrphaned || hasErrorCode(error, 'receipt_owned_by_another_account')) await finishTransaction();
    if (isOrphaned) context.onUnusedPayment();
    throw error;
  }
}
