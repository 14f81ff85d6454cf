import type { Page } from 'playwright-core';

import type { CheckCode, PurchaseCode, Store } from '@tickover/contracts/billing';

import { openVehicleTab, pressButton, waitForText } from '../../support/actions';
import { buyCheck, openChecksStore } from '../../support/billing';
import { leavePending, overrideResponse, respondWithError } from '../../support/network';
import { setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

type Steps = (page: Page) => Promise<unknown>;

const CHECKS_URL_PATTERN = '**/v1/vehicles/*/checks';
const RECEIPTS_URL_PATTERN = '**/v1/purchases/receipts';
/** The fake provider always fails this check for this vehicle. */
const FAILING_CHECK: { plateText: string; code: CheckCode } = { plateText: 'UN16 TAX', code: 'valuation' };

async function pressBuyValuation(page: Page) {
  await pressButton(page, /^Valuation/);
  await pressButton(page, 'Buy for £2.99');
}

function buildOwnerScenario(name: string, plateText: string, steps: Steps): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await openChecksStore(page, plateText);
      await steps(page);
    },
  };
}

/** Presses Buy and then `buttonLabels`. */
function buildPaymentScenario(
  name: string,
  buttonLabels: string[],
  expectedText: string,
  interceptRequests?: Steps,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, FAILING_CHECK.plateText),
    steps: async ({ page }) => {
      await interceptRequests?.(page);
      await openChecksStore(page, FAILING_CHECK.plateText);
      await pressBuyValuation(page);
      for (const label of buttonLabels) await pressButton(page, label);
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
  buildPaymentScenario('payment-refused', ['Decline the card'], "haven't been charged"),
  buildPaymentScenario('payment-pending', ['Leave pending'], 'waiting for approval'),
  buildPaymentScenario('payment-declined-dialog', ['Leave pending', 'Was it declined?'], 'Keep waiting'),
  buildPaymentScenario('payment-undelivered', ['Pay £2.99'], 'Your payment went through', (page) =>
    respondWithError(page, RECEIPTS_URL_PATTERN),
  ),
  buildPaymentScenario('payment-unused', ['Pay £2.99'], "You're due a refund", (page) =>
    respondWithError(page, RECEIPTS_URL_PATTERN, 410, 'receipt_orphaned'),
  ),
  buildPaymentScenario('not-on-sale', [], "isn't on sale yet", (page) =>
    respondWithError(page, '**/v1/products/availability*', 409, 'not_on_sale'),
  ),
  buildPaymentScenario('fetching', ['Pay £2.99'], 'slow to answer'),
  buildPurchasedScenario('failed-app-store', FAILING_CHECK.plateText, FAILING_CHECK.code, 'appStore'),
  buildPurchasedScenario('failed-google-play', FAILING_CHECK.plateText, FAILING_CHECK.code, 'googlePlay'),
  buildPurchasedScenario('passport-partly-failed', FAILING_CHECK.plateText, 'passport'),
  buildPurchasedScenario('store-troubled', 'LO15 WER', 'passport'),
  {
    ...buildPurchasedScenario('failed-check', FAILING_CHECK.plateText, FAILING_CHECK.code, 'appStore'),
    steps: async ({ page }) => {
      await openChecksStore(page, FAILING_CHECK.plateText);
      await pressButton(page, /^Valuation/);
      await waitForText(page, "What's included");
    },
  },
  {
    name: 'store-loading',
    login: 'owner@example.com',
    arrange: ({ page }) => leavePending(page, CHECKS_URL_PATTERN),
    steps: async ({ page }) => {
      await openVehicleTab(page, 'AB18 CDE', 'Checks');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'refreshing',
    login: 'newUser',
    arrange: async ({ api, page }) => {
      const purchase = await buyCheck(api, await addVehicle(api, 'AB18 CDE'), 'valuation');
      const fetches = [{ code: 'valuation', state: 'fetching', failedAttemptCount: 0 }];
      await overrideResponse(page, CHECKS_URL_PATTERN, {
        purchases: [{ ...purchase, state: 'paid', fetches }],
      });
    },
    steps: async ({ page }) => {
      await openChecksStore(page, 'AB18 CDE');
      await pressButton(page, /^Valuation/);
      await waitForText(page, 'here is the previous one');
    },
  },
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
      await waitForText(page, 'can take a few days');
    },
  },
];
