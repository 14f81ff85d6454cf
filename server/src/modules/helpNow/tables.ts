import {
  INCIDENT_KINDS,
  PHOTO_SUBJECTS,
  type IncidentVehicle,
  type Witness,
} from '@tickover/contracts/helpNow';
import { isNotNull } from 'drizzle-orm';
import { boolean, doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { users } from '../account/tables';
import { files } from '../files/tables';
import { vehicles } from '../vehicles/tables';

/** Uses `json` because `jsonb` refuses an unpaired surrogate, which a text field's length limit can produce. */
export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    vehicle: json().$type<IncidentVehicle>(),
    kind: text({ enum: INCIDENT_KINDS }).notNull(),
    startedAt: createInstantColumn().notNull(),
    occurredAt: createInstantColumn().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyMetres: doublePrecision(),
    postcode: text(),
    locationNote: text().notNull().default(''),
    isTimeConfirmed: boolean().notNull().default(false),
    isLocationConfirmed: boolean().notNull().default(false),
    hasInjuries: boolean(),
    injuryDetails: text().notNull().default(''),
    driverName: text().notNull().default(''),
    driverPhone: text().notNull().default(''),
    insurerName: text().notNull().default(''),
    policyNo: text().notNull().default(''),
    otherRegistration: text(),
    otherVehicle: json().$type<IncidentVehicle>(),
    /** Set until the register has responded for `otherRegistration`. */
    nextLookupAt: createInstantColumn(),
    otherDriverName: text().notNull().default(''),
    otherDriverPhone: text().notNull().default(''),
    otherDriverAddress: text().notNull().default(''),
    otherInsurerName: text().notNull().default(''),
    otherPolicyNo: text().notNull().default(''),
    witnesses: json().$type<Witness[]>().notNull().default([]),
    policeReference: text().notNull().default(''),
    notes: text().notNull().default(''),
    notifiedAt: createInstantColumn(),
    composerOpenedAt: createInstantColumn(),
  },
  (table) => [
    index('incidents_user_id_index').on(table.userId, table.startedAt, table.id),
    index('incidents_vehicle_id_index').on(table.vehicleId),
    index('incidents_next_lookup_at_index').on(table.nextLookupAt).where(isNotNull(table.nextLookupAt)),
  ],
);

export const incidentPhotos = pgTable('incident_photos', {
  fileId: uuid()
    .primaryKey()
    .references(() => files.id, { onDelete: 'cascade' }),
  subject: text({ enum: PHOTO_SUBJECTS }).notNull(),
});

export const breakdownCovers = pgTable('breakdown_covers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  providerName: text().notNull(),
  phone: text().notNull(),
  membershipNo: text().notNull(),
});

export type IncidentRow = typeof incidents.$inferSelect;
export type NewIncidentRow = typeof incidents.$inferInsert;
