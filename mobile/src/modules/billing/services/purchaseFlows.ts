import { CATALOGUE, comparePlans, findPaidPlan, type PaidPlan } from '@tickover/contracts/billing';
import type { CheckPurchaseRequest } from '@tickover/contracts/checks';
import type { Vehicle } from '@tickover/contracts/vehicles';

import type { PurchaseOutcome, PurchaseRequest } from '../../../services/device/billing';
import { hasErrorCode } from '../../../services/http/ApiError';
import { createPurchase } from '../../checks/services/checkService';
import { deliverReceipt, isPermanentReceiptError, type PurchaseContext } from './deliverReceipt';
import { assertOnSale, fetchSubscription } from './subscriptionService';

/** `undelivered`: paid, but the server has not stored the receipt. `heldElsewhere`: it would be a second plan. */
export type PurchaseStatus = PurchaseOutcome['status'] | 'undelivered' | 'heldElsewhere' | 'offline';

async function payForProduct(context: PurchaseContext, request: PurchaseRequest): Promise<PurchaseStatus> {
  await assertOnSale(context.api, context.billing.store, request.productId);
  const outcome = await context.billing.purchaseProduct(request);
  if (outcome.status !== 'purchased') return outcome.status;

  try {
    await deliverReceipt(context, outcome.purchase);
    return 'purchased';
  } catch (error) {
    if (isPermanentReceiptError(error)) throw error;
    return hasErrorCode(error, 'payment_pending') ? 'pending' : 'undelivered';
  }
}

export async function purchaseCheck(
  context: PurchaseContext,
  vehicle: Vehicle,
  request: CheckPurchaseRequest,
): Promise<PurchaseStatus> {
  const { productId } = CATALOGUE[request.code];

  // An interrupted payment for the same product and vehicle is completed instead of being taken again.
  for (const storePurchase of await context.billing.getCurrentEntitlements()) {
    if (storePurchase.receipt.productId !== productId) continue;
    const purchase = await deliverReceipt(context, storePurchase);
    if (purchase?.vehicleId === vehicle.id) return 'purchased';
  }

  const pendingPurchase = await createPurchase(context.api, vehicle.id, request);
  return payForProduct(context, { productId, userId: vehicle.userId, referenceId: pendingPurchase.id });
}

export async function purchasePlan(context: PurchaseContext, plan: PaidPlan): Promise<PurchaseStatus> {
  const storePurchases = await context.billing.getCurrentEntitlements();
  const currentPurchase = storePurchases.find(({ receipt }) => findPaidPlan(receipt.productId));
  // Rejects if the store account's subscription belongs to another Tickover account.
  if (currentPurchase) await deliverReceipt(context, currentPurchase);

  const { userId, plan: currentPlan, renewalPlan, store } = await fetchSubscription(context.api);
  if (currentPurchase && currentPlan === plan) return 'purchased';

  const isAlreadyPaidFor = renewalPlan !== null || comparePlans(plan, currentPlan) <= 0;
  const isHeldOnThisPhone = currentPurchase !== undefined && store === context.billing.store;
  if (isAlreadyPaidFor && !isHeldOnThisPhone) return 'heldElsewhere';

  return payForProduct(context, {
    productId: CATALOGUE[plan].productId,
    userId,
    referenceId: userId,
    replacedReceipt: currentPurchase?.receipt,
  });
}

/** Resolves to the number of purchases that the store account holds. */
export async function restorePurchases(context: PurchaseContext): Promise<number> {
  const storePurchases = await context.billing.restorePurchases();
  await Promise.all(storePurchases.map((storePurchase) => deliverReceipt(context, storePurchase)));
  return storePurchases.length;
}
