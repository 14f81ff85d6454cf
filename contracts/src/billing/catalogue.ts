/** In display order. */
export const CHECK_CODES = [
  'history',
  'service',
  'valuation',
  'runningCost',
  'evRange',
  'recall',
  'spec',
] as const;
export type CheckCode = (typeof CHECK_CODES)[number];

/** What is bought once, for one vehicle. The stores call these consumables. */
export const PURCHASE_CODES = [...CHECK_CODES, 'passport'] as const;
export type PurchaseCode = (typeof PURCHASE_CODES)[number];

/** Monthly subscriptions, in ascending order: each includes the ones before it. */
export const PAID_PLANS = ['basic', 'plus', 'premium'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PRODUCT_CODES = [...PURCHASE_CODES, ...PAID_PLANS] as const;
export type ProductCode = (typeof PRODUCT_CODES)[number];

/** `productId` is the same in both stores. `priceGbpPence` is the list price; the store's own is charged. */
export const CATALOGUE: Record<ProductCode, { productId: string; priceGbpPence: number }> = {
  history: { productId: 'tickover.check.history', priceGbpPence: 999 },
  service: { productId: 'tickover.check.service', priceGbpPence: 499 },
  valuation: { productId: 'tickover.check.valuation', priceGbpPence: 299 },
  runningCost: { productId: 'tickover.check.running_cost', priceGbpPence: 299 },
  evRange: { productId: 'tickover.check.ev_range', priceGbpPence: 299 },
  recall: { productId: 'tickover.check.recall', priceGbpPence: 199 },
  spec: { productId: 'tickover.check.spec', priceGbpPence: 399 },
  passport: { productId: 'tickover.passport', priceGbpPence: 1999 },
  basic: { productId: 'tickover.plan.basic', priceGbpPence: 199 },
  plus: { productId: 'tickover.plan.plus', priceGbpPence: 499 },
  premium: { productId: 'tickover.plan.premium', priceGbpPence: 799 },
};

export function findPurchaseCode(productId: string): PurchaseCode | undefined {
  return PURCHASE_CODES.find((code) => CATALOGUE[code].productId === productId);
}

export function findPaidPlan(productId: string | null): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => CATALOGUE[plan].productId === productId);
}
