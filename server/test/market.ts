import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { importStock } from '../src/modules/market/dealerStock/importStock';
import { readStockFile } from '../src/modules/market/dealerStock/readStockFile';
import { createDirectoryPhotoReader } from '../src/modules/market/dealerStock/stockPhotos';
import { createSignedInClient } from './client';
import type { TestContext } from './testContext';
import { createVehicle } from './vehicles';

export const STOCK_HEADER = 'registration,make,model,year,mileage,price,fuel,gearbox,body,photos';

export const LISTING_CONTENT = {
  mode: 'sale',
  priceGbpPence: 799_500,
  mileage: 55_000,
  gearbox: 'manual',
  variant: '1.0 Titanium',
  description: 'Two keys.',
  postcodeDistrict: 'RG1',
  photos: [],
  isPassportAttached: false,
};

const DEALER = {
  id: 'irwell',
  name: 'Irwell Cars',
  email: 'sales@irwell.example',
  phone: '0161 496 0377',
  address: '82 Foundry Lane',
  postcode: 'M15 4PS',
};

/** A new user with a listed vehicle, by default a live red 2018 Ford Fiesta in Reading. */
export async function createSeller(
  context: TestContext,
  { registration = 'AB18CDE', isLive = true, ...content } = {},
) {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client, { registration });
  const ownPath = `/v1/vehicles/${vehicle.id}/listing`;
  const setState = (state: string) => client.put(`${ownPath}/state`, { state });

  const response = await client.put(ownPath, { ...LISTING_CONTENT, ...content });
  expect(response.statusCode, response.body).toBe(200);
  if (isLive) expect((await setState('live')).statusCode).toBe(200);

  const listingId = response.json().id;
  return { ...client, vehicle, listingId, ownPath, publicPath: `/v1/listings/${listingId}`, setState };
}

/** Writes a stock file and its `photos` directory, which are deleted when the test ends. */
export async function writeStockFiles(lines: string[], photos: Record<string, Buffer> = {}) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tickover-stock-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const stockPath = path.join(directory, 'stock.csv');
  const photoDirectory = path.join(directory, 'photos');

  await writeFile(stockPath, lines.join('\n'));
  await mkdir(photoDirectory);
  for (const [name, content] of Object.entries(photos)) {
    await writeFile(path.join(photoDirectory, name), content);
  }
  return { stockPath, photoDirectory };
}

/** Imports `rows` under `STOCK_HEADER`, by default for a dealer in Manchester. */
export async function importRows(
  context: TestContext,
  rows: string[],
  { photos = {}, dealer = {}, allowsBulkWithdrawal = false } = {},
) {
  const { stockPath, photoDirectory } = await writeStockFiles([STOCK_HEADER, ...rows], photos);
  return importStock(context, {
    dealer: { ...DEALER, ...dealer },
    stock: await readStockFile(stockPath),
    readPhoto: await createDirectoryPhotoReader(photoDirectory),
    allowsBulkWithdrawal,
  });
}

/** The first page of a search by a new user. */
export async function searchAsBuyer(context: TestContext, query = '') {
  const client = await createSignedInClient(context);
  const response = await client.get(`/v1/listings?${query}`);
  expect(response.statusCode, response.body).toBe(200);
  return response.json().items;
}
