import type { Coordinates } from '@tickover/contracts/postcodes';
import type { FuelGrade, ProviderKind, ProviderSearch } from '@tickover/contracts/providers';
import { and, eq, getTableColumns, sql, type Column } from 'drizzle-orm';

import type { Database, Queryable } from '../../database/connection';
import { buildDistanceOrder, buildRadiusCondition } from '../../database/position';
import { definePreparedQuery } from '../../database/preparedQuery';
import { ApiError } from '../../http/apiError';
import { buildListedCondition, providers, type ProviderRow } from './tables';

const { dataset, externalId, position, ...providerColumns } = getTableColumns(providers);
const origin = { lat: sql.placeholder('lat'), lng: sql.placeholder('lng') };

function defineNearestQuery(kind: ProviderKind, filteredColumn: Column) {
  // Each of these holds for every row when its placeholder is null.
  const matchesPath = sql`coalesce(${filteredColumn} @? ${sql.placeholder('filterPath')}::jsonpath, true)`;
  const matchesBookable = sql`coalesce((${providers.bookingEmail} is not null) = ${sql.placeholder('isBookable')}, true)`;

  return definePreparedQuery((database) =>
    database
      .select(providerColumns)
      .from(providers)
      .where(and(buildListedCondition(kind), matchesPath, matchesBookable))
      .orderBy(buildDistanceOrder(position, origin))
      .limit(sql.placeholder('limit'))
      .prepare(`list_nearest_${kind}_providers`),
  );
}

const NEAREST_QUERIES = {
  garage: defineNearestQuery('garage', providers.services),
  fuel: defineNearestQuery('fuel', providers.fuelPrices),
  charging: defineNearestQuery('charging', providers.connectors),
  recovery: defineNearestQuery('recovery', providers.services),
};

/** One array element must meet every condition. The values are validated enums and integers. */
function buildFilterPath({
  serviceType,
  fuelGrade,
  connectorType,
  minPowerKw,
}: ProviderSearch): string | null {
  const conditions = [
    serviceType && `@.type == "${serviceType}"`,
    fuelGrade && `@.grade == "${fuelGrade}"`,
    connectorType && `@.type == "${connectorType}"`,
    minPowerKw && `@.powerKw >= ${minPowerKw}`,
  ].filter(Boolean);
  return conditions.length === 0 ? null : `$[*] ? (${conditions.join(' && ')})`;
}

export function listNearestProviders(
  database: Database,
  search: ProviderSearch,
  limit: number,
): Promise<ProviderRow[]> {
  const { lat, lng, isBookable = null } = search;
  const query = NEAREST_QUERIES[search.kind](database);
  return query.execute({ lat, lng, isBookable, filterPath: buildFilterPath(search), limit });
}

const getCheapestForecourtsQuery = definePreparedQuery((database) =>
  database
    .select(providerColumns)
    .from(providers)
    .innerJoin(
      sql`jsonb_to_recordset(${providers.fuelPrices}) as price(grade text, "pencePerLitre" numeric, "updatedAt" timestamptz)`,
      sql`price.grade = ${sql.placeholder('fuelGrade')}`,
    )
    .where(
      and(
        buildListedCondition('fuel'),
        buildRadiusCondition(position, origin, sql.placeholder('radiusMiles')),
      ),
    )
    .orderBy(
      sql`price."updatedAt" < ${sql.placeholder('staleCutoff')}`,
      sql`price."pencePerLitre"`,
      buildDistanceOrder(position, origin),
    )
    .limit(sql.placeholder('limit'))
    .prepare('list_cheapest_forecourts'),
);

/** Prices reported before `staleCutoff` sort after every current price. */
export function listCheapestForecourts(
  database: Database,
  search: Coordinates & { fuelGrade: FuelGrade; radiusMiles: number; staleCutoff: Date; limit: number },
): Promise<ProviderRow[]> {
  return getCheapestForecourtsQuery(database).execute({ ...search });
}

/** Throws 404 when the provider does not exist or is no longer listed. */
export async function getListedProvider(database: Queryable, providerId: string): Promise<ProviderRow> {
  const [provider] = await database
    .select(providerColumns)
    .from(providers)
    .where(and(eq(providers.id, providerId), eq(providers.isListed, true)));
  if (!provider) throw new ApiError(404, 'not_found', `Provider not found: id=${providerId}`);
  return provider;
}
