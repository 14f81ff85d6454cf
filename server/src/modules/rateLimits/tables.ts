import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    subjectHash: text().notNull(),
    limitName: text().notNull(),
    requestCount: integer().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.limitName] })],
);

export type CounterKey = Pick<typeof rateLimitCounters.$inferSelect, 'subjectHash' | 'limitName'>;
