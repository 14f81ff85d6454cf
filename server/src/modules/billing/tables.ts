import { PAID_PLANS, STORES } from '@tickover/contracts/billing';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { users } from '../account/tables';

export const trials = pgTable('trials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  startedAt: createInstantColumn().notNull(),
});

/** One row per store transaction. Ended periods stay, so that a past instant's plan can be read. */
export const subscriptionPeriods = pgTable(
  'subscription_periods',
  {
    store: text({ enum: STORES }).notNull(),
    transactionId: text().notNull(),
    /** Shared by the periods of one subscription: Apple's original transaction ID or Google's purchase token. */
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: text({ enum: PAID_PLANS }).notNull(),
    startsAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    /** When the store stated `expiresAt`. An older statement never overwrites a newer one. */
    signedAt: createInstantColumn().notNull(),

    /** Null when the subscription will not renew. */
    renewalPlan: text({ enum: PAID_PLANS }),
    graceEndsAt: createInstantColumn(),
    /** When the store stated `renewalPlan` and `graceEndsAt`. Null while renewal is only assumed. */
    renewalSignedAt: createInstantColumn(),

    /** When to read the subscription from Google Play again. */
    nextRefreshAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index('subscription_periods_user_id_index').on(table.userId),
    index('subscription_periods_subscription_id_index').on(table.subscriptionId),
    index('subscription_periods_next_refresh_at_index')
      .on(table.nextRefreshAt)
      .where(isNotNull(table.nextRefreshAt)),
  ],
);

export type SubscriptionPeriodRow = typeof subscriptionPeriods.$inferSelect;
