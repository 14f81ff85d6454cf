import { isoDateSchema, type Page } from '@tickover/contracts/common';
import {
  parseSearchTerms,
  RECORD_PAGE_SIZE,
  type RecordQuery,
  type SearchTerm,
  type VehicleRecord,
} from '@tickover/contracts/records';
import { and, arrayOverlaps, eq, exists, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { buildJsonObject } from '../../database/jsonObject';
import { definePreparedQuery } from '../../database/preparedQuery';
import { decodeCursor, toPage } from '../../http/paging';
import { getOwnedVehicle, isRequestedVehicle } from '../vehicles/queries';
import { vehicles } from '../vehicles/tables';
import { toVehicleRecord } from './mappers';
import { NEWEST_FIRST } from './queries';
import { records, type RecordRow } from './tables';

type PagePosition = Pick<RecordRow, 'date' | 'sequenceNumber'>;

const FIRST_PAGE_POSITION: PagePosition = { date: 'infinity', sequenceNumber: 0 };
const cursorSchema = z
  .tuple([isoDateSchema, z.coerce.number().int()])
  .transform(([date, sequenceNumber]): PagePosition => ({ date, sequenceNumber }));

function buildSearchCondition({ text, categories, workItems }: SearchTerm): SQL | undefined {
  return or(
    sql`strpos(lower(${records.garage} || ' ' || ${records.notes}), ${text}) > 0`,
    inArray(records.category, categories),
    workItems.length > 0 ? arrayOverlaps(records.workItems, workItems) : undefined,
  );
}

/** Selects one row more than a page holds, to tell whether another page follows. */
function selectPage(database: Queryable, filter?: SQL) {
  const ownedVehicle = database.select({ id: vehicles.id }).from(vehicles).where(isRequestedVehicle);
  const isAfterCursor = sql`(${records.date}, ${records.sequenceNumber})
    < (${sql.placeholder('date')}, ${sql.placeholder('sequenceNumber')})`;

  return database
    .select({ record: buildJsonObject<RecordRow>(getTableColumns(records)) })
    .from(records)
    .where(
      and(eq(records.vehicleId, sql.placeholder('vehicleId')), exists(ownedVehicle), isAfterCursor, filter),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(RECORD_PAGE_SIZE + 1);
}

const getUnfilteredPageQuery = definePreparedQuery((database) =>
  selectPage(database).prepare('list_records'),
);

export async function listRecords(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
  { category, search = '', cursor }: RecordQuery,
): Promise<Page<VehicleRecord>> {
  const position = cursor === undefined ? FIRST_PAGE_POSITION : decodeCursor(cursor, cursorSchema);
  const filter = and(
    category && eq(records.category, category),
    ...parseSearchTerms(search).map(buildSearchCondition),
  );
  const query = filter ? selectPage(database, filter) : getUnfilteredPageQuery(database);
  const rows = await query.execute({ userId, vehicleId, ...position });
  // The query also finds no rows for another user's vehicle, which must give 404.
  if (rows.length === 0) await getOwnedVehicle(database, userId, vehicleId);

  return toPage(rows, {
    pageSize: RECORD_PAGE_SIZE,
    toItem: ({ record }) => toVehicleRecord(record),
    getSortValues: ({ record }) => [record.date, record.sequenceNumber],
  });
}
