import type { Page } from '@tickover/contracts/common';
import type { ListedMake, ListingCriteria, ListingSearch, ListingSummary } from '@tickover/contracts/market';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { buildJsonObject } from '../../database/jsonObject';
import { prerenderSql } from '../../database/prerenderSql';
import { toPage, toSinglePage } from '../../http/paging';
import { toListingSummary } from './mappers';
import { summaryColumns, type SummaryRow } from './queries';
import { buildSearchCondition, findOrigin } from './searchConditions';
import { buildSearchOrder } from './searchOrder';
import { isLive, listings } from './tables';

const PAGE_SIZE = 20;

const nameCollator = new Intl.Collator('en-GB', { numeric: true });
const summaryJson = prerenderSql(buildJsonObject<SummaryRow>(summaryColumns));

/** PostgreSQL 15 reads the position index in order only when distance is the one sort key. */
function limitToNearest(condition: SQL | undefined, distance: SQLWrapper): SQL {
  return sql`${listings.id} in (
    select ${listings.id} from ${listings} where ${condition}
    order by ${distance} fetch first ${PAGE_SIZE + 1} rows with ties)`;
}

export async function searchListings(
  { database }: ServerContext,
  search: ListingSearch,
): Promise<Page<ListingSummary>> {
  const { sortKey, orderBy, cursorCondition } = buildSearchOrder(search);
  const condition = and(buildSearchCondition(search), cursorCondition);
  const rows = await database
    .select({ summary: summaryJson, sortKey })
    .from(listings)
    .where(search.sort === 'nearest' ? limitToNearest(condition, sortKey) : condition)
    .orderBy(...orderBy)
    .limit(PAGE_SIZE + 1);

  const origin = findOrigin(search);
  return toPage(rows, {
    pageSize: PAGE_SIZE,
    toItem: (row) => toListingSummary(row.summary, origin),
    getSortValues: (row) => [row.sortKey, row.summary.id],
  });
}

export async function countListings(
  { database }: ServerContext,
  criteria: ListingCriteria,
): Promise<{ count: number }> {
  return { count: await database.$count(listings, buildSearchCondition(criteria)) };
}

/** Makes and their models, in alphabetical order. */
export async function listMakes({ database }: ServerContext): Promise<Page<ListedMake>> {
  const rows = await database
    .selectDistinct({ make: listings.make, model: listings.model })
    .from(listings)
    .where(isLive);
  rows.sort(
    (first, second) =>
      nameCollator.compare(first.make, second.make) || nameCollator.compare(first.model, second.model),
  );

  const makeByName = new Map<string, ListedMake>();
  for (const row of rows) {
    const make = makeByName.get(row.make) ?? { name: row.make, models: [] };
    if (row.model !== '') make.models.push(row.model);
    makeByName.set(row.make, make);
  }
  return toSinglePage([...makeByName.values()]);
}
