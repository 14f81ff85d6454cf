import path from 'node:path';
import type { Page } from 'playwright-core';

import { pressButton, waitForText } from '../../support/actions';
import { openChecksStore } from '../../support/billing';
import { searchMarket } from '../../support/market';
import { leavePending, respondWithError } from '../../support/network';
import { addVehicleWithPassport, createShareUrl, openPassport } from '../../support/passports';
import { REPOSITORY_DIRECTORY } from '../../support/paths';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

const PASSPORT_URL_PATTERN = '**/v1/vehicles/*/passport';
const SHARE_URL_PATTERN = '**/p/*';
const PDF_PATH = path.join(REPOSITORY_DIRECTORY, 'screenshots', 'passport.pdf');
const PDF_MARGINS = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };

function waitForSkeleton(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' }).waitFor();
}

function waitForWebView(page: Page) {
  return page.frameLocator('iframe').getByText('No problems found').waitFor();
}

/** Starts on the sample Passport, which is shared. */
function buildSampleScenario(name: string, steps: (page: Page) => Promise<unknown>): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openPassport(page, 'EV22 TKO');
      await steps(page);
    },
  };
}

function buildUnsharedScenario(name: string, plateText: string): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicleWithPassport(api, plateText),
    steps: async ({ page }) => {
      await openPassport(page, plateText);
      await waitForText(page, 'to look into');
    },
  };
}

function buildErrorScenario(name: string, status: number, code: string, expectedText: string): Scenario {
  return {
    ...buildSampleScenario(name, (page) => waitForText(page, expectedText)),
    arrange: ({ page }) => respondWithError(page, PASSPORT_URL_PATTERN, status, code),
  };
}

/** Opens the sample Passport as a buyer, from its listing. */
function buildBuyerScenario(name: string, waitForContent: (page: Page) => Promise<unknown>): Scenario {
  return {
    name,
    login: 'buyer@example.com',
    steps: async ({ page }) => {
      await searchMarket(page, 'niro');
      await pressButton(page, /Kia Niro, £15,750/);
      await pressButton(page, /^Car Passport/);
      await waitForContent(page);
    },
  };
}

export const scenarios: Scenario[] = [
  buildSampleScenario('shared', (page) => waitForText(page, 'No problems found')),
  buildUnsharedScenario('private-with-warnings', 'LO15 WER'),
  buildUnsharedScenario('failed-check', 'UN16 TAX'),
  buildSampleScenario('preview', async (page) => {
    await pressButton(page, /^Preview/);
    await waitForWebView(page);
  }),
  buildSampleScenario('revoke', async (page) => {
    await pressButton(page, /^Revoke link/);
    await waitForText(page, 'Revoke this link?');
  }),
  buildSampleScenario('offline', async (page) => {
    await waitForText(page, 'No problems found');
    await setOffline(page, true);
    await waitForText(page, "You're offline");
  }),
  buildErrorScenario('not-owned', 404, 'passport_not_owned', 'No Passport yet'),
  buildErrorScenario('error', 500, 'internal_error', "That didn't load"),
  {
    ...buildSampleScenario('loading', waitForSkeleton),
    arrange: ({ page }) => leavePending(page, PASSPORT_URL_PATTERN),
  },
  {
    name: 'fetching',
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, 'UN16 TAX'),
    steps: async ({ page }) => {
      await openChecksStore(page, 'UN16 TAX');
      for (const label of ['Get Passport', 'Buy for £19.99', 'Pay £19.99']) await pressButton(page, label);
      await waitForText(page, 'Fetching your checks');
      await waitForText(page, 'All clear');
    },
  },
  buildBuyerScenario('buyer', waitForWebView),
  {
    ...buildBuyerScenario('buyer-loading', waitForSkeleton),
    arrange: ({ page }) => leavePending(page, SHARE_URL_PATTERN),
  },
  {
    ...buildBuyerScenario('buyer-offline', (page) => waitForText(page, "You're offline")),
    arrange: ({ page }) => page.route(SHARE_URL_PATTERN, (route) => route.abort()),
  },
  {
    name: 'public-page',
    login: 'newUser',
    steps: async ({ page, api }) => {
      await page.goto(await createShareUrl(api, 'PH69EVV'));
      await page.pdf({ path: PDF_PATH, format: 'A4', margin: PDF_MARGINS });
      const { scrollWidth, scrollHeight } = await page
        .locator('html')
        .evaluate((root) => ({ scrollWidth: root.scrollWidth, scrollHeight: root.scrollHeight }));
      await page.setViewportSize({ width: scrollWidth, height: scrollHeight });
    },
  },
  {
    name: 'public-page-unavailable',
    login: 'signedOut',
    steps: ({ page, api }) => page.goto(api.getUri({ url: '/p/unknown' })),
  },
];
