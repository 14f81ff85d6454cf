import type { Page, Route } from 'playwright-core';

import { fillField, selectOption, selectTab, waitForText } from '../../support/actions';
import { addVehicleToSell, fillListingForm, openSellTab, searchMarket } from '../../support/market';
import { setOffline } from '../../support/phone';
import type { Scenario } from '../scenario';
import { scrollToText } from '../scrollToText';
import { runSteps, type Step } from '../steps';

const BUYER = 'buyer@example.com';
const OWNER = 'owner@example.com';
const SEARCH_URL = '**/v1/listings?*';
const LONG_FIELDS = {
  make: 'Land Rover',
  model: 'Range Rover Sport',
  variant: '4.4 P530 V8 Autobiography Dynamic Auto 4WD Euro 6 (s/s) 5dr',
  priceGbpPence: 109_995_00,
  mileage: 118_400,
  dealerName: 'Northumberland Prestige and Performance Cars',
  town: 'Newcastle upon Tyne',
  photos: [],
};

function buildScenario(
  name: string,
  login: Scenario['login'],
  steps: Step[],
  expectedText: string | RegExp,
): Scenario {
  return {
    name,
    login,
    arrange: async ({ api }) => login === 'newUser' && addVehicleToSell(api, 'Seat', 'Leon'),
    steps: async ({ page }) => {
      await runSteps(page, steps);
      await scrollToText(page, expectedText);
    },
  };
}

/** As `scenario`, with `handleRoute` answering the requests that match `urlPattern`. */
function interceptRoute(
  urlPattern: string,
  handleRoute: (route: Route) => unknown,
  scenario: Scenario,
): Scenario {
  return { ...scenario, arrange: ({ page }) => page.route(urlPattern, handleRoute) };
}

/** Overrides `fields` in each item of a list response. */
const buildItemsPatch = (fields: object) => async (route: Route) => {
  const response = await route.fetch();
  const { items } = (await response.json()) as { items: object[] };
  await route.fulfill({
    response,
    json: { items: items.map((item) => ({ ...item, ...fields })), nextCursor: null },
  });
};

const openMarket = (page: Page) => selectTab(page, 'Market');
const goOffline = (page: Page) => setOffline(page, true);
const buildOptionStep = (name: string) => (page: Page) => selectOption(page, name);
const buildSearchStep = (text: string) => (page: Page) => searchMarket(page, text);
const buildSellTabStep = (vehicleName: string) => (page: Page) => openSellTab(page, vehicleName);

async function openDealerListing(page: Page) {
  await searchMarket(page, 'tiguan');
  await waitForText(page, /^\d\d? cars$/);
  await page
    .getByRole('button', { name: /Tiguan, £/ })
    .first()
    .click();
}

const FILTER_STEPS = [
  openMarket,
  'Filters',
  /^Change location/,
  'Use my location',
  'Distance: Any',
  buildOptionStep('Within 100 miles'),
  'Make: Any',
  buildOptionStep('Ford'),
  'Max price: Any',
  buildOptionStep('£15,000'),
];
const PRIVATE_LISTING_STEPS = [openMarket, 'Saved cars', /Kia Niro, £/];
const EDIT_STEPS = [buildSellTabStep('Kia Niro'), 'Edit listing'];
const NEW_LISTING_STEPS = [buildSellTabStep('SEAT Leon'), 'List my car', 'Choose from library'];

