import type { Page } from 'playwright-core';

import type { VehicleDetail } from '@tickover/contracts/vehicles';

import { fillField, openVehicle, pressButton, waitForText } from '../../support/actions';
import { configureFakes, setOffline } from '../../support/phone';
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

/** For the states that need days to pass, or a change in the register. */
function buildSyncScenario(name: string, overrides: Partial<VehicleDetail>, expectedText: string): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: async ({ api, page }) => {
      const vehicle = await addVehicle(api, 'KM13JPN');
      await page.route(`**/v1/vehicles/${vehicle.id}{,/sync}`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { ...vehicle, ...overrides } }),
      );
    },
    steps: async ({ page }) => {
      await openVehicle(page, 'KM13 JPN');
      await waitForText(page, expectedText);
    },
  };
}

async function saveInvalidEdit(page: Page) {
  await fillField(page, 'Current mileage', '9999999');
  await fillField(page, 'Renewal date', '31/02/2027');
  await pressButton(page, 'Save changes');
}

async function leaveUnsavedEdit(page: Page) {
  await fillField(page, 'Current mileage', '55010');
  await pressButton(page, 'Back');
}

async function saveOtherRegistration(page: Page) {
  await fillField(page, 'New registration', 'ab12 cde');
  await pressButton(page, 'Save registration');
}

function buildOwnerScenario(
  name: string,
  buttonName: string | RegExp,
  expectedText: string,
  performSteps?: (page: Page) => Promise<void>,
): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openVehicle(page, 'AB18 CDE');
      await pressButton(page, buttonName);
      await performSteps?.(page);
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
  {
    name: 'garage-insurance-passed',
    login: 'newUser',
    arrange: async ({ api }) => {
      const vehicle = await addVehicle(api, 'PH69EVV');
      await api.patch(`/v1/vehicles/${vehicle.id}`, { insuranceRenewal: '2027-01-04' });
    },
    steps: ({ page }) => waitForText(page, 'Check insurance'),
  },
  {
    name: 'notification-prompt',
    login: 'owner@example.com',
    arrange: ({ page }) =>
      configureFakes(page, ({ notifier }) => {
        notifier.permissionStatus = 'undetermined';
      }),
    steps: ({ page }) => waitForText(page, 'Get reminders on this phone?'),
  },
  {
    name: 'add-offline',
    login: 'buyer@example.com',
    steps: async ({ page }) => {
      await pressButton(page, 'Add a car');
      await setOffline(page, true);
      await waitForText(page, 'Connect to add a car');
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
  buildSyncScenario(
    'detail-stale',
    { lastSyncedAt: '2026-12-28T09:00:00.000Z' },
    'We last reached the register',
  ),
  buildSyncScenario('detail-mismatch', { hasRegisterMismatch: true }, 'Has this car changed its plate?'),
  {
    name: 'detail-offline',
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await waitForText(page, 'Kia Niro');
      await setOffline(page, true);
      await openVehicle(page, 'AB18 CDE');
      await waitForText(page, 'Policy number');
    },
  },
  {
    name: 'detail-removed',
    login: 'buyer@example.com',
    arrange: ({ page }) =>
      configureFakes(page, ({ notifier }) =>
        notifier.tapNotification('00000000-0000-4000-8000-000000000001'),
      ),
    steps: ({ page }) => waitForText(page, 'Not in your garage'),
  },
  buildOwnerScenario('mot-history', /^See all/, 'Keep an eye on it'),
  buildOwnerScenario('edit', 'Edit car', 'Current mileage'),
  buildOwnerScenario('edit-invalid', 'Edit car', 'That looks too high', saveInvalidEdit),
  buildOwnerScenario('edit-discard', 'Edit car', 'Discard changes?', leaveUnsavedEdit),
  buildOwnerScenario('change-registration', /^Change registration/, 'Save registration'),
  buildOwnerScenario(
    'change-registration-refused',
    /^Change registration/,
    'a different car',
    saveOtherRegistration,
  ),
  buildOwnerScenario('remove', 'Remove this car', 'Its reminders will stop'),
];
