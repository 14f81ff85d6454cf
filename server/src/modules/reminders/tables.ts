import { REMINDER_KINDS, REMINDER_STATES } from '@tickover/contracts/reminders';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { vehicles } from '../vehicles/tables';

/** The `leadDays` of the single notice that follows a missed date. */
export const OVERDUE_LEAD_DAYS = -1;

export const reminders = pgTable(
  'reminders',
  {
    id: uuid().primaryKey().defaultRandom(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    kind: text({ enum: REMINDER_KINDS }).notNull(),
    dueDate: date().notNull(),
    leadDays: integer().notNull(),
    sendAt: createInstantColumn().notNull(),
    state: text({ enum: REMINDER_STATES }).notNull().default('scheduled'),
    /** Equal to `sendAt` until a delivery fails. */
    nextAttemptAt: createInstantColumn().notNull(),
    failedAttemptCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('reminders_identity_index').on(table.vehicleId, table.kind, table.dueDate, table.leadDays),
    index('reminders_next_attempt_at_index')
      .on(table.nextAttemptAt)
      .where(sql`state = 'scheduled'`),
  ],
);

export type ReminderRow = typeof reminders.$inferSelect;
export type PlannedReminder = Pick<ReminderRow, 'kind' | 'dueDate' | 'leadDays' | 'sendAt'>;
