import { timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column, read as a Date. */
export function createInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
