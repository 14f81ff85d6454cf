import { MS_PER_DAY } from '@tickover/contracts/common';
import type { Page } from 'playwright-core';

import { fillField, openVehicle, pressButton, waitForText } from '../../support/actions';
import {
  chooseFirstDate,
  openBookingForm,
  openBookings,
  openServices,
  readGarageLink,
  requestBooking,
} from '../../support/directory';
import { respondWithNoItems } from '../../support/network';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';
import { runSteps, type Step } from '../steps';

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

function buildOwnerScenario(name: string, steps: Step[], expectedText: string): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openBookings(page);
      await runSteps(page, steps);
      await waitForText(page, expectedText);
    },
  };
}

/** `steps` starts on the Garage. Each scenario needs its own `district` and `contactName`, to get a slot and its email. */
function buildRequestScenario(
  name: string,
  district: string,
  contactName: string,
  steps: (page: Page, garageLink: string) => Promise<unknown>,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => requestBooking(api, district, contactName),
    steps: async ({ page, api }) => {
      await waitForText(page, 'Ford Fiesta');
      await steps(page, await readGarageLink(api, contactName));
    },
  };
}

export const scenarios: Scenario[] = [
  buildMotScenario('find-garage', '· book online'),
  buildMotScenario('find-garage-list-only', 'Show the map', (page) => pressButton(page, 'Hide the map')),
  buildMotScenario('form', 'Date and time', openBookingForm),
  buildMotScenario('form-after-expiry', 'After the MOT expiry date', async (page) => {
    await openBookingForm(page);
    await pressButton(page, 'Next month');
    await page.getByRole('radio', { disabled: false }).last().click();
    await page.getByRole('combobox', { name: 'Time' }).scrollIntoViewIfNeeded();
  }),
  buildMotScenario('form-errors', 'Fill this in', async (page) => {
    await openBookingForm(page);
    await pressButton(page, 'Request booking');
  }),
  buildMotScenario('form-offline', 'Connect to send your request', async (page) => {
    await openBookingForm(page);
    await chooseFirstDate(page);
    await setOffline(page, true);
  }),
  buildMotScenario('form-no-slots', 'No slots online', async (page) => {
    await respondWithNoItems(page, '**/slots');
    await openBookingForm(page);
  }),
  buildMotScenario('sent', 'Request sent', async (page) => {
    await openBookingForm(page);
    await chooseFirstDate(page);
    await fillField(page, 'Your name', 'Sam Carter');
    await pressButton(page, 'Request booking');
  }),
  buildRequestScenario('already-requested', 'EX1', 'Asha Rennie', async (page) => {
    await waitForText(page, 'MOT requested');
  }),
  buildRequestScenario('already-booked', 'PL1', 'Nia Prosser', async (page, garageLink) => {
    await page.request.post(garageLink, { form: { decision: 'confirm' } });
    await openVehicle(page, 'AB18 CDE');
    await waitForText(page, 'MOT booked');
  }),
  buildRequestScenario('declined', 'NR1', 'Tom Ellwood', async (page, garageLink) => {
    await page.request.post(garageLink, { form: { decision: 'decline' } });
    await openBookings(page);
    await pressButton(page, /^MOT, /);
    await waitForText(page, 'Your request');
  }),
  buildRequestScenario('cancelled', 'SA1', 'Ceri Bowen', async (page) => {
    await runSteps(page, [openBookings, /^MOT, /, 'Cancel booking', 'Yes, cancel']);
    await waitForText(page, 'You cancelled this booking');
  }),
  buildRequestScenario('expired', 'HR1', 'Gwen Lloyd', async (page) => {
    await page.clock.setSystemTime(Date.now() + 30 * MS_PER_DAY);
    await page.reload();
    await runSteps(page, [openBookings, /^MOT, /]);
    await waitForText(page, "didn't confirm this request");
  }),
  buildRequestScenario('find-garage-already-requested', 'IP1', 'Dev Kapoor', async (page) => {
    await runSteps(page, [openBookings, /^MOT, /, 'Cancel booking', 'Yes, cancel', 'Book again']);
    await fillField(page, 'Postcode', 'IP1');
    await runSteps(page, [
      'Use this postcode',
      openBookingForm,
      chooseFirstDate,
      'Request booking',
      'Done',
      /^Bookings/,
      'Book again',
    ]);
    await waitForText(page, 'MOT already requested');
  }),
  buildRequestScenario('garage-page', 'BA1', 'Morgan Price', (page, garageLink) => page.goto(garageLink)),
  buildRequestScenario('garage-page-confirmed', 'CA1', 'Jo Whitlock', async (page, garageLink) => {
    await page.goto(garageLink);
    await pressButton(page, 'Confirm booking');
    await waitForText(page, 'Booking confirmed');
  }),
  buildRequestScenario('garage-page-not-found', 'TR1', 'Lee Marwood', (page, garageLink) =>
    page.goto(garageLink.slice(0, -1)),
  ),
  buildOwnerScenario('list', [], 'Coming up'),
  buildOwnerScenario(
    'list-offline',
    [(page) => waitForText(page, 'Coming up'), (page) => setOffline(page, true)],
    "You're offline",
  ),
  buildOwnerScenario('confirmed', [/^Service, /], 'Your request'),
  buildOwnerScenario('unanswered', [/No reply yet$/], 'Your request'),
  buildOwnerScenario('completed', [/^Repair, /], 'Your request'),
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
