import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Selects `fields` as one JSON value, which parses several times faster than Drizzle maps the same columns.
 * No column's mapping applies, so it does not suit a `timestamptz` column.
 */
export function buildJsonObject<Value>(fields: Record<keyof Value, SQLWrapper>): SQL<Value> {
  const namedFields = Object.entries<SQLWrapper>(fields).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  );
  return sql<Value>`(select to_json(fields) from (select ${sql.join(namedFields, sql`, `)}) as fields)`;
}
