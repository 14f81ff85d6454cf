import type { Page } from 'playwright-core';

import { openVehicleTab, pressButton } from './actions';

export async function openDiagnostics(page: Page, plateText = 'AB18 CDE'): Promise<void> {
  await openVehicleTab(page, plateText, 'Diagnostics');
}

/** Scans from the Diagnostics tab and selects the simulated adapter. */
export async function pairAdapter(page: Page): Promise<void> {
  await pressButton(page, 'Find my adapter');
  await pressButton(page, /^OBDII Link/);
}
