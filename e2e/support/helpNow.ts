import type { Page } from 'playwright-core';

import { pressButton, selectTab, waitForText } from './actions';

/** Goes from any tab, through the safety advice, to the recovery list or the accident checklist. */
export async function startIncidentFlow(page: Page, tileTitle: 'Breakdown' | 'Accident'): Promise<void> {
  await selectTab(page, 'Help Now');
  await pressButton(page, new RegExp(`^${tileTitle}, `));
  await pressButton(page, /^I'm safe/);
}

/** Starts on the accident checklist and ends on its Photos step. */
export async function takeAccidentPhotos(page: Page, photoCount: number): Promise<void> {
  await pressButton(page, 'Photos');
  await pressButton(page, 'Take photos');
  for (let savedCount = 1; savedCount <= photoCount; savedCount += 1) {
    await pressButton(page, 'Take photo');
    await waitForText(page, new RegExp(`^${savedCount} photos? saved`));
  }
  await pressButton(page, 'Done');
}
