import type { Page } from 'playwright-core';

import { fillField, openVehicleTab, pressButton } from './actions';

/** `plateText` is spaced as on the plate: `AB18 CDE`. */
export async function openRecordsTab(page: Page, plateText: string): Promise<void> {
  await openVehicleTab(page, plateText, 'Records');
}

/** Opens the fuel entry form from the Records tab and fills it in, without saving. */
export async function enterFuelEntry(
  page: Page,
  entry: { mileage: string; litres: string; total: string },
): Promise<void> {
  await pressButton(page, 'Add fuel');
  await fillField(page, 'Mileage', entry.mileage);
  await fillField(page, 'Litres', entry.litres);
  await fillField(page, 'Total', entry.total);
}
