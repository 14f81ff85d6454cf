import type { Page } from 'playwright-core';

import { pressButton } from './actions';

/** Starts on the Records tab. */
export async function openImportScreen(page: Page): Promise<void> {
  await pressButton(page, 'Import and export');
  await pressButton(page, /^Import records/);
}

/** Starts on the Records tab, and chooses a file that holds `text`. */
export async function chooseImportFile(page: Page, text: string, name = 'Car costs.csv'): Promise<void> {
  await openImportScreen(page);
  await page.evaluate(
    (document) => {
      window.previewServices.documentPicker.documents.csv = document;
    },
    { name, text },
  );
  await pressButton(page, 'Choose a file');
}
