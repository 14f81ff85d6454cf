import type { Page } from '@tickover/contracts/common';
import { MAX_SAVED_LISTINGS, type ListingSummary } from '@tickover/contracts/market';
import { and, desc, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { toSinglePage } from '../../http/paging';
import { lockUser } from '../account/queries';
import { toListingSummary } from './mappers';
import { getVisibleListing, summaryColumns, type SummaryRow } from './queries';
import { isLive, listings, savedListings } from './tables';

function listSavedRows(database: Queryable, userId: string): Promise<SummaryRow[]> {
  return database
    .select(summaryColumns)
    .from(savedListings)
    .innerJoin(listings, eq(listings.id, savedListings.listingId))
    .where(and(eq(savedListings.userId, userId), isLive))
    .orderBy(desc(savedListings.createdAt));
}

/** Live listings only, last saved first. `MAX_SAVED_LISTINGS` bounds the list, so it is a single page. */
export async function listSavedListings(
  { database }: ServerContext,
  userId: string,
): Promise<Page<ListingSummary>> {
  const rows = await listSavedRows(database, userId);
  return toSinglePage(rows.map((row) => toListingSummary(row)));
}

export async function addSavedListing(
  { database, clock }: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await getVisibleListing(transaction, userId, listingId);
    await transaction
      .insert(savedListings)
      .values({ userId, listingId, createdAt: clock.now() })
      .onConflictDoNothing();

    if ((await listSavedRows(transaction, userId)).length > MAX_SAVED_LISTINGS) {
      throw new ApiError(
        409,
        'saved_listing_limit_reached',
        `Too many saved listings: limit=${MAX_SAVED_LISTINGS}`,
      );
    }
  });
}

export async function removeSavedListing(
  { database }: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await database
    .delete(savedListings)
    .where(and(eq(savedListings.userId, userId), eq(savedListings.listingId, listingId)));
}
