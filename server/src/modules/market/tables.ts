import { GEARBOXES, LISTING_MODES, LISTING_STATES, REPORT_REASONS } from '@tickover/contracts/market';
import { BODY_STYLES, FUEL_TYPES } from '@tickover/contracts/vehicles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { createPositionColumn } from '../../database/position';
import { users } from '../account/tables';
import { vehicles } from '../vehicles/tables';

/** The predicate of the search indexes. */
export const isLive = sql`state = 'live'`;

export const dealers = pgTable('dealers', {
  /** Chosen by the operator. */
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  address: text().notNull(),
  postcode: text().notNull(),
});

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Set for a private listing; `dealerId` is set for dealer stock. */
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'cascade' }),
    dealerId: text().references(() => dealers.id, { onDelete: 'cascade' }),
    state: text({ enum: LISTING_STATES }).notNull(),
    /** When the listing first went live; for a draft, when it was created. */
    listedAt: createInstantColumn().notNull(),
    takenDownAt: createInstantColumn(),

    mode: text({ enum: LISTING_MODES }).notNull(),
    priceGbpPence: integer().notNull(),
    registration: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    variant: text().notNull(),
    colour: text().notNull(),
    year: integer().notNull(),
    mileage: integer().notNull(),
    fuelType: text({ enum: FUEL_TYPES }).notNull(),
    gearbox: text({ enum: GEARBOXES }).notNull(),
    bodyStyle: text({ enum: BODY_STYLES }),
    engineCapacityCc: integer(),
    /** Dealer stock only. A private listing shows its vehicle's current date. */
    motDue: date(),
    description: text().notNull(),
    photos: jsonb().$type<string[]>().notNull(),
    isPassportAttached: boolean().notNull().default(false),

    postcodeDistrict: text().notNull(),
    /** For a private listing, the centre of `postcodeDistrict`, so that no distance reveals an address. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    position: createPositionColumn(),
    /** Copied from the dealer by each import, so that a search reads one table. */
    dealerName: text(),
    searchText: text().notNull(),
  },
  (table) => [
    check('listings_one_seller_check', sql`(vehicle_id is null) <> (dealer_id is null)`),
    uniqueIndex('listings_vehicle_id_index').on(table.vehicleId),
    uniqueIndex('listings_dealer_stock_index').on(table.dealerId, table.registration),
    uniqueIndex('listings_private_registration_index')
      .on(table.registration)
      .where(sql`state = 'live' and dealer_id is null`),
    index('listings_listed_at_index').on(table.listedAt, table.id).where(isLive),
    index('listings_price_index').on(table.priceGbpPence, table.id).where(isLive),
    index('listings_mileage_index').on(table.mileage, table.id).where(isLive),
    index('listings_year_index').on(table.year, table.id).where(isLive),
    index('listings_make_index').on(table.make, table.listedAt, table.id).where(isLive),
    // Covers every filter but text, so that the live count reads no table rows.
    index('listings_filters_index')
      .on(
        table.make,
        table.model,
        table.priceGbpPence,
        table.year,
        table.mileage,
        table.fuelType,
        table.gearbox,
        table.bodyStyle,
        table.dealerId,
        table.lat,
        table.lng,
        table.position,
      )
      .where(isLive),
    index('listings_coordinates_index').on(table.lat, table.lng, table.position).where(isLive),
    index('listings_position_index').using('gist', table.position).where(isLive),
    index('listings_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')).where(isLive),
  ],
);

function createActivityColumns() {
  return {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull(),
  };
}

export const savedListings = pgTable('saved_listings', createActivityColumns(), (table) => [
  primaryKey({ columns: [table.userId, table.listingId] }),
  index('saved_listings_listing_id_index').on(table.listingId),
]);

export const listingEnquiries = pgTable(
  'listing_enquiries',
  {
    id: uuid().notNull().defaultRandom(),
    ...createActivityColumns(),
    name: text().notNull(),
    phone: text(),
    message: text().notNull(),
    /** The offered vehicle as the email describes it. */
    partExchangeDetails: text(),
    sentAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('listing_enquiries_listing_id_index').on(table.listingId),
  ],
);

export const listingReports = pgTable(
  'listing_reports',
  { ...createActivityColumns(), reason: text({ enum: REPORT_REASONS }).notNull(), details: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index('listing_reports_listing_id_index').on(table.listingId),
  ],
);

export type DealerRow = typeof dealers.$inferSelect;
export type ListingRow = typeof listings.$inferSelect;
export type NewListingRow = typeof listings.$inferInsert;
export type EnquiryRow = typeof listingEnquiries.$inferSelect;
