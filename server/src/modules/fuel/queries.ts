import type { Fill } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';
import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { records } from '../records/tables';

export function listFills(database: Queryable, vehicleId: string, category: FuelCategory): Promise<Fill[]> {
  return database
    .select({
      id: records.id,
      date: records.date,
      mileage: records.mileage,
      quantity: sql<number | null>`coalesce(${records.litres}, ${records.kwh})`,
      costGbpPence: records.costGbpPence,
      isFullTank: records.isFullTank,
      hasMissedFill: records.hasMissedFill,
    })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), eq(records.category, category)));
}
