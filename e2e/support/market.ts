import type { AxiosInstance } from 'axios';
import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';

import type { SaleListing, SaleListingRequest } from '@tickover/contracts/market';
import type { VehicleDetail } from '@tickover/contracts/vehicles';
import { renderScene } from '@tickover/dev/server/sampleData/listings/scenes';

import { fillField, pressButton, selectOption, selectTab } from './actions';
import { addVehicle } from './vehicles';

/** A registration can have one live listing, so each seller gets a random one. */
export async function addVehicleToSell(
  api: AxiosInstance,
  make: string,
  model: string,
): Promise<VehicleDetail> {
  const letters = Array.from({ length: 3 }, () => String.fromCharCode(randomInt(65, 91)));
  const registration = `YS19${letters.join('')}`;
  await api.put(`/dev/register/${registration}`, { make, model, colour: 'Turquoise' });
  return addVehicle(api, registration);
}

/** Publishes a listing with one photo for a new vehicle. */
export async function publishListing(api: AxiosInstance, make: string, model: string): Promise<SaleListing> {
  const vehicle = await addVehicleToSell(api, make, model);
  const path = `/v1/vehicles/${vehicle.id}/listing`;
  await api.put(path, {
    mode: 'sale',
    priceGbpPence: 8_450_00,
    mileage: vehicle.mileage ?? 0,
    gearbox: 'manual',
    variant: '',
    description: 'Two keys and a full service history.',
    postcodeDistrict: 'RG1',
    photos: [],
    isPassportAttached: false,
  } satisfies SaleListingRequest);
  await api.putForm(`${path}/photos/${randomUUID()}`, { file: await renderScene('city', vehicle) });
  const response = await api.put<SaleListing>(`${path}/state`, { state: 'live' });
  return response.data;
}

export async function searchMarket(page: Page, text: string): Promise<void> {
  await selectTab(page, 'Market');
  await fillField(page, 'Search make, model or colour', text);
}

export async function openSellTab(page: Page, vehicleName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${vehicleName}, `));
  await selectTab(page, 'Sell');
}

export async function fillListingForm(page: Page, { price = '7995', mileage = '61000' } = {}): Promise<void> {
  await fillField(page, 'Asking price', price);
  await fillField(page, 'Mileage', mileage);
  await selectOption(page, 'Manual');
  await fillField(page, 'Postcode', 'rg1');
}
