import type { ServiceDeadline } from '@tickover/contracts/schedule';
import {
  BODY_STYLES,
  FUEL_TYPES,
  MOT_DUE_SOURCES,
  MOT_RESULTS,
  TAX_STATUSES,
  type MotDefect,
} from '@tickover/contracts/vehicles';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { users } from '../account/tables';

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    registration: text().notNull(),
    status: text({ enum: ['active', 'removed'] })
      .notNull()
      .default('active'),
    createdAt: createInstantColumn().notNull(),

    // Written only by a sync.
    registerMake: text().notNull(),
    registerModel: text().notNull(),
    registerColour: text().notNull(),
    registerBodyStyle: text({ enum: BODY_STYLES }),
    year: integer().notNull(),
    fuelType: text({ enum: FUEL_TYPES }).notNull(),
    isPlugIn: boolean().notNull(),
    engineCapacityCc: integer(),
    euroStandard: integer(),
    firstRegistered: date(),
    motDue: date(),
    motDueSource: text({ enum: MOT_DUE_SOURCES }),
    lastMotResult: text({ enum: MOT_RESULTS }),
    taxStatus: text({ enum: TAX_STATUSES }).notNull(),
    taxDue: date(),
    estimatedMileage: integer(),
    hasRegisterMismatch: boolean().notNull().default(false),
    lastSyncedAt: createInstantColumn().notNull(),
    nextSyncAt: createInstantColumn().notNull(),

    // Written only by the owner.
    ownerMake: text(),
    ownerModel: text(),
    ownerColour: text(),
    ownerBodyStyle: text({ enum: BODY_STYLES }),
    ownerMileage: integer(),
    mileageDate: date(),
    /** The record that `ownerMileage` was copied from, so that a correction to it is copied too. */
    mileageRecordId: uuid(),
    insuranceRenewal: date(),
    insurancePolicyNo: text(),
    insurerName: text(),
    insurerPhone: text(),
    notes: text().notNull().default(''),

    /** Derived from the schedule and the records by `applySchedule`. Empty exactly when the schedule is. */
    serviceDeadlines: jsonb().$type<ServiceDeadline[]>().notNull().default([]),

    // What the owner sees: their own value where they set one.
    make: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(owner_make, register_make)`),
    model: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(owner_model, register_model)`),
    colour: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(owner_colour, register_colour)`),
    bodyStyle: text({ enum: BODY_STYLES }).generatedAlwaysAs(
      sql`coalesce(owner_body_style, register_body_style)`,
    ),
    mileage: integer().generatedAlwaysAs(sql`coalesce(owner_mileage, estimated_mileage)`),
  },
  (table) => [
    index('vehicles_user_id_index').on(table.userId),
    uniqueIndex('vehicles_active_registration_index')
      .on(table.userId, table.registration)
      .where(sql`status = 'active'`),
    index('vehicles_next_sync_at_index')
      .on(table.nextSyncAt)
      .where(sql`status = 'active'`),
  ],
);

export const motTests = pgTable(
  'mot_tests',
  {
    id: uuid().primaryKey().defaultRandom(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    completedAt: createInstantColumn().notNull(),
    date: date().notNull(),
    result: text({ enum: MOT_RESULTS }).notNull(),
    expiryDate: date(),
    /** In miles. */
    odometer: integer(),
    odometerKilometres: integer(),
    defects: jsonb().$type<MotDefect[]>().notNull(),
  },
  (table) => [uniqueIndex('mot_tests_identity_index').on(table.vehicleId, table.completedAt, table.result)],
);

export type VehicleRow = typeof vehicles.$inferSelect;
export type NewVehicleRow = typeof vehicles.$inferInsert;
export type MotTestRow = typeof motTests.$inferSelect;
export type MotTestValues = Omit<MotTestRow, 'id' | 'vehicleId'>;
