import {
  PROVIDER_KINDS,
  type Connector,
  type FuelPrice,
  type GarageService,
  type OpeningHours,
  type ProviderKind,
} from '@tickover/contracts/providers';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createPositionColumn } from '../../database/position';

/** A literal rather than a parameter, so that prepared statements can use the partial indexes. */
export function buildListedCondition(kind: ProviderKind): SQL {
  return sql.raw(`is_listed and kind = '${kind}'`);
}

export const providers = pgTable(
  'providers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The dataset that supplied the row, and the row's ID within it. */
    dataset: text().notNull(),
    externalId: text().notNull(),
    /** False once the dataset omits the provider. The row stays for the bookings that refer to it. */
    isListed: boolean().notNull().default(true),
    kind: text({ enum: PROVIDER_KINDS }).notNull(),
    name: text().notNull(),
    brand: text(),
    address: text().notNull(),
    phone: text(),
    bookingEmail: text(),
    /** Set on a partner garage, which then replaces that station of DVSA's list. */
    motSiteNumber: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    position: createPositionColumn(),
    isPositionApproximate: boolean().notNull().default(false),
    openingHours: jsonb().$type<OpeningHours>(),
    services: jsonb().$type<GarageService[]>().notNull().default([]),
    fuelPrices: jsonb().$type<FuelPrice[]>().notNull().default([]),
    connectors: jsonb().$type<Connector[]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex('providers_identity_index').on(table.dataset, table.externalId),
    ...PROVIDER_KINDS.map((kind) =>
      index(`providers_${kind}_position_index`)
        .using('gist', table.position)
        .where(buildListedCondition(kind)),
    ),
  ],
);

/** The state of each dataset's files at its last import, so that the worker can detect a change. */
export const datasetImports = pgTable('dataset_imports', {
  dataset: text().primaryKey(),
  fingerprint: text().notNull(),
});

export type ProviderRow = Omit<typeof providers.$inferSelect, 'dataset' | 'externalId' | 'position'>;
export type ProviderValues = Omit<typeof providers.$inferInsert, 'id' | 'dataset' | 'isListed'>;
