import { CHECK_CODES, type CheckCode, type PurchaseCode } from '../billing';
import type { CheckPurchase, OwnedCheck } from './schemas';

export const CHECK_NAMES: Record<PurchaseCode, string> = {
  history: 'Full history',
  service: 'Service history',
  valuation: 'Valuation',
  runningCost: 'Running costs',
  evRange: 'EV range',
  recall: 'Safety recalls',
  spec: 'Factory specification',
  passport: 'Car Passport',
};

export function listApplicableChecks(vehicle: { isPlugIn: boolean }): CheckCode[] {
  return CHECK_CODES.filter((code) => code !== 'evRange' || vehicle.isPlugIn);
}

export function findOwnedCheck<Code extends CheckCode>(checks: OwnedCheck[], code: Code) {
  return checks.find((check): check is Extract<OwnedCheck, { code: Code }> => check.code === code);
}

/**
 * The fetch that decides whether the check can be bought: one that is running, otherwise one that can be
 * retried free, otherwise the newest. `purchases` is newest first.
 */
export function findCurrentFetch(purchases: CheckPurchase[], code: CheckCode) {
  const fetches = purchases
    .flatMap((purchase) => purchase.fetches.map((checkFetch) => ({ ...checkFetch, purchase })))
    .filter((checkFetch) => checkFetch.code === code);
  return (
    fetches.find(({ state }) => state === 'fetching') ??
    fetches.find(({ state, purchase }) => state === 'failed' && canRetryPurchase(purchase)) ??
    fetches[0]
  );
}

export function findOwnedPassport(purchases: CheckPurchase[]): CheckPurchase | undefined {
  // The oldest, because a later one can only be a duplicate payment.
  return purchases.filter(({ code, state }) => code === 'passport' && state !== 'refunded').pop();
}

/** Google Play refunds a failed purchase automatically. Apple lets only the customer start a refund. */
export function isRefundUnderway({ state, store }: Pick<CheckPurchase, 'state' | 'store'>): boolean {
  return state === 'failed' && store === 'googlePlay';
}

/** Nothing was fetched for the payment: it was a duplicate, or the vehicle was removed or lost its registration. */
export function isUnusedPayment({ state, fetches }: CheckPurchase): boolean {
  return state === 'failed' && fetches.every(({ failureCount }) => failureCount === 0);
}

export function canRetryPurchase(purchase: CheckPurchase): boolean {
  if (purchase.state === 'refunded' || isRefundUnderway(purchase)) return false;
  return purchase.fetches.some(({ state }) => state === 'failed');
}
