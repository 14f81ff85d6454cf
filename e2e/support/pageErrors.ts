import type { Page } from 'playwright-core';

const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs every failed request, including those that the app handles.
  'Failed to load resource',
  // react-native-web has no Android back button.
  'BackHandler is not supported on web',
];

/** Collects uncaught exceptions and console errors; React logs there what an error boundary caught. */
export function collectPageErrors(page: Page): string[] {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (message.type() === 'error' && !isIgnored) pageErrors.push(message.text());
  });
  return pageErrors;
}
