import { RECORD_CATEGORIES, WORK_ITEMS, type FixedAdvisory } from '@tickover/contracts/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { vehicles } from '../vehicles/tables';

/** Holds the fuel log too, so that the timeline, search, costs and export each read one table. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey().defaultRandom(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    /** Orders the records of one date. */
    sequenceNumber: bigint({ mode: 'number' })
      .notNull()
      .generatedByDefaultAsIdentity({ name: 'records_sequence' }),
    category: text({ enum: RECORD_CATEGORIES }).notNull(),
    date: date().notNull(),
    mileage: integer(),
    costGbpPence: integer(),
    garage: text().notNull().default(''),
    workItems: text({ enum: WORK_ITEMS }).array().notNull().default([]),
    fixedAdvisories: jsonb().$type<FixedAdvisory[]>().notNull().default([]),
    notes: text().notNull().default(''),
    litres: doublePrecision(),
    kwh: doublePrecision(),
    isFullTank: boolean().notNull().default(false),
    hasMissedFill: boolean().notNull().default(false),
    /** Identifies the imported row, so that it is not imported again after the owner edits the record. */
    importFingerprint: text(),
  },
  (table) => [
    index('records_maintenance_index')
      .on(table.vehicleId, table.date, table.sequenceNumber)
      .where(sql`category in ('service', 'repair', 'tyres')`),
    index('records_timeline_index').on(table.vehicleId, table.date, table.sequenceNumber),
    index('records_category_index').on(table.vehicleId, table.category, table.date, table.sequenceNumber),
    index('records_work_items_index')
      .on(table.vehicleId, table.date, table.sequenceNumber)
      .where(sql`work_items <> '{}'`),
    index('records_mileage_index')
      .on(table.vehicleId, table.date, table.mileage)
      .where(sql`mileage is not null`),
    check('records_litres_check', sql`litres is null or (category = 'fuel' and litres > 0)`),
    check('records_kwh_check', sql`kwh is null or (category = 'charging' and kwh > 0)`),
  ],
);

/** The `importFingerprint` of each deleted record, so that importing its file again does not restore it. */
export const deletedImportRows = pgTable(
  'deleted_import_rows',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    fingerprint: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vehicleId, table.fingerprint] })],
);

/** Every dated odometer reading: records and fills, MOT tests, and the owner's own figure. */
export const mileageReadings = pgView('mileage_readings', {
  vehicleId: uuid('vehicle_id').notNull(),
  date: date('date').notNull(),
  mileage: integer('mileage').notNull(),
}).as(sql`
  select * from (
    select vehicle_id, date, mileage from records
    union all select vehicle_id, date, odometer from mot_tests
    union all select id, mileage_date, owner_mileage from vehicles
  ) as readings where mileage is not null and date is not null
`);

export type RecordRow = typeof records.$inferSelect;
/** Only `category` and `date` are required. */
export type RecordValues = Omit<typeof records.$inferInsert, 'vehicleId' | 'sequenceNumber'>;
