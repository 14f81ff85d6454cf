import { instantSchema } from '@tickover/contracts/common';
import type { ListingSearch } from '@tickover/contracts/market';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { buildDistanceOrder } from '../../database/position';
import { ApiError } from '../../http/apiError';
import { requireOrigin } from './searchConditions';
import { listings } from './tables';

/** From the year 2000 on, because PostgreSQL rejects some years that ISO 8601 allows. */
const instantKeySchema = instantSchema.startsWith('2');

const COLUMN_ORDERS = {
  latest: { key: listings.listedAt, isDescending: true, keySchema: instantKeySchema },
  priceLow: { key: listings.priceGbpPence, isDescending: false, keySchema: z.int32() },
  priceHigh: { key: listings.priceGbpPence, isDescending: true, keySchema: z.int32() },
  mileageLow: { key: listings.mileage, isDescending: false, keySchema: z.int32() },
  yearHigh: { key: listings.year, isDescending: true, keySchema: z.int32() },
};

function getOrder(search: ListingSearch) {
  if (search.sort !== 'nearest') return COLUMN_ORDERS[search.sort];
  return {
    key: buildDistanceOrder(listings.position, requireOrigin(search)),
    isDescending: false,
    keySchema: z.number(),
  };
}

export function encodeCursor(sortKey: unknown, listingId: string): string {
  return Buffer.from(JSON.stringify([sortKey, listingId])).toString('base64url');
}

function decodeCursor(cursor: string, keySchema: z.ZodType) {
  try {
    return z.tuple([keySchema, z.uuid()]).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'validation_failed', 'querystring/cursor is not a nextCursor value of this sort');
  }
}

/** Keyset paging on the sort key and the ID, which an index serves at the same cost for every page. */
export function buildSearchOrder(search: ListingSearch) {
  const { key, isDescending, keySchema } = getOrder(search);
  const applyDirection = isDescending ? desc : asc;

  let cursorCondition: SQL | undefined;
  if (search.cursor) {
    const [lastKey, lastId] = decodeCursor(search.cursor, keySchema);
    cursorCondition = sql`(${key}, ${listings.id}) ${sql.raw(isDescending ? '<' : '>')} (${lastKey}, ${lastId})`;
  }
  return { sortKey: key, orderBy: [applyDirection(key), applyDirection(listings.id)], cursorCondition };
}