export const scenarios: Scenario[] = [
  buildScenario('browse', BUYER, [openMarket], '2022 Kia Niro'),
  buildScenario('sort', BUYER, [openMarket, /^Sort by/], 'Highest price'),
  interceptRoute(
    SEARCH_URL,
    buildItemsPatch(LONG_FIELDS),
    buildScenario(
      'long-names',
      BUYER,
      [openMarket, /^Sort by/, buildOptionStep('Highest price')],
      /Range Rover/,
    ),
  ),
  interceptRoute(SEARCH_URL, () => undefined, buildScenario('loading', BUYER, [openMarket], 'Filters')),
  interceptRoute(
    SEARCH_URL,
    (route) => route.fulfill({ status: 500 }),
    buildScenario('error', BUYER, [openMarket], 'Try again'),
  ),
  interceptRoute(
    '**/v1/listings{?*,/count}',
    (route) => route.fulfill({ json: { items: [], nextCursor: null, count: 0 } }),
    buildScenario('empty', BUYER, [openMarket], 'No cars for sale yet'),
  ),
  buildScenario('filters-no-location', BUYER, [openMarket, 'Filters'], 'Set a location'),
  buildScenario('filters-chips', BUYER, [...FILTER_STEPS, buildOptionStep('Dealer')], 'Seller'),
  buildScenario('filters', BUYER, FILTER_STEPS, /^Show \d\d? cars/),
  buildScenario('filtered', BUYER, [...FILTER_STEPS, /^Show \d\d? cars/], /^\d{4} Ford/),
  buildScenario('no-match', BUYER, [buildSearchStep('tractor')], 'No cars match'),
  buildScenario(
    'offline',
    BUYER,
    [(page) => waitForText(page, 'Add your first car'), goOffline, openMarket],
    'Check your signal',
  ),
  buildScenario('saved', BUYER, [openMarket, 'Saved cars'], 'Outlander'),
  buildScenario('saved-empty', OWNER, [openMarket, 'Saved cars'], 'No saved cars'),
  buildScenario('listing-gallery', BUYER, [openDealerListing, buildOptionStep('Show photo 2')], '2 of 3'),
  interceptRoute(
    '**/v1/listings/*-*',
    (route) => route.fulfill({ status: 404, json: { error: { code: 'listing_not_found', message: '' } } }),
    buildScenario('listing-gone', BUYER, PRIVATE_LISTING_STEPS, 'No longer for sale'),
  ),
  buildScenario('listing-passport', BUYER, PRIVATE_LISTING_STEPS, 'Car Passport'),
  buildScenario('listing-dealer', BUYER, [openDealerListing], '2.0L Diesel'),
  buildScenario('listing-dealer-seller', BUYER, [openDealerListing], 'Report this listing'),
  buildScenario('listing-private-seller', BUYER, PRIVATE_LISTING_STEPS, 'Next due'),
  buildScenario('listing-own', OWNER, [buildSellTabStep('Kia Niro'), 'See it as a buyer'], 'Manage listing'),
  buildScenario(
    'listing-offline',
    BUYER,
    [openMarket, 'Saved cars', (page) => waitForText(page, 'Outlander'), goOffline, /Kia Niro, £/],
    'Connect to see',
  ),
  buildScenario('report', BUYER, [...PRIVATE_LISTING_STEPS, 'Report this listing'], 'Send report'),
  buildScenario('enquiry', BUYER, [...PRIVATE_LISTING_STEPS, 'Message seller'], 'Your name'),
  buildScenario(
    'enquiry-part-exchange',
    OWNER,
    [openDealerListing, 'Message seller', buildOptionStep('2022 Kia Niro')],
    'The dealer gets',
  ),
  buildScenario(
    'enquiry-sent',
    'newUser',
    [openDealerListing, 'Message seller', (page) => fillField(page, 'Your name', 'Sam'), 'Send message'],
    'Message sent',
  ),
  buildScenario(
    'enquiry-errors',
    BUYER,
    [openDealerListing, 'Message seller', 'Send message'],
    'Fill this in',
  ),
  buildScenario('choose-car', OWNER, [openMarket, 'List my car'], 'Not listed'),
  buildScenario('choose-car-empty', BUYER, [openMarket, 'List my car'], 'Add your car first'),
  buildScenario('sell-unlisted', OWNER, [buildSellTabStep('Ford Fiesta')], 'Sell your Fiesta'),
  buildScenario('sell-live', OWNER, [buildSellTabStep('Kia Niro')], 'Times saved'),
  buildScenario(
    'sell-withdraw',
    OWNER,
    [buildSellTabStep('Kia Niro'), 'Withdraw listing'],
    'Withdraw this listing?',
  ),
  interceptRoute(
    '**/v1/sale-listings',
    buildItemsPatch({ state: 'withdrawn', isTakenDown: true }),
    buildScenario('sell-taken-down', OWNER, [buildSellTabStep('Kia Niro')], 'Taken down'),
  ),
  interceptRoute(
    '**/v1/sale-listings',
    buildItemsPatch({ state: 'withdrawn', photos: [] }),
    buildScenario('sell-withdrawn-no-photos', OWNER, [buildSellTabStep('Kia Niro')], 'Withdrawn'),
  ),
  buildScenario('form', OWNER, EDIT_STEPS, '2 of 12'),
  buildScenario('form-cover', OWNER, [...EDIT_STEPS, 'Change cover photo'], 'Which comes first?'),
  buildScenario('form-passport', OWNER, EDIT_STEPS, 'Attach the Car Passport'),
  buildScenario('form-valuation', OWNER, EDIT_STEPS, 'Use this price'),
  buildScenario('form-errors', 'newUser', [...NEW_LISTING_STEPS, 'Save and preview'], 'Choose one'),
  buildScenario(
    'form-low-mileage',
    'newUser',
    [...NEW_LISTING_STEPS, (page) => fillListingForm(page, { mileage: '6100' }), 'Save and preview'],
    'Is that mileage right?',
  ),
  buildScenario(
    'preview',
    'newUser',
    [...NEW_LISTING_STEPS, fillListingForm, 'Save and preview'],
    'Publish listing',
  ),
  buildScenario(
    'sell-draft',
    'newUser',
    [
      ...NEW_LISTING_STEPS,
      fillListingForm,
      'Save and preview',
      (page) => waitForText(page, 'Publish listing'),
      'Back',
    ],
    'Preview and publish',
  ),
  buildScenario('sold', OWNER, [buildSellTabStep('Kia Niro'), /^I've sold this car/], 'PDF'),
  buildScenario(
    'sold-confirm',
    OWNER,
    [buildSellTabStep('Ford Fiesta'), /^I've sold this car/, 'Mark as sold'],
    'from the garage?',
  ),
  buildScenario('shop', BUYER, [(page) => selectTab(page, 'More'), /^Shop/], 'What to look for'),
];
