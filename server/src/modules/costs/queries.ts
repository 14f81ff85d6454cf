import type { IsoDate } from '@tickover/contracts/common';
import type { CategoryCost, CostPeriod, MonthlyCost } from '@tickover/contracts/costs';
import { and, count, desc, eq, gte, isNotNull, lte, min, sql, sum } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { records } from '../records/tables';

const totalGbpPence = sum(records.costGbpPence).mapWith(Number);

function buildCostCondition(vehicleId: string, { from, to }: CostPeriod = {}) {
  return and(
    eq(records.vehicleId, vehicleId),
    isNotNull(records.costGbpPence),
    from === undefined ? undefined : gte(records.date, from),
    to === undefined ? undefined : lte(records.date, to),
  );
}

/** Highest total first. */
export function sumCostsByCategory(
  database: Queryable,
  vehicleId: string,
  period: CostPeriod,
): Promise<CategoryCost[]> {
  return database
    .select({ category: records.category, totalGbpPence, recordCount: count() })
    .from(records)
    .where(buildCostCondition(vehicleId, period))
    .groupBy(records.category)
    .orderBy(desc(totalGbpPence), records.category);
}

/** Oldest first. */
export function sumCostsByMonth(
  database: Queryable,
  vehicleId: string,
  period: CostPeriod,
): Promise<MonthlyCost[]> {
  const month = sql<IsoDate>`date_trunc('month', ${records.date}::timestamp)::date`;
  return database
    .select({ month, totalGbpPence })
    .from(records)
    .where(buildCostCondition(vehicleId, period))
    .groupBy(month)
    .orderBy(month);
}

export async function findFirstCostDate(database: Queryable, vehicleId: string): Promise<IsoDate | null> {
  const rows = await database
    .select({ date: min(records.date) })
    .from(records)
    .where(buildCostCondition(vehicleId));
  return getOnlyRow(rows).date;
}
