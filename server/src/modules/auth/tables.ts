import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { users } from '../account/tables';

/** One row per address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export type SignInCodeRow = typeof signInCodes.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
