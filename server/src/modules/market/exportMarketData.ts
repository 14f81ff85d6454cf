import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { listSaleListings } from './saleListings';
import { listingEnquiries, listingReports, savedListings } from './tables';

export async function exportMarketData(context: ServerContext, userId: string) {
  const { database } = context;
  return {
    saleListings: (await listSaleListings(context, userId)).items,
    savedListings: await database.select().from(savedListings).where(eq(savedListings.userId, userId)),
    listingEnquiries: await database
      .select()
      .from(listingEnquiries)
      .where(eq(listingEnquiries.userId, userId)),
    listingReports: await database.select().from(listingReports).where(eq(listingReports.userId, userId)),
  };
}
