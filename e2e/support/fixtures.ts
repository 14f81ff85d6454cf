import { expect as playwrightExpect } from '@playwright/test';
import { test as baseTest, inject } from 'vitest';

import { launchBrowser } from './browser';
import { ACTION_TIMEOUT_MS, createPhone } from './phone';
import { createApiClient, createSession, createUniqueEmail } from './users';

const { apiUrl, previewUrl } = inject('serverUrls');

/** Playwright's `expect`, whose locator assertions retry until they pass or time out. */
export const expect = playwrightExpect.configure({ timeout: ACTION_TIMEOUT_MS });

/** Gives each test a new account (`api`) and a phone signed in to it (`page`, blank until `openApp()`). */
export const test = baseTest
  .extend('browser', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const browser = await launchBrowser();
    onCleanup(() => browser.close());
    return browser;
  })
  .extend('isSignedIn', true)
  .extend('session', async ({ isSignedIn }) =>
    isSignedIn ? createSession(apiUrl, createUniqueEmail()) : null,
  )
  .extend('api', ({ session }) => createApiClient(apiUrl, session?.token))
  .extend('page', async ({ browser, session }, { onCleanup }) => {
    const { page, pageErrors } = await createPhone(browser, { previewUrl, session });
    onCleanup(async () => {
      await page.unrouteAll({ behavior: 'wait' });
      await page.close();
      expect(pageErrors, 'errors in the page').toEqual([]);
    });
    return page;
  })
  .extend('openApp', ({ page }) => async () => {
    await page.goto(previewUrl);
  });
