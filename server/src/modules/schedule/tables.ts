import { SCHEDULE_TASKS } from '@tickover/contracts/schedule';
import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { vehicles } from '../vehicles/tables';

export const scheduleItems = pgTable(
  'schedule_items',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    task: text({ enum: SCHEDULE_TASKS }).notNull(),
    intervalMonths: integer(),
    intervalMiles: integer(),
    baselineDate: date(),
    baselineMileage: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.task] }),
    check('schedule_items_interval_check', sql`interval_months is not null or interval_miles is not null`),
  ],
);

export type ScheduleItemRow = typeof scheduleItems.$inferSelect;
