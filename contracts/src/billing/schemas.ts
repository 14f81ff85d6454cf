import { z } from 'zod';

import { instantSchema } from '../common';
import { PAID_PLANS, PRODUCT_CODES } from './catalogue';
import { PLANS } from './entitlements';

const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

export const STORES = ['appStore', 'googlePlay'] as const;
export type Store = (typeof STORES)[number];

/** An item of `GET /v1/products`. */
export const productSchema = z.object({
  code: z.enum(PRODUCT_CODES),
  productId: z.string(),
  priceGbpPence: z.int(),
});

/** `GET /v1/subscription`, and the response of every route under it. */
export const subscriptionSchema = z.object({
  userId: z.uuid(),
  /** The plan in force: `free` once a paid plan has expired. */
  plan: z.enum(PLANS),
  /** On the free plan: `trial` during the trial, `expired` after it or after a paid plan, otherwise `active`. */
  state: z.enum(['trial', 'active', 'grace', 'expired']),
  /** Null until Help Now is first used. */
  trialEndsAt: instantSchema.nullable(),
  /** Null when no plan in force will renew. */
  renewsAt: instantSchema.nullable(),
  /** What the store will charge for next: lower than `plan` after a downgrade, and still set while a plan is on hold. */
  renewalPlan: z.enum(PAID_PLANS).nullable(),
  /** When the paid plan or its grace period ends, or ended. Null if the account never had one; the same for `store`. */
  endsAt: instantSchema.nullable(),
  store: z.enum(STORES).nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** Body of `POST /v1/subscription/trial`. */
export const trialRequestSchema = z.object({ startedAt: instantSchema });

/** Body of `POST /v1/subscription/receipts` and `POST /v1/purchases/receipts`. */
export const receiptSchema = z.object({
  store: z.enum(STORES),
  productId: z.string().regex(/^\w[\w.]{0,99}$/),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Query of `GET /v1/products/availability`. */
export const availabilityQuerySchema = receiptSchema.pick({ store: true, productId: true });

export type BillingErrorCode =
  | 'plan_required' // 403
  | 'not_on_sale' // 409: the operator has not configured the store or the check provider
  | 'payment_pending' // 409: the store has not taken the payment yet
  | 'receipt_owned_by_another_account' // 409
  | 'receipt_orphaned' // 410: the account that made the purchase has been deleted
  | 'receipt_invalid' // 422
  | 'store_unreachable'; // 503
