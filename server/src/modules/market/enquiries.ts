import type { EnquiryRequest } from '@tickover/contracts/market';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/job';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getOwnedVehicle } from '../vehicles/queries';
import { describePartExchange } from './emails';
import { sendEnquiryEmailJob } from './jobs';
import { getOtherSellersListing, listSaleListingRows } from './queries';
import { listingEnquiries } from './tables';

const ENQUIRIES_PER_USER_LIMIT: RateLimit = { name: 'listingEnquiries', maxRequests: 10, windowMinutes: 60 };

async function loadPartExchangeDetails(
  database: Queryable,
  userId: string,
  vehicleId: string,
): Promise<string> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  const [offer] = await listSaleListingRows(database, userId, vehicleId);
  if (offer?.listing.state !== 'live' || offer.listing.mode !== 'partExchange') {
    throw new ApiError(
      409,
      'part_exchange_unavailable',
      `No live part-exchange listing: vehicleId=${vehicleId}`,
    );
  }
  return describePartExchange(vehicle, offer.listing);
}

async function isEnquiryStored(database: Queryable, userId: string, enquiryId: string): Promise<boolean> {
  const condition = and(eq(listingEnquiries.userId, userId), eq(listingEnquiries.id, enquiryId));
  return (await database.$count(listingEnquiries, condition)) > 0;
}

/** Stores the enquiry and queues its email. Repeating a request's `id` does neither again. */
export async function createEnquiry(
  context: ServerContext,
  userId: string,
  listingId: string,
  { partExchangeVehicleId, ...enquiry }: EnquiryRequest,
): Promise<void> {
  const { database, clock } = context;
  if (enquiry.id && (await isEnquiryStored(database, userId, enquiry.id))) return;

  const listing = await getOtherSellersListing(database, userId, listingId);
  if (partExchangeVehicleId !== null && listing.dealerId === null) {
    throw new ApiError(409, 'part_exchange_unavailable', `The listing is not dealer stock: id=${listingId}`);
  }
  const partExchangeDetails =
    partExchangeVehicleId && (await loadPartExchangeDetails(database, userId, partExchangeVehicleId));
  await enforceRateLimit(context, ENQUIRIES_PER_USER_LIMIT, userId);

  await database.transaction(async (transaction) => {
    const [insertedRow] = await transaction
      .insert(listingEnquiries)
      .values({ ...enquiry, userId, listingId, partExchangeDetails, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: listingEnquiries.id });
    if (insertedRow) await enqueueJob(transaction, sendEnquiryEmailJob, { userId, id: insertedRow.id });
  });
}
