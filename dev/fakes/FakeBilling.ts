import { CATALOGUE, comparePlans, findPaidPlan, type Store } from '@tickover/contracts/billing';
import { formatPounds, MS_PER_DAY } from '@tickover/contracts/common';
import type {
  Billing,
  PurchaseOutcome,
  PurchaseRequest,
  StoreProduct,
  StorePurchase,
} from '@tickover/mobile/src/services/device/billing';
import type { KeyValueStore } from '@tickover/mobile/src/services/device/keyValueStore';
import { z } from 'zod';

import { fakeTransactionSchema, toFakeReceipt, type FakeTransaction } from './billing/fakeTransaction';
import { FakeKeyValueStore } from './FakeKeyValueStore';

const STORAGE_KEY = 'fakeBilling';
const PERIOD_DURATION_MS = 30 * MS_PER_DAY;
const EXPIRING_PERIOD_DURATION_MS = 60_000;

/** `expire` grants a plan that ends after a minute. */
export type PaymentDecision = 'grant' | 'refuse' | 'cancel' | 'leavePending' | 'expire';

const entrySchema = z.object({
  state: z.enum(['pending', 'unfinished', 'finished']),
  transaction: fakeTransactionSchema,
});
type Entry = z.infer<typeof entrySchema>;

function isActiveSubscription({ state, transaction }: Entry): boolean {
  return state !== 'pending' && transaction.period !== undefined && transaction.period.expiresAt > new Date();
}

function buildTransaction(
  { productId, referenceId }: PurchaseRequest,
  isExpiring: boolean,
  current?: FakeTransaction,
): FakeTransaction {
  const now = new Date();
  const transactionId = Math.random().toString(36).slice(2);
  const transaction = { transactionId, productId, referenceId, signedAt: now, isRefunded: false };
  const plan = findPaidPlan(productId);
  if (!plan) return transaction;

  const renewal = { productId: isExpiring ? null : productId, graceEndsAt: null };
  // A downgrade changes only what the current period renews as.
  if (current?.period && comparePlans(plan, findPaidPlan(current.productId) ?? 'free') <= 0) {
    return { ...current, signedAt: now, period: { ...current.period, renewal } };
  }

  const period = {
    subscriptionId: transactionId,
    replacedSubscriptionId: current?.period?.subscriptionId,
    startsAt: now,
    expiresAt: new Date(now.getTime() + (isExpiring ? EXPIRING_PERIOD_DURATION_MS : PERIOD_DURATION_MS)),
    renewal,
  };
  return { ...transaction, period };
}

/** A store account that takes no money. It keeps its transactions in `storage`, so they outlive a restart. */
export class FakeBilling implements Billing {
  store: Store = 'appStore';
  readonly purchaseRequests: PurchaseRequest[] = [];
  readonly displayPrices = new Map(
    Object.values(CATALOGUE).map(({ productId, priceGbpPence }) => [productId, formatPounds(priceGbpPence)]),
  );
  private readonly purchaseListeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStore = new FakeKeyValueStore(),
    public decidePayment: (product: StoreProduct) => Promise<PaymentDecision> = async () => 'grant',
  ) {}

  async listProducts(productIds: string[]): Promise<StoreProduct[]> {
    return [...this.displayPrices]
      .filter(([productId]) => productIds.includes(productId))
      .map(([productId, displayPrice]) => ({ productId, displayPrice }));
  }

  async purchaseProduct(request: PurchaseRequest): Promise<PurchaseOutcome> {
    this.purchaseRequests.push(request);
    const [product] = await this.listProducts([request.productId]);
    if (!product) throw new Error(`Unknown product: productId=${request.productId}`);

    const decision = await this.decidePayment(product);
    if (decision === 'cancel') return { status: 'cancelled' };
    if (decision === 'refuse') return { status: 'refused' };

    const entries = await this.readEntries();
    const replacedEntry = request.replacedReceipt && entries.find(isActiveSubscription);
    const transaction = buildTransaction(request, decision === 'expire', replacedEntry?.transaction);
    const state = decision === 'leavePending' ? 'pending' : 'unfinished';
    await this.writeEntries([...entries.filter((entry) => entry !== replacedEntry), { state, transaction }]);

    if (state === 'pending') return { status: 'pending' };
    return { status: 'purchased', purchase: this.toStorePurchase(transaction) };
  }

  restorePurchases(): Promise<StorePurchase[]> {
    return this.getCurrentEntitlements();
  }

  async getCurrentEntitlements(): Promise<StorePurchase[]> {
    const entries = await this.readEntries();
    return entries
      .filter((entry) => entry.state === 'unfinished' || isActiveSubscription(entry))
      .map(({ transaction }) => this.toStorePurchase(transaction));
  }

  addPurchaseListener(listener: () => void) {
    this.purchaseListeners.add(listener);
    return { remove: () => void this.purchaseListeners.delete(listener) };
  }

  async approvePendingPayments(): Promise<void> {
    await this.setState('unfinished', (entry) => entry.state === 'pending');
    for (const listener of this.purchaseListeners) listener();
  }

  private toStorePurchase(transaction: FakeTransaction): StorePurchase {
    return {
      receipt: toFakeReceipt(this.store, transaction),
      finishTransaction: () =>
        this.setState('finished', (entry) => entry.transaction.transactionId === transaction.transactionId),
    };
  }

  private async setState(state: Entry['state'], isMatch: (entry: Entry) => boolean): Promise<void> {
    const entries = await this.readEntries();
    await this.writeEntries(entries.map((entry) => (isMatch(entry) ? { ...entry, state } : entry)));
  }

  private async readEntries(): Promise<Entry[]> {
    return z.array(entrySchema).parse(JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]'));
  }

  private writeEntries(entries: Entry[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }
}
