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

/** The newest purchase that granted the check, and how its fetch went. `purchases` is newest first. */
export function findLatestFetch(purchases: CheckPurchase[], code: CheckCode) {
  return purchases
    .flatMap((purchase) => purchase.fetches.map((checkFetch) => ({ ...checkFetch, purchase })))
    .find((checkFetch) => checkFetch.code === code);
}

export function findOwnedPassport(purchases: CheckPurchase[]): CheckPurchase | undefined {
  // The oldest, because a later one can only be a duplicate payment.
  return purchases.filter(({ code, state }) => code === 'passport' && state !== 'refunded').pop();
}

/** Google Play refunds a failed purchase automatically. Apple lets only the customer start a refund. */
export function isRefundUnderway({ state, store }: Pick<CheckPurchase, 'state' | 'store'>): boolean {
  return state === 'failed' && store === 'googlePlay';
}

export function canRetryPurchase(purchase: CheckPurchase): boolean {
  if (purchase.state === 'refunded' || isRefundUnderway(purchase)) return false;
  return purchase.fetches.some(({ state }) => state === 'failed');
}
