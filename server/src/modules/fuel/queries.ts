import type { Fill } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';
import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { buildJsonObject } from '../../database/jsonObject';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { records } from '../records/tables';

const fill = buildJsonObject<Fill>({
  id: records.id,
  date: records.date,
  mileage: records.mileage,
  quantity: sql`coalesce(${records.litres}, ${records.kwh})`,
  costGbpPence: records.costGbpPence,
  isFullTank: records.isFullTank,
  hasMissedFill: records.hasMissedFill,
});

const getFillsQuery = definePreparedQuery((database) =>
  database
    .select({ fills: sql<Fill[]>`coalesce(json_agg(${fill}), '[]')` })
    .from(records)
    .where(
      and(
        eq(records.vehicleId, sql.placeholder('vehicleId')),
        eq(records.category, sql.placeholder('category')),
      ),
    )
    .prepare('list_fills'),
);

export async function listFills(
  database: Queryable,
  vehicleId: string,
  category: FuelCategory,
): Promise<Fill[]> {
  return getOnlyRow(await getFillsQuery(database).execute({ vehicleId, category })).fills;
}
