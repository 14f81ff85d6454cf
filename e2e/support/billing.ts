import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

import type { User } from '@tickover/contracts/account';
import type { Plan, PurchaseCode, Store } from '@tickover/contracts/billing';
import type { CheckPurchase } from '@tickover/contracts/checks';
import type { Vehicle } from '@tickover/contracts/vehicles';

import { openVehicleTab, pressButton, selectOption, waitForText } from './actions';

/** Sets the plan of the account that `api` is signed in to. Call it before the app starts. */
export async function setPlan(api: AxiosInstance, plan: Plan, trialStartedAt?: string): Promise<void> {
  const account = await api.get<User>('/v1/account');
  await api.put('/dev/subscriptions', { email: account.data.email, plan, trialStartedAt });
}

/** Buys a plan on the Subscription screen, through the fake store's payment sheet. */
export async function buyPlan(page: Page, planName: 'Basic' | 'Plus' | 'Premium'): Promise<void> {
  await selectOption(page, new RegExp(`^${planName},`));
  await pressButton(page, new RegExp(` to ${planName}$`));
  await pressButton(page, /^Pay £/);
}

/** Buys a check or a Passport with no payment sheet, and waits until it is fulfilled or has failed. */
export async function buyCheck(
  api: AxiosInstance,
  vehicle: Vehicle,
  code: PurchaseCode,
  store?: Store,
): Promise<CheckPurchase> {
  const response = await api.post<CheckPurchase>('/dev/purchases', { vehicle, code, store });
  return response.data;
}

/** Opens a vehicle's Checks tab from the Garage. */
export async function openChecksStore(page: Page, plateText: string): Promise<void> {
  await openVehicleTab(page, plateText, 'Checks');
  await waitForText(page, 'Single checks');
}
