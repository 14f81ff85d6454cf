import type { AskReply } from '@tickover/contracts/ask';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { vehicles } from '../vehicles/tables';

/** A question is stored only with its reply, so a failed request leaves nothing in the thread. */
export const askMessages = pgTable(
  'ask_messages',
  {
    id: uuid().notNull(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    sequenceNumber: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAsIdentity({ name: 'ask_messages_sequence' }),
    question: text().notNull(),
    reply: jsonb().$type<AskReply>().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.id] }),
    index('ask_messages_thread_index').on(table.vehicleId, table.sequenceNumber),
  ],
);

export type AskMessageRow = typeof askMessages.$inferSelect;
export type NewAskMessageRow = typeof askMessages.$inferInsert;
