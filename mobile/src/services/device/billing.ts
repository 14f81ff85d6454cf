import type { Receipt, Store } from '@tickover/contracts/billing';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store: `£9.99`. */
  displayPrice: string;
}

export interface StorePurchase {
  receipt: Receipt;
  /** Call it only after the server has stored the receipt. Until then the store reports the purchase again. */
  finishTransaction(): Promise<void>;
}

export interface PurchaseRequest {
  productId: string;
  userId: string;
  /** A UUID that the store signs into the receipt: the pending purchase's ID, or the user's ID for a plan. */
  referenceId: string;
  /** The receipt of the subscription that a plan change replaces. */
  replacedReceipt?: Receipt;
}

export type PurchaseOutcome =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'refused' };

/** The phone's app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  readonly store: Store;
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. */
  purchaseProduct(request: PurchaseRequest): Promise<PurchaseOutcome>;
  /** As `getCurrentEntitlements`, after a sync with the store that may ask the user to sign in to it. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** The store account's active subscription, and every paid purchase that is not finished. */
  getCurrentEntitlements(): Promise<StorePurchase[]>;
  /** `listener` runs when the entitlements may have changed, as when a pending payment is approved. */
  addPurchaseListener(listener: () => void): { remove(): void };
}
