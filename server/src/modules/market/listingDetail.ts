import type { ListingDetail } from '@tickover/contracts/market';

import type { ServerContext } from '../../context';
import { findShareUrl } from '../passports/service';
import { listMotTests } from '../vehicles/queries';
import { toListingDealer, toListingMotTest, toListingSummary } from './mappers';
import { getVisibleListing } from './queries';

const MOT_TEST_COUNT = 3;

export async function getListing(
  context: ServerContext,
  userId: string,
  listingId: string,
): Promise<ListingDetail> {
  const { listing, dealer, vehicle } = await getVisibleListing(context.database, userId, listingId);
  const motTests = vehicle ? await listMotTests(context.database, vehicle.id) : [];

  return {
    ...toListingSummary(listing),
    description: listing.description,
    engineCapacityCc: listing.engineCapacityCc,
    listedAt: listing.listedAt.toISOString(),
    motDue: vehicle ? vehicle.motDue : listing.motDue,
    motTests: motTests.slice(0, MOT_TEST_COUNT).map(toListingMotTest),
    dealer: dealer && toListingDealer(dealer),
    passportUrl: vehicle && listing.isPassportAttached ? await findShareUrl(context, vehicle.id) : null,
    ownVehicleId: vehicle?.userId === userId ? vehicle.id : null,
  };
}
