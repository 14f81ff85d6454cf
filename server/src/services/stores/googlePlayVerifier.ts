import { findPaidPlan, type Receipt } from '@tickover/contracts/billing';
import { min } from 'date-fns/min';
import { z } from 'zod';

import {
  InvalidReceiptError,
  PendingPaymentError,
  type GooglePlayVerifier,
  type StorePeriod,
  type StoreTransaction,
} from '../receiptVerifier';
import { createGooglePlayClient, type GooglePlayOptions } from './googlePlayClient';

/** A token becomes a path segment, so it must not be `..` or hold a delimiter. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';
const PAID_SUBSCRIPTION_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED'];

const referenceIdSchema = z.uuid().nullable().catch(null);

const productPurchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  acknowledgementState: z.string().optional(),
  orderId: z.string().optional(),
  productLineItem: z.tuple([z.object({ productId: z.string() })]),
  obfuscatedExternalProfileId: referenceIdSchema,
});

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalProfileId: referenceIdSchema }).optional(),
  lineItems: z.array(lineItemSchema),
});
type SubscriptionPurchase = z.infer<typeof subscriptionPurchaseSchema>;

const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({ orderId: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** A deferred downgrade has two line items, and the new one has no `expiryTime` until it starts. */
function findCurrentLineItem({ lineItems }: SubscriptionPurchase) {
  const [lineItem] = lineItems
    .flatMap(({ expiryTime, ...item }) => (expiryTime ? { ...item, expiryTime } : []))
    .sort((first, second) => second.expiryTime.getTime() - first.expiryTime.getTime());
  return lineItem;
}

function getRenewalProductId(purchase: SubscriptionPurchase): string | null {
  const hasEnded = ['SUBSCRIPTION_STATE_CANCELED', 'SUBSCRIPTION_STATE_EXPIRED'].includes(
    purchase.subscriptionState,
  );
  if (hasEnded) return null;

  const replacement = findCurrentLineItem(purchase)?.deferredItemReplacement;
  const renewingItem = purchase.lineItems.find((item) => item.autoRenewingPlan?.autoRenewEnabled);
  return (replacement ?? renewingItem)?.productId ?? null;
}

/** During the grace period, `expiryTime` is the end of that period. */
function getPeriodTerms(
  purchase: SubscriptionPurchase,
  expiryTime: Date,
  now: Date,
): Pick<StorePeriod, 'expiresAt' | 'renewal'> {
  const isPaid = PAID_SUBSCRIPTION_STATES.includes(purchase.subscriptionState);
  const isInGrace = purchase.subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
  return {
    expiresAt: isPaid ? expiryTime : min([expiryTime, now]),
    renewal: { productId: getRenewalProductId(purchase), graceEndsAt: isInGrace ? expiryTime : null },
  };
}

export function createGooglePlayVerifier(options: GooglePlayOptions): GooglePlayVerifier {
  const { getResource, postAction } = createGooglePlayClient(options);

  /** Uses `productsv2` because the response of `products` can omit the product ID, leaving only the phone's claim. */
  async function verifyProduct({ token }: Receipt, now: Date): Promise<StoreTransaction> {
    const purchase = productPurchaseSchema.parse(await getResource(`purchases/productsv2/tokens/${token}`));
    const { purchaseState } = purchase.purchaseStateContext;
    if (purchaseState === 'PENDING') throw new PendingPaymentError('purchaseState is pending');
    if (!purchase.orderId) throw new InvalidReceiptError('The purchase has no orderId');

    const [{ productId }] = purchase.productLineItem;
    const isRefunded = purchaseState === 'CANCELLED';
    const acknowledgementPath = `purchases/products/${productId}/tokens/${token}:acknowledge`;
    const needsAcknowledgement = purchase.acknowledgementState === UNACKNOWLEDGED_STATE && !isRefunded;
    return {
      store: 'googlePlay',
      transactionId: purchase.orderId,
      productId,
      referenceId: purchase.obfuscatedExternalProfileId,
      signedAt: now,
      isRefunded,
      acknowledgePurchase: needsAcknowledgement ? () => postAction(acknowledgementPath) : undefined,
    };
  }

  async function verifySubscription({ token }: Receipt, now: Date): Promise<StoreTransaction> {
    const purchase = subscriptionPurchaseSchema.parse(
      await getResource(`purchases/subscriptionsv2/tokens/${token}`),
    );
    const { subscriptionState, startTime } = purchase;
    if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      throw new PendingPaymentError('subscriptionState is pending');
    }

    const lineItem = findCurrentLineItem(purchase);
    if (!lineItem || !startTime) {
      throw new InvalidReceiptError(`The subscription never started: subscriptionState=${subscriptionState}`);
    }

    const acknowledgementPath = `purchases/subscriptions/${lineItem.productId}/tokens/${token}:acknowledge`;
    const needsAcknowledgement =
      purchase.acknowledgementState === UNACKNOWLEDGED_STATE &&
      PAID_SUBSCRIPTION_STATES.includes(subscriptionState);
    return {
      store: 'googlePlay',
      // A token outlives its renewals and a deferred downgrade, so each of its plans is one long period.
      transactionId: `${lineItem.productId}:${token}`,
      productId: lineItem.productId,
      referenceId: purchase.externalAccountIdentifiers?.obfuscatedExternalProfileId ?? null,
      signedAt: now,
      isRefunded: false,
      period: {
        subscriptionId: token,
        replacedSubscriptionId: purchase.linkedPurchaseToken,
        startsAt: startTime,
        ...getPeriodTerms(purchase, lineItem.expiryTime, now),
      },
      acknowledgePurchase: needsAcknowledgement ? () => postAction(acknowledgementPath) : undefined,
    };
  }

  return {
    async verifyReceipt(receipt) {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt.token)) {
        throw new InvalidReceiptError('Malformed purchase token');
      }
      const now = options.clock.now();
      return findPaidPlan(receipt.productId) ? verifySubscription(receipt, now) : verifyProduct(receipt, now);
    },

    refundOrder: (orderId) => postAction(`orders/${encodeURIComponent(orderId)}:refund?revoke=true`),

    async listVoidedOrderIds() {
      const orderIds: string[] = [];
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const page = voidedPurchasesSchema.parse(await getResource(`purchases/voidedpurchases${query}`));
        orderIds.push(...page.voidedPurchases.map(({ orderId }) => orderId));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return orderIds;
    },
  };
}
