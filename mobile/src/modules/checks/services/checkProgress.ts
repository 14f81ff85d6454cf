import type { CheckCode } from '@tickover/contracts/billing';
import { findCurrentFetch, isRefundUnderway, type CheckPurchase } from '@tickover/contracts/checks';

/** `none`: never bought, or fulfilled. `delayed`: an attempt has failed and another is due. */
export type CheckProgress = 'none' | 'fetching' | 'delayed' | 'retryable' | 'refunding' | 'refunded';

/** Describes the check's current fetch. An older result can exist whatever this returns. */
export function getCheckProgress(purchases: CheckPurchase[], code: CheckCode): CheckProgress {
  const currentFetch = findCurrentFetch(purchases, code);
  if (!currentFetch) return 'none';

  const { state, failureCount, purchase } = currentFetch;
  if (purchase.state === 'refunded') return 'refunded';
  if (state === 'fetching') return failureCount > 0 ? 'delayed' : 'fetching';
  if (state === 'failed') return isRefundUnderway(purchase) ? 'refunding' : 'retryable';
  return 'none';
}

export function isBeingFetched(progress: CheckProgress): boolean {
  return progress === 'fetching' || progress === 'delayed';
}

export function canBuyCheck(progress: CheckProgress): boolean {
  return progress === 'none' || progress === 'refunded';
}
