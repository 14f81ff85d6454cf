import { randomUUID } from 'node:crypto';

import { MAX_LISTING_PHOTOS, type SaleListingRequest } from '@tickover/contracts/market';
import type { ServerContext } from '@tickover/server/context';
import { storeFile } from '@tickover/server/modules/files/storeFile';
import { appendListingPhoto } from '@tickover/server/modules/market/photos';
import { saveSaleListing, setSaleListingState } from '@tickover/server/modules/market/saleListings';
import { addSavedListing } from '@tickover/server/modules/market/savedListings';

import type { SampleUsers } from './account';
import { createSampleDealerStock } from './listings/dealerStock';
import { renderScene, type SceneName } from './listings/scenes';
import { getSampleVehicle } from './vehicles';

async function createPrivateListing(
  context: ServerContext,
  userId: string,
  registration: string,
  coverScene: SceneName,
  content: Omit<SaleListingRequest, 'mileage' | 'photos'>,
): Promise<string> {
  const vehicle = await getSampleVehicle(context, userId, registration);
  const listing = await saveSaleListing(context, userId, vehicle.id, {
    ...content,
    mileage: vehicle.mileage ?? 0,
    photos: [],
  });

  for (const sceneName of [coverScene, 'closeUp'] as const) {
    await storeFile(context, {
      id: randomUUID(),
      userId,
      name: sceneName,
      source: await renderScene(sceneName, vehicle),
      parentType: 'listing',
      parentId: listing.id,
      maxCount: MAX_LISTING_PHOTOS,
      attachToParent: appendListingPhoto,
    });
  }
  await setSaleListingState(context, userId, vehicle.id, 'live');
  return listing.id;
}

export async function createSampleListings(
  context: ServerContext,
  { owner, fleet, buyer }: SampleUsers,
): Promise<void> {
  const outlanderId = await createPrivateListing(context, fleet.id, 'PH69EVV', 'road', {
    mode: 'sale',
    priceGbpPence: 12_250_00,
    gearbox: 'automatic',
    variant: '2.4 Dynamic',
    description: 'Our family car for five years. Tow bar, heated seats and both charging cables.',
    postcodeDistrict: 'OX4',
    isPassportAttached: false,
  });
  await createSampleDealerStock(context);
  const niroId = await createPrivateListing(context, owner.id, 'EV22TKO', 'city', {
    mode: 'partExchange',
    priceGbpPence: 15_750_00,
    gearbox: 'automatic',
    variant: '64kWh 3',
    description:
      'Owned from new and mostly charged at home. Serviced every year, with two keys and both cables.',
    postcodeDistrict: 'RG1',
    isPassportAttached: true,
  });
  for (const listingId of [outlanderId, niroId]) await addSavedListing(context, buyer.id, listingId);
}
