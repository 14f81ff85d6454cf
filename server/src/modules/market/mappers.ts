import type { ListingDetail, ListingSummary, SaleListing } from '@tickover/contracts/market';
import { getDistanceMiles, type Coordinates } from '@tickover/contracts/postcodes';

import { findDistrictCentre } from '../postcodes/districts';
import { toMotTest } from '../vehicles/mappers';
import type { MotTestRow } from '../vehicles/tables';
import type { SaleListingRow, SummaryRow } from './queries';
import type { DealerRow } from './tables';

export function toListingSummary(row: SummaryRow, origin?: Coordinates): ListingSummary {
  return {
    id: row.id,
    mode: row.mode,
    priceGbpPence: row.priceGbpPence,
    make: row.make,
    model: row.model,
    variant: row.variant,
    year: row.year,
    mileage: row.mileage,
    fuelType: row.fuelType,
    gearbox: row.gearbox,
    bodyStyle: row.bodyStyle,
    colour: row.colour,
    photos: row.photos,
    dealerName: row.dealerName,
    postcodeDistrict: row.postcodeDistrict,
    town: findDistrictCentre(row.postcodeDistrict)?.town ?? row.postcodeDistrict,
    distanceMiles: origin ? Math.round(getDistanceMiles(origin, row)) : null,
  };
}

export function toListingDealer({ name, address, postcode, phone }: DealerRow): ListingDetail['dealer'] {
  return { name, address: `${address}, ${postcode}`, phone };
}

export function toListingMotTest(row: MotTestRow): ListingDetail['motTests'][number] {
  const { vehicleId, ...motTest } = toMotTest(row);
  return motTest;
}

export function toSaleListing({ listing, vehicleId, enquiryCount, saveCount }: SaleListingRow): SaleListing {
  return {
    ...toListingSummary(listing),
    vehicleId,
    state: listing.state,
    listedAt: listing.listedAt.toISOString(),
    description: listing.description,
    isPassportAttached: listing.isPassportAttached,
    isTakenDown: listing.takenDownAt !== null,
    enquiryCount,
    saveCount,
  };
}
