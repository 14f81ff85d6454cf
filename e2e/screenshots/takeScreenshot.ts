import { readFile } from 'node:fs/promises';
import type { Page, ViewportSize } from 'playwright-core';

const MAX_CAPTURE_COUNT = 8;
const MAX_VIEWPORT_HEIGHT_PX = 4000;

const systemBarsCss = await readFile(new URL('systemBars.css', import.meta.url), 'utf8');

/** Captures until two consecutive images are equal. A screen that animates endlessly returns the last one. */
export async function takeScreenshot(page: Page): Promise<Buffer> {
  const captureImage = () => page.screenshot({ animations: 'disabled', style: systemBarsCss });

  let image = await captureImage();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousImage = image;
    image = await captureImage();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Increases the viewport's height until neither the page nor a scroll view overflows. */
export async function expandViewport(page: Page, viewport: ViewportSize): Promise<void> {
  const overflowsPx = await page
    .locator('html, div')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.matches('html') || getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  const overflowPx = Math.max(0, ...overflowsPx);
  if (overflowPx === 0) return;

  const height = Math.min(viewport.height + overflowPx, MAX_VIEWPORT_HEIGHT_PX);
  await page.setViewportSize({ width: viewport.width, height });
}
