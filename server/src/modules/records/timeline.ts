import { isoDateSchema, type Page } from '@tickover/contracts/common';
import {
  parseSearchTerms,
  RECORD_PAGE_SIZE,
  type RecordQuery,
  type SearchTerm,
  type VehicleRecord,
} from '@tickover/contracts/records';
import { and, arrayOverlaps, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { buildJsonObject } from '../../database/jsonObject';
import { definePreparedQuery } from '../../database/preparedQuery';
import { decodeCursor, toPage } from '../../http/paging';
import { isRequestedVehicle, requireVehicle } from '../vehicles/queries';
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
  const isAfterCursor = sql`(${records.date}, ${records.sequenceNumber})
    < (${sql.placeholder('date')}, ${sql.placeholder('sequenceNumber')})`;

  const page = database
    .select({ record: buildJsonObject<RecordRow>(getTableColumns(records)) })
    .from(records)
    .where(and(eq(records.vehicleId, sql.placeholder('vehicleId')), isAfterCursor, filter))
    .orderBy(...NEWEST_FIRST)
    .limit(RECORD_PAGE_SIZE + 1);

  // One JSON array is parsed faster than a row for each record.
  return database
    .select({ rows: sql<RecordRow[]>`to_json(array${page})` })
    .from(vehicles)
    .where(isRequestedVehicle);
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
  const { rows } = requireVehicle(await query.execute({ userId, vehicleId, ...position }), vehicleId);

  return toPage(rows, {
    pageSize: RECORD_PAGE_SIZE,
    toItem: toVehicleRecord,
    getSortValues: (record) => [record.date, record.sequenceNumber],
  });
}
