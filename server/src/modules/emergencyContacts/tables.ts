import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';

export const emergencyContacts = pgTable(
  'emergency_contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    phone: text().notNull(),
    relation: text().notNull(),
    insertionOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [index('emergency_contacts_user_id_index').on(table.userId)],
);
