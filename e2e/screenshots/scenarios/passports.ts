import type { Page } from 'playwright-core';

import { pressButton, waitForText } from '../../support/actions';
import { addVehicleWithPassport, openPassport } from '../../support/passports';
import { setOffline } from '../../support/phone';
import type { Scenario } from '../scenario';

const PASSPORT_URL_PATTERN = '**/v1/vehicles/*/passport';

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
  const json = { error: { code, message: 'Simulated error' } };
  return {
    ...buildSampleScenario(name, (page) => waitForText(page, expectedText)),
    arrange: ({ page }) => page.route(PASSPORT_URL_PATTERN, (route) => route.fulfill({ status, json })),
  };
}

export const scenarios: Scenario[] = [
  buildSampleScenario('shared', (page) => waitForText(page, 'No problems found')),
  buildUnsharedScenario('private-with-warnings', 'LO15 WER'),
  buildUnsharedScenario('failed-check', 'UN16 TAX'),
  buildSampleScenario('preview', async (page) => {
    await pressButton(page, /^Preview/);
    await page.frameLocator('iframe').getByText('No problems found').waitFor();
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
];
