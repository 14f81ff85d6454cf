import { instantSchema } from '@tickover/contracts/common';
import type { ListingSearch } from '@tickover/contracts/market';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { buildDistanceOrder } from '../../database/position';
import { decodeCursor } from '../../http/paging';
import { requireOrigin } from './searchConditions';
import { listings } from './tables';

/** From the year 2000 on, because PostgreSQL rejects some years that ISO 8601 allows. */
const instantKeySchema = instantSchema.startsWith('2');
const integerKeySchema = z.coerce.number().pipe(z.int32());

const COLUMN_ORDERS = {
  latest: { key: listings.listedAt, isDescending: true, keySchema: instantKeySchema },
  priceLow: { key: listings.priceGbpPence, isDescending: false, keySchema: integerKeySchema },
  priceHigh: { key: listings.priceGbpPence, isDescending: true, keySchema: integerKeySchema },
  mileageLow: { key: listings.mileage, isDescending: false, keySchema: integerKeySchema },
  yearHigh: { key: listings.year, isDescending: true, keySchema: integerKeySchema },
};

function getOrder(search: ListingSearch) {
  if (search.sort !== 'nearest') return COLUMN_ORDERS[search.sort];
  return {
    key: buildDistanceOrder(listings.position, requireOrigin(search)),
    isDescending: false,
    keySchema: z.coerce.number(),
  };
}

/** Keyset paging on the sort key and the ID, which an index serves at the same cost for every page. */
export function buildSearchOrder(search: ListingSearch) {
  const { key, isDescending, keySchema } = getOrder(search);
  const applyDirection = isDescending ? desc : asc;

  let cursorCondition: SQL | undefined;
  if (search.cursor) {
    const [lastKey, lastId] = decodeCursor(search.cursor, z.tuple([keySchema, z.uuid()]));
    cursorCondition = sql`(${key}, ${listings.id}) ${sql.raw(isDescending ? '<' : '>')} (${lastKey}, ${lastId})`;
  }
  return { sortKey: key, orderBy: [applyDirection(key), applyDirection(listings.id)], cursorCondition };
}
