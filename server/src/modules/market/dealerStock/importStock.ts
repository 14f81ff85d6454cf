import { emailSchema } from '@tickover/contracts/auth';
import { createTextSchema, phoneNumberSchema } from '@tickover/contracts/common';
import { MAX_LISTING_PHOTOS } from '@tickover/contracts/market';
import { postcodeSchema } from '@tickover/contracts/postcodes';
import { z } from 'zod';

import type { ServerContext } from '../../../context';
import { getPostcodeLocation } from '../../postcodes/service';
import { toDisplayCase } from '../../vehicles/register/displayCase';
import { buildSearchColumns } from '../searchText';
import type { DealerRow, NewListingRow } from '../tables';
import type { Stock } from './readStockFile';
import { replaceDealerListings } from './replaceDealerListings';
import { storeStockPhotos, type PhotoReader } from './stockPhotos';

export const dealerSchema = z.object({
  id: z.string().regex(/^[a-z\d-]{1,60}$/, 'Expected lower-case letters, digits and hyphens'),
  name: createTextSchema(80).min(1),
  email: emailSchema,
  phone: phoneNumberSchema,
  address: createTextSchema(200).min(1),
  postcode: postcodeSchema,
});

interface StockImport {
  dealer: DealerRow;
  stock: Stock;
  readPhoto: PhotoReader;
  /** Accepts a stock with no vehicles, which withdraws all of the dealer's listings. */
  allowsEmpty?: boolean;
}

/** Makes the dealer's live listings match `stock`. A registration keeps its listing ID across imports. */
export async function importStock(
  context: ServerContext,
  { dealer, stock, readPhoto, allowsEmpty }: StockImport,
) {
  if (stock.vehicles.length === 0 && !allowsEmpty) {
    throw new Error(
      [...stock.problems, 'The stock file has no valid row, so nothing was changed'].join('\n'),
    );
  }
  const { district, lat, lng } = await getPostcodeLocation(context.database, dealer.postcode);
  const photoNames = stock.vehicles.flatMap((vehicle) => vehicle.photoNames.slice(0, MAX_LISTING_PHOTOS));
  const { photoIdByName, problems: photoProblems } = await storeStockPhotos(context, photoNames, readPhoto);
  // Most likely a wrong directory, which would otherwise delete every stored photo of the dealer.
  if (photoNames.length > 0 && photoIdByName.size === 0) {
    throw new Error([...photoProblems, 'No photo could be read, so nothing was changed'].join('\n'));
  }
  const listedAt = context.clock.now();

  const rows = stock.vehicles.map(({ photoNames, ...facts }): NewListingRow => ({
    ...facts,
    ...buildSearchColumns({ ...facts, dealerName: dealer.name }),
    colour: toDisplayCase(facts.colour),
    photos: [
      ...new Set(photoNames.slice(0, MAX_LISTING_PHOTOS).flatMap((name) => photoIdByName.get(name) ?? [])),
    ],
    dealerId: dealer.id,
    dealerName: dealer.name,
    postcodeDistrict: district,
    lat,
    lng,
    mode: 'sale',
    state: 'live',
    listedAt,
  }));
  const counts = await context.database.transaction((transaction) =>
    replaceDealerListings(transaction, dealer, rows, stock.skippedRegistrations),
  );
  return { ...counts, problems: [...stock.problems, ...photoProblems] };
}
