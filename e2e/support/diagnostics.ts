import type { Page } from 'playwright-core';

import { openVehicle, pressButton, selectTab } from './actions';

export async function openDiagnostics(page: Page, plateText = 'AB18 CDE'): Promise<void> {
  await openVehicle(page, plateText);
  await selectTab(page, 'Diagnostics');
}

/** Scans from the Diagnostics tab and selects the simulated adapter. */
export async function pairAdapter(page: Page): Promise<void> {
  await pressButton(page, 'Find my adapter');
  await pressButton(page, /^OBDII Link/);
}
