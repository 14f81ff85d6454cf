import { fillField, pressButton, selectOption, selectTab, waitForText } from '../../support/actions';
import { denyLocation, openFirstResult, openServices } from '../../support/directory';
import { respondWithNoItems } from '../../support/network';
import { setOffline } from '../../support/phone';
import type { Scenario } from '../scenario';
import { scrollToText } from '../scrollToText';

type Segment = Parameters<typeof openServices>[1];

const RESULT_PATTERN = /miles · /;

/** `steps` starts on the results of `segment`. */
function buildScenario(name: string, segment: Segment, steps?: Scenario['steps']): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async (context) => {
      await openServices(context.page, segment);
      await waitForText(context.page, RESULT_PATTERN);
      await steps?.(context);
    },
  };
}

export const scenarios: Scenario[] = [
  ...(['Garages', 'Fuel', 'Charging'] as const).flatMap((segment) => [
    buildScenario(segment.toLowerCase(), segment),
    buildScenario(`${segment.toLowerCase()}-detail`, segment, async ({ page }) => {
      await openFirstResult(page, RESULT_PATTERN);
      await waitForText(page, 'Opening hours');
    }),
  ]),
  buildScenario('call-to-book-detail', 'Garages', async ({ page }) => {
    await openFirstResult(page, /· call to book/);
    await waitForText(page, 'Opening hours');
  }),
  buildScenario('offline-detail', 'Fuel', async ({ page }) => {
    await setOffline(page, true);
    await openFirstResult(page, RESULT_PATTERN);
    await waitForText(page, 'Connect to see the opening hours');
  }),
  buildScenario('list-only', 'Fuel', async ({ page }) => {
    await pressButton(page, 'Hide the map');
    await scrollToText(page, 'Old price');
  }),
  buildScenario('large-map', 'Fuel', async ({ page }) => {
    await pressButton(page, 'Hide the map');
    await pressButton(page, 'Show the map');
    await openFirstResult(page, /^\d+\.9p, /);
  }),
  buildScenario('filter', 'Charging', async ({ page }) => {
    await pressButton(page, /^Connector/);
    await waitForText(page, 'CHAdeMO');
  }),
  buildScenario('change-location', 'Garages', async ({ page }) => {
    await pressButton(page, /^Change location/);
    await fillField(page, 'Postcode', 'tn1 1aa');
    await waitForText(page, 'Royal Tunbridge Wells');
  }),
  buildScenario('no-results', 'Fuel', async ({ page }) => {
    await respondWithNoItems(page, '**/v1/providers?*');
    await pressButton(page, /^Change location/);
    await fillField(page, 'Postcode', 'tn1');
    await pressButton(page, 'Use this postcode');
    await waitForText(page, 'No fuel prices found');
  }),
  buildScenario('loading', 'Garages', async ({ page }) => {
    await page.route('**/v1/providers?*', () => undefined);
    await selectOption(page, 'Fuel');
  }),
  buildScenario('error', 'Garages', async ({ page }) => {
    await page.route('**/v1/providers?*', (route) => route.fulfill({ status: 500 }));
    await selectOption(page, 'Fuel');
    await waitForText(page, 'Try again');
  }),
  buildScenario('offline', 'Garages', async ({ page }) => {
    await setOffline(page, true);
    await selectOption(page, 'Fuel');
    await waitForText(page, 'Check your signal');
  }),
  {
    name: 'no-location',
    login: 'buyer@example.com',
    steps: async ({ page }) => {
      await selectTab(page, 'Services');
      await waitForText(page, "See what's near you");
    },
  },
  {
    name: 'location-denied',
    login: 'buyer@example.com',
    arrange: ({ page }) => denyLocation(page),
    steps: async ({ page }) => {
      await openServices(page, 'Garages');
      await fillField(page, 'Postcode', 'ZZ9');
      await pressButton(page, 'Use this postcode');
      await waitForText(page, "We can't find that postcode");
    },
  },
];
