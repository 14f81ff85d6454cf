import type { Receipt, Store } from '@tickover/contracts/billing';
import {
  InvalidReceiptError,
  type AppStoreNotification,
  type AppStoreVerifier,
  type GooglePlayVerifier,
  type StoreTransaction,
} from '@tickover/server/services/receiptVerifier';

import { fakeTransactionSchema, type FakeTransaction } from '../../fakes/billing/fakeTransaction';

function parseFakeToken(store: Store, token: string): StoreTransaction {
  try {
    return { store, ...fakeTransactionSchema.parse(JSON.parse(token)) };
  } catch (error) {
    throw new InvalidReceiptError('The token is not from the fake store', { cause: error });
  }
}

/** A notification's `signedPayload` is the token of a fake receipt. */
class FakeAppStoreVerifier implements AppStoreVerifier {
  async verifyReceipt({ token }: Receipt): Promise<StoreTransaction> {
    return parseFakeToken('appStore', token);
  }

  async verifyNotification(signedPayload: string): Promise<AppStoreNotification> {
    return { isRefundReversal: false, transaction: parseFakeToken('appStore', signedPayload) };
  }
}

class FakeGooglePlayVerifier implements GooglePlayVerifier {
  /** What a refresh reads, by subscription ID. */
  readonly subscriptions = new Map<string, FakeTransaction>();
  readonly voidedOrderIds: string[] = [];

  async verifyReceipt({ token }: Receipt): Promise<StoreTransaction> {
    const subscription = this.subscriptions.get(token);
    if (subscription) return { store: 'googlePlay', ...subscription };

    const transaction = parseFakeToken('googlePlay', token);
    if (transaction.period) this.subscriptions.set(transaction.period.subscriptionId, transaction);
    return transaction;
  }

  async refundOrder(orderId: string): Promise<void> {
    this.voidedOrderIds.push(orderId);
  }

  async listVoidedOrderIds(): Promise<string[]> {
    return this.voidedOrderIds;
  }
}

/** Verifiers that accept the receipts of FakeBilling. */
export function createFakeReceiptVerifiers() {
  return { appStore: new FakeAppStoreVerifier(), googlePlay: new FakeGooglePlayVerifier() };
}
