import { is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';

/** Formats an instant column as `Date.prototype.toISOString` does. */
function toJsonField(field: SQLWrapper): SQLWrapper {
  if (!is(field, PgTimestamp)) return field;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects `fields` as one JSON value, which parses several times faster than Drizzle maps the same columns. */
export function buildJsonObject<Value>(fields: Record<keyof Value, SQLWrapper>): SQL<Value> {
  const namedFields = Object.entries<SQLWrapper>(fields).map(
    ([key, field]) => sql`${toJsonField(field)} as ${sql.identifier(key)}`,
  );
  return sql<Value>`(select to_json(fields) from (select ${sql.join(namedFields, sql`, `)}) as fields)`;
}
