import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../database/columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
