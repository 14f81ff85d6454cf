import { getListingTitle, type ReportRequest } from '@tickover/contracts/market';
import { desc, eq, isNull } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getOtherSellersListing } from './queries';
import { listingReports, listings, type ListingRow } from './tables';

const REPORTS_PER_USER_LIMIT: RateLimit = { name: 'listingReports', maxRequests: 20, windowMinutes: 60 };

/** A user has one report per listing; a later one replaces it. */
export async function reportListing(
  context: ServerContext,
  userId: string,
  listingId: string,
  request: ReportRequest,
): Promise<void> {
  await getOtherSellersListing(context.database, userId, listingId);
  await enforceRateLimit(context, REPORTS_PER_USER_LIMIT, userId);

  const report = { ...request, createdAt: context.clock.now() };
  await context.database
    .insert(listingReports)
    .values({ ...report, userId, listingId })
    .onConflictDoUpdate({ target: [listingReports.userId, listingReports.listingId], set: report });
}

/** The reports of listings that have not been taken down, newest first. */
export async function listOpenReports({ database }: ServerContext) {
  const rows = await database
    .select({ report: listingReports, listing: listings })
    .from(listingReports)
    .innerJoin(listings, eq(listings.id, listingReports.listingId))
    .where(isNull(listings.takenDownAt))
    .orderBy(desc(listingReports.createdAt));

  return rows.map(({ report, listing }) => ({
    listingId: listing.id,
    reportedAt: report.createdAt.toISOString(),
    reason: report.reason,
    details: report.details,
    title: getListingTitle(listing),
    state: listing.state,
    dealerId: listing.dealerId,
    priceGbpPence: listing.priceGbpPence,
    description: listing.description,
  }));
}

/** Withdraws the listing permanently: neither its seller nor a stock import can make it live again. */
export async function takeDownListing(
  { database, clock }: ServerContext,
  listingId: string,
): Promise<ListingRow> {
  const [listing] = await database
    .update(listings)
    .set({ state: 'withdrawn', takenDownAt: clock.now() })
    .where(eq(listings.id, listingId))
    .returning();
  if (!listing) throw new Error(`Listing not found: id=${listingId}`);
  return listing;
}
