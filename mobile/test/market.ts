import type { ListingDetail, SaleListing } from '@tickover/contracts/market';

import { buildMotTest, buildPage, NOW, VEHICLE_ID } from './builders';
import type { FakeApi } from './FakeApi';

/** A dealer's listing. It also serves as a summary. */
export function buildListing(overrides: Partial<ListingDetail> = {}): ListingDetail {
  return {
    id: 'golf',
    mode: 'sale',
    priceGbpPence: 1_549_500,
    make: 'Volkswagen',
    model: 'Golf',
    variant: '1.5 TSI Life',
    year: 2021,
    mileage: 52_000,
    fuelType: 'petrol',
    gearbox: 'manual',
    bodyStyle: 'hatchback',
    colour: 'Blue',
    photos: ['photo-1', 'photo-2'],
    dealerName: 'Kennet Motors',
    postcodeDistrict: 'RG2',
    town: 'Reading',
    distanceMiles: null,
    description: 'One owner.',
    engineCapacityCc: 1498,
    listedAt: NOW,
    motDue: '2027-09-27',
    motTests: [buildMotTest()],
    dealer: { name: 'Kennet Motors', address: '14 Wharf Road', phone: '0118 496 0142' },
    passportUrl: null,
    ownVehicleId: null,
    ...overrides,
  };
}

/** The live listing of `buildVehicle()`. */
export function buildSaleListing(overrides: Partial<SaleListing> = {}): SaleListing {
  return {
    ...buildListing({
      id: 'fiesta',
      make: 'Ford',
      model: 'Fiesta',
      year: 2018,
      dealerName: null,
      dealer: null,
    }),
    vehicleId: VEHICLE_ID,
    state: 'live',
    isPassportAttached: false,
    isTakenDown: false,
    enquiryCount: 0,
    saveCount: 0,
    ...overrides,
  };
}

export function respondWithListings(api: FakeApi, listings: ListingDetail[]): void {
  api.respond('GET /v1/listings', buildPage(listings));
  api.respond('GET /v1/listings/count', { count: listings.length });
  api.respond('GET /v1/listings/makes', buildPage([{ name: 'Volkswagen', models: ['Golf'] }]));
  api.respond('GET /v1/saved-listings', buildPage([]));
  api.respond('GET /v1/sale-listings', buildPage([]));
  for (const listing of listings) api.respond(`GET /v1/listings/${listing.id}`, listing);
}
