import { DEFAULT_REMINDER_LEAD_DAYS } from '@tickover/contracts/account';
import { isNull } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';

/** Every table that holds a user's data must cascade from this one, directly or through `vehicles`. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    reminderLeadDays: integer().array().notNull().default(DEFAULT_REMINDER_LEAD_DAYS),
    notificationsEnabled: boolean().notNull().default(true),
    emailRemindersEnabled: boolean().notNull().default(true),
    /** Stored unhashed because every reminder repeats it. It can only switch reminder emails off. */
    unsubscribeToken: uuid().notNull().defaultRandom(),
    createdAt: createInstantColumn().notNull(),
    /** Set from the deletion request until the purge job deletes the row. */
    deletedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('users_email_index').on(table.email).where(isNull(table.deletedAt)),
    uniqueIndex('users_unsubscribe_token_index').on(table.unsubscribeToken),
  ],
);

export type UserRow = typeof users.$inferSelect;
