import { CHECK_CODES, PURCHASE_CODES, STORES } from '@tickover/contracts/billing';
import { FETCH_STATES, PURCHASE_STATES, type CheckData } from '@tickover/contracts/checks';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { vehicles } from '../vehicles/tables';

/**
 * Every one-time payment that a store has confirmed. It names no user and outlives a deleted account,
 * so that a receipt still counts once and a refund that is due is still made.
 */
export const payments = pgTable(
  'payments',
  {
    store: text({ enum: STORES }).notNull(),
    /** Apple's transaction ID or Google's order ID. */
    paymentId: text().notNull(),
    /** When to ask Google Play for the refund. Null when none is owed. */
    refundDueAt: createInstantColumn(),
    /** When Apple reversed a refund. Notifications repeat, so a refund signed before this is ignored. */
    refundReversedAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.paymentId] }),
    index('payments_refund_due_at_index').on(table.refundDueAt).where(isNotNull(table.refundDueAt)),
  ],
);

export const checkPurchases = pgTable(
  'check_purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    code: text({ enum: PURCHASE_CODES }).notNull(),
    state: text({ enum: PURCHASE_STATES }).notNull().default('pending'),
    store: text({ enum: STORES }),
    paymentId: text(),
    paidAt: createInstantColumn(),
  },
  (table) => [
    index('check_purchases_vehicle_id_index').on(table.vehicleId),
    uniqueIndex('check_purchases_payment_index').on(table.store, table.paymentId),
    uniqueIndex('check_purchases_pending_index')
      .on(table.vehicleId, table.code)
      .where(sql`state = 'pending'`),
  ],
);

/** One check that a payment granted. The row is also its own queue entry. */
export const checkFetches = pgTable(
  'check_fetches',
  {
    id: uuid().primaryKey().defaultRandom(),
    purchaseId: uuid()
      .notNull()
      .references(() => checkPurchases.id, { onDelete: 'cascade' }),
    code: text({ enum: CHECK_CODES }).notNull(),
    state: text({ enum: FETCH_STATES }).notNull(),
    failureCount: integer().notNull().default(0),
    nextAttemptAt: createInstantColumn().notNull(),
    /** Not `jsonb`, which refuses some valid JSON, such as a lone surrogate in the provider's text. */
    resultJson: json().$type<CheckData>(),
    fetchedAt: createInstantColumn(),
    /** What `resultJson` was fetched for. A plate transfer changes the vehicle's own. */
    registration: text(),
  },
  (table) => [
    uniqueIndex('check_fetches_purchase_code_index').on(table.purchaseId, table.code),
    index('check_fetches_next_attempt_at_index')
      .on(table.nextAttemptAt)
      .where(sql`state = 'fetching'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
export type PaymentKey = Pick<PaymentRow, 'store' | 'paymentId'>;
export type CheckPurchaseRow = typeof checkPurchases.$inferSelect;
export type CheckFetchRow = typeof checkFetches.$inferSelect;
