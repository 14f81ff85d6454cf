import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

import type { VehicleDetail } from '@tickover/contracts/vehicles';

import { openVehicle, pressButton, selectTab } from './actions';
import { buyCheck } from './billing';
import { addVehicle } from './vehicles';

export async function addVehicleWithPassport(
  api: AxiosInstance,
  registration: string,
): Promise<VehicleDetail> {
  const vehicle = await addVehicle(api, registration);
  await buyCheck(api, vehicle, 'passport');
  return vehicle;
}

/** Opens the Passport from the Garage. */
export async function openPassport(page: Page, plateText: string): Promise<void> {
  await openVehicle(page, plateText);
  await selectTab(page, 'Checks');
  await pressButton(page, 'Open Passport');
}
