import type { Page } from 'playwright-core';

import type { Subscription } from '@tickover/contracts/billing';
import { MS_PER_DAY } from '@tickover/contracts/common';

import { pressButton, selectOption, selectTab, waitForText } from '../../support/actions';
import { buyPlan, setPlan } from '../../support/billing';
import { overrideResponse, respondWithError } from '../../support/network';
import type { Scenario } from '../scenario';

const SUBSCRIPTION_URL_PATTERN = '**/v1/subscription';

function getInstantAfterDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
}

async function openSubscription(page: Page, expectedText = 'Your plan') {
  await selectTab(page, 'More');
  await pressButton(page, /^Subscription/);
  await waitForText(page, expectedText);
}

/** For the states that only a store's notification produces. */
function overrideSubscription(page: Page, overrides: Partial<Subscription>) {
  return overrideResponse(page, SUBSCRIPTION_URL_PATTERN, overrides);
}

/** `steps` start on the Subscription screen of an account whose Plus plan renews on Google Play. */
function buildGooglePlayScenario(name: string, steps: (page: Page) => Promise<unknown>): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: async ({ api, page }) => {
      await setPlan(api, 'plus');
      await overrideSubscription(page, { renewalPlan: 'plus', store: 'googlePlay' });
    },
    steps: async ({ page }) => {
      await openSubscription(page);
      await steps(page);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', login: 'buyer@example.com', steps: ({ page }) => openSubscription(page) },
  {
    name: 'trial',
    login: 'newUser',
    arrange: ({ api }) => setPlan(api, 'free', getInstantAfterDays(-5)),
    steps: ({ page }) => openSubscription(page),
  },
  {
    name: 'payment-sheet',
    login: 'newUser',
    steps: async ({ page }) => {
      await openSubscription(page);
      await pressButton(page, 'Subscribe to Plus');
      await waitForText(page, 'Leave pending');
    },
  },
  {
    name: 'downgraded',
    login: 'newUser',
    steps: async ({ page }) => {
      await openSubscription(page);
      await buyPlan(page, 'Premium');
      await waitForText(page, 'Renews on');
      await buyPlan(page, 'Plus');
      await waitForText(page, 'Changes to Plus');
    },
  },
  {
    name: 'grace',
    login: 'owner@example.com',
    arrange: ({ page }) => overrideSubscription(page, { state: 'grace', endsAt: getInstantAfterDays(6) }),
    steps: ({ page }) => openSubscription(page),
  },
  {
    name: 'expired',
    login: 'newUser',
    arrange: async ({ api }) => {
      await setPlan(api, 'plus');
      await setPlan(api, 'free');
    },
    steps: ({ page }) => openSubscription(page),
  },
  {
    name: 'trial-ended',
    login: 'newUser',
    arrange: ({ api }) => setPlan(api, 'free', getInstantAfterDays(-20)),
    steps: ({ page }) => openSubscription(page),
  },
  {
    name: 'on-hold',
    login: 'buyer@example.com',
    arrange: ({ page }) =>
      overrideSubscription(page, { state: 'expired', renewalPlan: 'plus', store: 'googlePlay' }),
    steps: ({ page }) => openSubscription(page),
  },
  buildGooglePlayScenario('cancel', (page) => selectOption(page, /^Free,/)),
  buildGooglePlayScenario('held-elsewhere', async (page) => {
    await selectOption(page, /^Premium,/);
    await pressButton(page, 'Upgrade to Premium');
    await waitForText(page, 'another store account');
  }),
  {
    name: 'load-failed',
    login: 'buyer@example.com',
    arrange: ({ page }) => respondWithError(page, SUBSCRIPTION_URL_PATTERN),
    steps: ({ page }) => openSubscription(page, "That didn't load"),
  },
  {
    name: 'delete-account',
    login: 'owner@example.com',
    arrange: ({ page }) => overrideSubscription(page, { renewalPlan: 'premium' }),
    steps: async ({ page }) => {
      await selectTab(page, 'More');
      await waitForText(page, 'Premium');
      await pressButton(page, /^Settings/);
      await pressButton(page, /^Delete account/);
      await waitForText(page, "doesn't cancel your subscription");
    },
  },
];
