import type { Page } from 'playwright-core';

import { fillField, pressButton, waitForText } from '../../support/actions';
import {
  chooseFirstDate,
  openBookingForm,
  openBookings,
  openServices,
  readGarageLink,
  requestBooking,
} from '../../support/directory';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

/** `steps` starts on the garages that "Book" opens for a due MOT. */
function buildMotScenario(
  name: string,
  expectedText: string,
  steps?: (page: Page) => Promise<void>,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, 'AB18CDE'),
    steps: async ({ page }) => {
      await pressButton(page, /^Book.* MOT/);
      await pressButton(page, 'Use my location');
      await steps?.(page);
      await waitForText(page, expectedText);
    },
  };
}

function buildOwnerScenario(name: string, buttonNames: RegExp[], expectedText: string): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openBookings(page);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await waitForText(page, expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  buildMotScenario('find-garage', '· book online'),
  buildMotScenario('form', 'Date and time', openBookingForm),
  buildMotScenario('form-after-expiry', 'After your MOT expires', async (page) => {
    await openBookingForm(page);
    await pressButton(page, 'Next month');
    await page.getByRole('radio', { disabled: false }).last().click();
    await pressButton(page, 'Request booking');
  }),
  buildMotScenario('sent', 'Request sent', async (page) => {
    await openBookingForm(page);
    await chooseFirstDate(page);
    await fillField(page, 'Your name', 'Sam Carter');
    await pressButton(page, 'Request booking');
  }),
  {
    name: 'garage-page',
    login: 'newUser',
    arrange: ({ api }) => requestBooking(api, 'BA1', 'Morgan Price'),
    steps: async ({ page, api }) => {
      await waitForText(page, 'Ford Fiesta');
      await page.goto(await readGarageLink(api, 'Morgan Price'));
    },
  },
  buildOwnerScenario('list', [], 'Coming up'),
  buildOwnerScenario('unanswered', [/No reply yet$/], 'Your request'),
  buildOwnerScenario('cancel', [/^Service, /, /^Cancel booking/], 'Cancel this booking?'),
  { ...buildOwnerScenario('empty', [], 'No bookings yet'), login: 'buyer@example.com' },
  {
    name: 'form-no-car',
    login: 'buyer@example.com',
    steps: async ({ page }) => {
      await openServices(page, 'Garages');
      await openBookingForm(page);
      await waitForText(page, 'Add your car to book');
    },
  },
];
