import type { Page } from 'playwright-core';

import { fillField, openVehicle, pressButton, waitForText } from '../../support/actions';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

async function findVehicle(page: Page, registration: string) {
  await pressButton(page, 'Add a car');
  await fillField(page, 'Registration', registration);
  await pressButton(page, 'Find my car');
}

function buildLookupScenario(name: string, registration: string, expectedText: string): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await findVehicle(page, registration);
      await waitForText(page, expectedText);
    },
  };
}

function buildDetailScenario(name: string, plateText: string): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, plateText),
    steps: async ({ page }) => {
      await openVehicle(page, plateText);
      await waitForText(page, 'MOT history');
    },
  };
}

function buildOwnerScenario(name: string, buttonName: string | RegExp, expectedText: string): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openVehicle(page, 'AB18 CDE');
      await pressButton(page, buttonName);
      await waitForText(page, expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'garage', login: 'owner@example.com', steps: ({ page }) => waitForText(page, 'Kia Niro') },
  {
    name: 'garage-overdue',
    login: 'fleet@example.com',
    steps: ({ page }) => waitForText(page, 'MOT expired'),
  },
  {
    name: 'garage-empty',
    login: 'buyer@example.com',
    steps: ({ page }) => waitForText(page, 'Add your first car'),
  },
  {
    name: 'garage-loading',
    login: 'owner@example.com',
    arrange: ({ page }) => page.route('**/v1/vehicles', () => undefined),
    steps: ({ page }) => page.getByRole('progressbar', { name: 'Loading' }).waitFor(),
  },
  {
    name: 'garage-error',
    login: 'owner@example.com',
    arrange: ({ page }) => page.route('**/v1/vehicles', (route) => route.fulfill({ status: 500 })),
    steps: ({ page }) => waitForText(page, "That didn't load"),
  },
  {
    name: 'garage-offline',
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await waitForText(page, 'Kia Niro');
      await setOffline(page, true);
      await waitForText(page, "You're offline");
    },
  },
  buildLookupScenario('add-invalid', '', 'Enter 2 to 8'),
  buildLookupScenario('add-found', 'ab12 cde', 'We found it'),
  buildLookupScenario('add-not-found', 'no00 car', 'No vehicle found'),
  buildLookupScenario('add-duplicate', 'ab18 cde', 'Already in your garage'),
  buildLookupScenario('add-unreachable', 'do00 wnn', 'Connect to add a car'),
  buildDetailScenario('detail', 'AB18 CDE'),
  buildDetailScenario('detail-first-mot', 'NE11 WCR'),
  buildDetailScenario('detail-mileage-drop', 'LO15 WER'),
  buildDetailScenario('detail-sorn', 'SO09 RNN'),
  buildDetailScenario('detail-historic', 'MGB 472K'),
  buildOwnerScenario('mot-history', /^See all/, 'Keep an eye on it'),
  buildOwnerScenario('edit', 'Edit car', 'Current mileage'),
  buildOwnerScenario('change-registration', /^Change registration/, 'Save registration'),
  buildOwnerScenario('remove', 'Remove this car', 'Its reminders will stop'),
];
