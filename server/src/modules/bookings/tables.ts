import { BOOKING_PARTIES, BOOKING_STATES } from '@tickover/contracts/bookings';
import { SERVICE_TYPES } from '@tickover/contracts/providers';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { providers } from '../providers/tables';
import { vehicles } from '../vehicles/tables';

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    serviceType: text({ enum: SERVICE_TYPES }).notNull(),
    slot: createInstantColumn().notNull(),
    date: date()
      .notNull()
      .generatedAlwaysAs(sql`(slot at time zone 'Europe/London')::date`),
    state: text({ enum: BOOKING_STATES }).notNull().default('requested'),
    cancelledBy: text({ enum: BOOKING_PARTIES }),
    priceGbpPence: integer(),
    contactName: text().notNull(),
    contactPhone: text(),
    notes: text().notNull(),
    /** The address that received the request, so that a cancellation reaches it after the directory changes. */
    garageEmail: text().notNull(),
    /** Of the token in the garage's link. */
    tokenHash: text().notNull(),
    responseDueAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('bookings_vehicle_id_index').on(table.vehicleId),
    uniqueIndex('bookings_token_hash_index').on(table.tokenHash),
    uniqueIndex('bookings_reserved_slot_index')
      .on(table.providerId, table.slot)
      .where(sql`state <> 'cancelled'`),
  ],
);

export type NewBookingRow = typeof bookings.$inferInsert;
