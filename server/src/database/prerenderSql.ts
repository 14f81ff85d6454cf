import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import { CASING } from './connection';

/** Renders a constant part of a query that cannot be prepared. `fragment` must have no parameters. */
export function prerenderSql<Value>(fragment: SQL<Value>): SQL<Value> {
  const { sql: text } = new PgDialect({ casing: CASING }).sqlToQuery(fragment);
  return sql<Value>`${sql.raw(text)}`;
}
