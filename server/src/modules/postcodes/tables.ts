import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

/** Exact positions from the ONS Postcode Directory. Empty until the operator supplies that file. */
export const postcodes = pgTable('postcodes', {
  postcode: text().primaryKey(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

export type PostcodeRow = typeof postcodes.$inferSelect;
