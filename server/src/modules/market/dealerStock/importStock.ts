import { emailSchema } from '@tickover/contracts/auth';
import { createTextSchema, phoneNumberSchema } from '@tickover/contracts/common';
import { postcodeSchema } from '@tickover/contracts/postcodes';
import { z } from 'zod';

import type { ServerContext } from '../../../context';
import { getPostcodeLocation } from '../../postcodes/service';
import { toDisplayCase } from '../../vehicles/register/displayCase';
import { buildSearchColumns } from '../searchText';
import type { DealerRow, NewListingRow } from '../tables';
import type { Stock } from './readStockFile';
import { replaceDealerListings } from './replaceDealerListings';
import { deleteUnusedPhotos, storeStockPhotos, type PhotoReader } from './stockPhotos';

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
  /** Lets the import withdraw more than half of the dealer's live listings. */
  allowsBulkWithdrawal?: boolean;
}

/** Makes the dealer's live listings match `stock`. A registration keeps its listing ID across imports. */
export async function importStock(
  context: ServerContext,
  { dealer, stock, readPhoto, allowsBulkWithdrawal = false }: StockImport,
) {
  const allowsNoVehicles = allowsBulkWithdrawal && stock.problems.length === 0;
  if (stock.vehicles.length === 0 && !allowsNoVehicles) {
    throw new Error(
      [...stock.problems, 'The stock file has no valid row, so nothing was changed'].join('\n'),
    );
  }
  const { district, lat, lng } = await getPostcodeLocation(context.database, dealer.postcode);
  const photoNames = stock.vehicles.flatMap((vehicle) => vehicle.photoNames);
  const { photoIdByName, problems: photoProblems } = await storeStockPhotos(context, photoNames, readPhoto);
  const listedAt = context.clock.now();

  const rows = stock.vehicles.map(({ photoNames, ...facts }): NewListingRow => ({
    ...facts,
    ...buildSearchColumns({ ...facts, dealerName: dealer.name }),
    colour: toDisplayCase(facts.colour),
    photos: [...new Set(photoNames.flatMap((name) => photoIdByName.get(name) ?? []))],
    dealerId: dealer.id,
    dealerName: dealer.name,
    postcodeDistrict: district,
    lat,
    lng,
    mode: 'sale',
    state: 'live',
    listedAt,
  }));
  try {
    const counts = await context.database.transaction((transaction) =>
      replaceDealerListings(transaction, dealer, rows, {
        skippedRegistrations: stock.skippedRegistrations,
        allowsBulkWithdrawal,
      }),
    );
    return { ...counts, problems: [...stock.problems, ...photoProblems] };
  } catch (error) {
    // The photos were stored outside the transaction that has been rolled back.
    await context.database.transaction((transaction) =>
      deleteUnusedPhotos(transaction, [...photoIdByName.values()]),
    );
    throw error;
  }
}
