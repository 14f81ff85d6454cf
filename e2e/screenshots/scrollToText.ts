import type { Page } from 'playwright-core';

import { getVisibleText } from '../support/phone';

/** Waits for `text` and brings it into the viewport, so that the capture shows it. */
export async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
}
