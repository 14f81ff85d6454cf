import type { Page } from 'playwright-core';

import type { Subscription } from '@tickover/contracts/billing';
import { MS_PER_DAY } from '@tickover/contracts/common';

import { pressButton, selectTab, waitForText } from '../../support/actions';
import { buyPlan, setPlan } from '../../support/billing';
import type { Scenario } from '../scenario';

function getInstantAfterDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
}

async function openSubscription(page: Page) {
  await selectTab(page, 'More');
  await pressButton(page, /^Subscription/);
  await waitForText(page, 'Your plan');
}

/** For the states that only a store's notification produces. */
function overrideSubscription(page: Page, overrides: Partial<Subscription>) {
  return page.route('**/v1/subscription', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as Subscription), ...overrides } });
  });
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
