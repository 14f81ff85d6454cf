import type { Page } from 'playwright-core';

import { getVisibleText } from './phone';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await getVisibleText(page, text).first().waitFor();
}

/** Opens Car Detail from the Garage. `plateText` is spaced as on the plate: `AB18 CDE`. */
export async function openVehicle(page: Page, plateText: string): Promise<void> {
  await pressButton(page, new RegExp(`, ${plateText},`));
}

export async function openVehicleTab(page: Page, plateText: string, tabName: string): Promise<void> {
  await openVehicle(page, plateText);
  await selectTab(page, tabName);
}
