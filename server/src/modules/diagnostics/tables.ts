import type { FreezeFrame, ObdReading, ObdStatistics } from '@tickover/contracts/diagnostics';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { vehicles } from '../vehicles/tables';

export const obdSessions = pgTable(
  'obd_sessions',
  {
    id: uuid().notNull(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    startedAt: createInstantColumn().notNull(),
    endedAt: createInstantColumn().notNull(),
    hasReadFaultCodes: boolean().notNull(),
    faultCodes: text().array().notNull(),
    clearedFaultCodes: text().array().notNull(),
    freezeFrame: jsonb().$type<FreezeFrame>(),
    /** Derived from `readings`, so that a list never loads them. */
    statistics: jsonb().$type<ObdStatistics>().notNull(),
    readings: jsonb().$type<ObdReading[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.id] }),
    index('obd_sessions_started_at_index').on(table.vehicleId, table.startedAt, table.id),
  ],
);

export type ObdSessionRow = typeof obdSessions.$inferSelect;
export type NewObdSessionRow = typeof obdSessions.$inferInsert;
export type ObdSessionSummaryRow = Omit<ObdSessionRow, 'readings'>;
