import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { payments, type PaymentKey, type PaymentRow } from './tables';

function hasPaymentKey({ store, paymentId }: PaymentKey) {
  return and(eq(payments.store, store), eq(payments.paymentId, paymentId));
}

/** Returns false when the payment was already recorded. */
export async function insertPayment(transaction: Transaction, payment: PaymentKey): Promise<boolean> {
  const { rowCount } = await transaction.insert(payments).values(payment).onConflictDoNothing();
  return rowCount === 1;
}

export async function updatePayment(
  transaction: Transaction,
  payment: PaymentKey,
  changes: Partial<PaymentRow>,
): Promise<void> {
  await transaction.update(payments).set(changes).where(hasPaymentKey(payment));
}

export async function isRefundReversedAfter(
  transaction: Transaction,
  payment: PaymentKey,
  instant: Date,
): Promise<boolean> {
  const isReversed = and(hasPaymentKey(payment), gt(payments.refundReversedAt, instant));
  return (await transaction.$count(payments, isReversed)) > 0;
}

/** Moves `refundDueAt` to `leaseExpiresAt`, so a refund that fails or crashes becomes due again then. */
export async function claimDueRefund(
  database: Queryable,
  now: Date,
  leaseExpiresAt: Date,
): Promise<PaymentKey | undefined> {
  const duePayment = database
    .$with('due_payment')
    .as(
      database
        .select({ paymentId: payments.paymentId })
        .from(payments)
        .where(lte(payments.refundDueAt, now))
        .orderBy(payments.refundDueAt)
        .limit(1)
        .for('no key update', { skipLocked: true }),
    );
  const [payment] = await database
    .with(duePayment)
    .update(payments)
    .set({ refundDueAt: leaseExpiresAt })
    .where(
      and(eq(payments.store, 'googlePlay'), inArray(payments.paymentId, database.select().from(duePayment))),
    )
    .returning({ store: payments.store, paymentId: payments.paymentId });
  return payment;
}
