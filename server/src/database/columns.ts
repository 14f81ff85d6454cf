import { timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column, read as a Date. Named like Drizzle's own column builders. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}
