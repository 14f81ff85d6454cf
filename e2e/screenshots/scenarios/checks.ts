import type { Page } from 'playwright-core';

import type { CheckCode, PurchaseCode, Store } from '@tickover/contracts/billing';

import { pressButton, waitForText } from '../../support/actions';
import { buyCheck, openChecksStore } from '../../support/billing';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

/** The fake provider always fails this check for this vehicle. */
const FAILING_CHECK: { plateText: string; code: CheckCode } = { plateText: 'UN16 TAX', code: 'valuation' };

async function pressBuyValuation(page: Page) {
  await pressButton(page, /^Valuation/);
  await pressButton(page, 'Buy for £2.99');
}

function buildOwnerScenario(
  name: string,
  plateText: string,
  steps: (page: Page) => Promise<unknown>,
): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openChecksStore(page, plateText);
      await steps(page);
    },
  };
}

function buildPaymentScenario(name: string, decisionLabel: string, expectedText: string): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, FAILING_CHECK.plateText),
    steps: async ({ page }) => {
      await openChecksStore(page, FAILING_CHECK.plateText);
      await pressBuyValuation(page);
      await pressButton(page, decisionLabel);
      await waitForText(page, expectedText);
    },
  };
}

function buildPurchasedScenario(
  name: string,
  plateText: string,
  code: PurchaseCode,
  store?: Store,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: async ({ api }) => buyCheck(api, await addVehicle(api, plateText), code, store),
    steps: ({ page }) => openChecksStore(page, plateText),
  };
}

export const scenarios: Scenario[] = [
  buildOwnerScenario('store', 'AB18 CDE', (page) => waitForText(page, 'Get Passport')),
  buildOwnerScenario('store-passport-owned', 'EV22 TKO', (page) => waitForText(page, 'Open Passport')),
  buildOwnerScenario('passport-offer', 'AB18 CDE', async (page) => {
    await pressButton(page, 'Get Passport');
    await waitForText(page, 'Also included');
  }),
  buildOwnerScenario('offer', 'AB18 CDE', async (page) => {
    await pressButton(page, /^Full history/);
    await waitForText(page, "What's included");
  }),
  buildOwnerScenario('offer-offline', 'AB18 CDE', async (page) => {
    await setOffline(page, true);
    await pressBuyValuation(page);
    await waitForText(page, 'Connect to buy');
  }),
  buildPaymentScenario('payment-refused', 'Decline the card', "haven't been charged"),
  buildPaymentScenario('payment-pending', 'Leave pending', 'waiting for approval'),
  buildPaymentScenario('fetching', 'Pay £2.99', 'slow to answer'),
  buildPurchasedScenario('failed-app-store', FAILING_CHECK.plateText, FAILING_CHECK.code, 'appStore'),
  buildPurchasedScenario('failed-google-play', FAILING_CHECK.plateText, FAILING_CHECK.code, 'googlePlay'),
  buildPurchasedScenario('passport-partly-failed', FAILING_CHECK.plateText, 'passport'),
  buildPurchasedScenario('store-troubled', 'LO15 WER', 'passport'),
  {
    name: 'refunded',
    login: 'newUser',
    arrange: async ({ api }) => {
      const purchase = await buyCheck(api, await addVehicle(api, 'AB12 CDE'), 'history');
      await api.post(`/dev/purchases/${purchase.id}/refund`, {});
    },
    steps: async ({ page }) => {
      await openChecksStore(page, 'AB12 CDE');
      await pressButton(page, /^Full history/);
      await waitForText(page, 'It can take a few days');
    },
  },
];
