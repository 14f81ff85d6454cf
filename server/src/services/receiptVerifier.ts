import type { Receipt, Store } from '@tickover/contracts/billing';

export interface StorePeriod {
  /** Apple's original transaction ID, or Google's purchase token. */
  subscriptionId: string;
  /** Google Play gives a changed plan a new `subscriptionId`. */
  replacedSubscriptionId?: string;
  startsAt: Date;
  /** Brought forward by a refund or an upgrade. */
  expiresAt: Date;
  /** Absent from an App Store receipt: only notifications hold it. A null `productId` will not renew. */
  renewal?: { productId: string | null; graceEndsAt: Date | null };
}

/** What a store has confirmed about one payment. */
export interface StoreTransaction {
  store: Store;
  transactionId: string;
  productId: string;
  /** The UUID that the app gave the payment sheet: the pending purchase's ID, or the user's ID for a plan. */
  referenceId: string | null;
  /** When the store made this statement. */
  signedAt: Date;
  isRefunded: boolean;
  /** Present for a subscription. */
  period?: StorePeriod;
  /** Present when the store must be told that the purchase was stored. Google refunds it after three days otherwise. */
  acknowledgePurchase?: () => Promise<void>;
}

/** The store does not confirm the receipt, and never will. */
export class InvalidReceiptError extends Error {}

/** The store has not taken the payment yet. */
export class PendingPaymentError extends Error {}

export interface ReceiptVerifier {
  /** Rejects with InvalidReceiptError, PendingPaymentError, or any other error if the store is unreachable. */
  verifyReceipt(receipt: Receipt): Promise<StoreTransaction>;
}

export interface AppStoreNotification {
  isRefundReversal: boolean;
  /** Null for a notification about no transaction, such as TEST. */
  transaction: StoreTransaction | null;
}

export interface AppStoreVerifier extends ReceiptVerifier {
  verifyNotification(signedPayload: string): Promise<AppStoreNotification>;
}

export interface GooglePlayVerifier extends ReceiptVerifier {
  refundOrder(orderId: string): Promise<void>;
  /** One-time purchases that were refunded or charged back in the last 30 days. */
  listVoidedOrderIds(): Promise<string[]>;
}

export interface ReceiptVerifiers {
  appStore: AppStoreVerifier;
  googlePlay: GooglePlayVerifier;
}
