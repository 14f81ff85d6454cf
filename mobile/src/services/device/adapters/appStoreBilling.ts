import { getAppStoreModule, type AppStoreTransaction } from '../../../../modules/store-billing';
import type { Billing, StorePurchase } from '../billing';

const OUTCOME_BY_NATIVE_STATUS = {
  pending: 'pending',
  userCancelled: 'cancelled',
  failed: 'refused',
} as const;

function toStorePurchase({ id, productId, jwsRepresentation }: AppStoreTransaction): StorePurchase {
  return {
    receipt: { store: 'appStore', productId, token: jwsRepresentation },
    finishTransaction: () => getAppStoreModule().finishTransaction(id),
  };
}

/** StoreKit's current entitlements omit consumables, and a new subscription is in both lists. */
async function getCurrentEntitlements(): Promise<StorePurchase[]> {
  const entitlements = await getAppStoreModule().getCurrentEntitlements();
  const unfinishedTransactions = await getAppStoreModule().getUnfinishedTransactions();
  const transactionsById = new Map(
    [...entitlements, ...unfinishedTransactions].map((transaction) => [transaction.id, transaction]),
  );
  return [...transactionsById.values()].map(toStorePurchase);
}

export const appStoreBilling: Billing = {
  store: 'appStore',
  getCurrentEntitlements,
  listProducts: (productIds) => getAppStoreModule().getProducts(productIds),
  addPurchaseListener: (listener) => getAppStoreModule().addListener('onPurchasesUpdated', listener),

  // The plans are one subscription group, so the App Store itself replaces the current one.
  async purchaseProduct({ productId, referenceId }) {
    const result = await getAppStoreModule().purchaseProduct(productId, referenceId);
    if (result.status !== 'success') return { status: OUTCOME_BY_NATIVE_STATUS[result.status] };
    return { status: 'purchased', purchase: toStorePurchase(result.transaction) };
  },

  async restorePurchases() {
    await getAppStoreModule().syncTransactions();
    return getCurrentEntitlements();
  },
};
