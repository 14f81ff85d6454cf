import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

import { fillField, openVehicleTab, pressButton } from './actions';
import { setPlan } from './billing';
import { addVehicle } from './vehicles';

export const THREAD_URL_PATTERN = '**/ask-messages*';

export async function addPlusVehicle(api: AxiosInstance) {
  await setPlan(api, 'plus');
  return addVehicle(api, 'AB18CDE');
}

/** Opens the Ask tab of AB18 CDE from the Garage. */
export async function openAskTab(page: Page): Promise<void> {
  await openVehicleTab(page, 'AB18 CDE', 'Ask');
}

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await fillField(page, 'Your question', text);
  await pressButton(page, 'Send');
}
