import type { StoredFile } from '@tickover/contracts/files';
import { saleListingRequestSchema, type SaleListing } from '@tickover/contracts/market';
import type { Vehicle } from '@tickover/contracts/vehicles';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { numberField, poundsField } from '../../../utils/formFields';
import { requireChoice } from './requireChoice';

const fields = saleListingRequestSchema.shape;

export const listingFormSchema = saleListingRequestSchema.omit({ photos: true }).extend({
  priceGbpPence: poundsField.pipe(fields.priceGbpPence),
  mileage: numberField.pipe(fields.mileage),
  gearbox: requireChoice(fields.gearbox),
});

type ListingFormInput = z.input<typeof listingFormSchema>;
export type ListingFormOutput = z.output<typeof listingFormSchema>;
export type ListingFormControl = Control<ListingFormInput, unknown, ListingFormOutput>;

/** An estimated mileage is left blank, so that a listing only shows a figure that its seller entered. */
export function toListingFormValues(
  vehicle: Vehicle,
  listing: SaleListing | undefined,
  defaultMode: SaleListing['mode'] = 'sale',
): ListingFormInput {
  const confirmedMileage = vehicle.mileageIsEstimate ? null : vehicle.mileage;
  return {
    mode: listing?.mode ?? defaultMode,
    priceGbpPence: listing ? String(listing.priceGbpPence / 100) : '',
    mileage: String(listing?.mileage ?? confirmedMileage ?? ''),
    gearbox: listing?.gearbox ?? (vehicle.fuelType === 'electric' ? 'automatic' : null),
    variant: listing?.variant ?? '',
    description: listing?.description ?? '',
    postcodeDistrict: listing?.postcodeDistrict ?? '',
    isPassportAttached: listing?.isPassportAttached ?? false,
  };
}

export function listStoredPhotos(listing: SaleListing): StoredFile[] {
  return listing.photos.map((id) => ({
    id,
    contentType: 'image/jpeg',
    name: 'Photo.jpg',
    takenAt: null,
    addedAt: listing.listedAt,
  }));
}
