import type { IsoDate } from '@tickover/contracts/common';
import type { RecordCategory, RecordOverview, WorkItem } from '@tickover/contracts/records';
import { and, desc, eq, getTableColumns, inArray, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { vehicles } from '../vehicles/tables';
import { deletedImportRows, records, type RecordRow } from './tables';

export const NEWEST_FIRST = [desc(records.date), desc(records.sequenceNumber)];

export function hasWorkItem(workItem: WorkItem | SQLWrapper): SQL {
  // The first condition lets PostgreSQL use the partial index.
  return sql`(${records.workItems} <> '{}' and ${workItem} = any(${records.workItems}))`;
}

/** Throws 404 when the vehicle has no such record. */
export async function getRecord(
  database: Queryable,
  vehicleId: string,
  recordId: string,
): Promise<RecordRow> {
  const [record] = await database
    .select()
    .from(records)
    .where(and(eq(records.id, recordId), eq(records.vehicleId, vehicleId)));
  if (!record) throw new ApiError(404, 'not_found', `Record not found: id=${recordId}`);
  return record;
}

/** Every record of the vehicle, or those in `categories`, newest first. */
export function listAllRecords(
  database: Queryable,
  vehicleId: string,
  categories?: readonly RecordCategory[],
): Promise<RecordRow[]> {
  return database
    .select()
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), categories && inArray(records.category, categories)))
    .orderBy(...NEWEST_FIRST);
}

/** Includes the records of removed vehicles. */
export function listUserRecords(database: Queryable, userId: string): Promise<RecordRow[]> {
  return database
    .select(getTableColumns(records))
    .from(records)
    .innerJoin(vehicles, eq(vehicles.id, records.vehicleId))
    .where(eq(vehicles.userId, userId))
    .orderBy(records.vehicleId, ...NEWEST_FIRST);
}

/** The newest record that meets every given condition. */
export async function findNewestRecord(
  database: Queryable,
  vehicleId: string,
  { category, workItem, maxDate }: { category?: RecordCategory; workItem?: WorkItem; maxDate?: IsoDate },
): Promise<RecordRow | undefined> {
  const [record] = await database
    .select()
    .from(records)
    .where(
      and(
        eq(records.vehicleId, vehicleId),
        category && eq(records.category, category),
        workItem && hasWorkItem(workItem),
        maxDate === undefined ? undefined : lte(records.date, maxDate),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return record;
}

/** The advisories that a record marks as fixed, each with that record's ID and date, newest first. */
export async function listFixedAdvisories(
  database: Queryable,
  vehicleId: string,
): Promise<RecordOverview['fixedAdvisories']> {
  const rows = await database
    .select({ recordId: records.id, date: records.date, advisories: records.fixedAdvisories })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), sql`${records.fixedAdvisories} <> '[]'`))
    .orderBy(...NEWEST_FIRST);
  return rows.flatMap(({ advisories, ...record }) =>
    advisories.map((advisory) => ({ ...advisory, ...record })),
  );
}

export async function listDeletedFingerprints(database: Queryable, vehicleId: string): Promise<string[]> {
  const rows = await database
    .select()
    .from(deletedImportRows)
    .where(eq(deletedImportRows.vehicleId, vehicleId));
  return rows.map(({ fingerprint }) => fingerprint);
}
