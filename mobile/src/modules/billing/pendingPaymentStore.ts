import type { PaidPlan, PurchaseCode } from '@tickover/contracts/billing';
import { MS_PER_DAY } from '@tickover/contracts/common';

import { createPersistedStore } from '../../store/createPersistedStore';

/** A store need not report that a pending payment was declined, so the wait has a timeout. */
const PENDING_PAYMENT_TIMEOUT_MS = 3 * MS_PER_DAY;

/** What a payment buys: a plan, or one vehicle's check or Passport. */
export type PurchaseTarget = { code: PaidPlan; vehicleId: null } | { code: PurchaseCode; vehicleId: string };

type PendingPayment = PurchaseTarget & { expiresAtMs: number };

/** The payments that the phone's store holds for approval, as with Ask to Buy or a slow card. */
export const usePendingPaymentStore = createPersistedStore<{ payments: PendingPayment[] }>({
  name: 'pendingPayments',
  version: 1,
  initialState: { payments: [] },
});

function isSameTarget(first: PurchaseTarget, second: PurchaseTarget): boolean {
  return first.code === second.code && first.vehicleId === second.vehicleId;
}

/** Any two plans conflict, because two approved payments could start two subscriptions. */
function isConflicting(first: PurchaseTarget, second: PurchaseTarget): boolean {
  const areBothPlans = first.vehicleId === null && second.vehicleId === null;
  return areBothPlans || isSameTarget(first, second);
}

export function findConflictingPayment(
  payments: PendingPayment[],
  target: PurchaseTarget,
  now: Date,
): PendingPayment | undefined {
  return payments.find((payment) => isConflicting(payment, target) && payment.expiresAtMs > now.getTime());
}

export function removePendingPayment(target: PurchaseTarget): void {
  usePendingPaymentStore.setState(({ payments }) => ({
    payments: payments.filter((payment) => !isSameTarget(payment, target)),
  }));
}

export function addPendingPayment(target: PurchaseTarget, now: Date): void {
  const payment = { ...target, expiresAtMs: now.getTime() + PENDING_PAYMENT_TIMEOUT_MS };
  usePendingPaymentStore.setState(({ payments }) => ({ payments: [...payments, payment] }));
}
