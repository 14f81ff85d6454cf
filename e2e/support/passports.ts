import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

import type { Passport } from '@tickover/contracts/passports';
import type { VehicleDetail } from '@tickover/contracts/vehicles';

import { openVehicleTab, pressButton } from './actions';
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

/** Adds a vehicle with a Passport, and shares it. */
export async function createShareUrl(api: AxiosInstance, registration: string): Promise<string> {
  const vehicle = await addVehicleWithPassport(api, registration);
  const { data: passport } = await api.put<Passport>(`/v1/vehicles/${vehicle.id}/passport/share`, {});
  if (passport.shareUrl === null) throw new Error(`shareUrl is null after sharing: vehicleId=${vehicle.id}`);
  return passport.shareUrl;
}

/** Opens the Passport from the Garage. */
export async function openPassport(page: Page, plateText: string): Promise<void> {
  await openVehicleTab(page, plateText, 'Checks');
  await pressButton(page, 'Open Passport');
}
