import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';

/** The client-generated IDs that a user has deleted, so that a late or repeated upload cannot recreate them. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entityId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entityId] })],
);
