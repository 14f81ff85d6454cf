import { screen, waitFor } from '@testing-library/react-native';

import { buildSubscription, buyPlan, respondWithSubscription } from '../../../test/billing';
import { buildUser } from '../../../test/builders';
import {
  createTestApp,
  openMoreRow,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const RECEIPTS_ROUTE = 'POST /v1/subscription/receipts';
const RENEWING_PLUS = { plan: 'plus', renewalPlan: 'plus' };

function createAppWithSubscription(subscription = {}) {
  const app = createTestApp();
  respondWithSubscription(app.api, subscription);
  return app;
}

/** Gives the phone's store account a Plus subscription. */
async function subscribeInStore({ services }) {
  const { id: userId } = buildUser();
  await services.billing.purchaseProduct({ productId: 'tickover.plan.plus', userId, referenceId: userId });
  services.billing.purchaseRequests.length = 0;
}

it("shows the store's price instead of the list price", async () => {
  const app = createAppWithSubscription();
  app.services.billing.displayPrices.set('tickover.plan.plus', '£5.49');
  await renderApp(app);

  await openMoreRow(/^Subscription/);

  expect(await screen.findByRole('radio', { name: /^Plus, £5.49 a month/ })).toBeOnTheScreen();
});

it('shows the new plan after subscribing', async () => {
  const app = await renderApp(createAppWithSubscription());
  await openMoreRow(/^Subscription/);

  await buyPlan(app.api, 'premium');

  expect(await screen.findByRole('radio', { name: /^Premium, your current plan/ })).toBeOnTheScreen();
});

it('sells no other plan while the payment for one is pending', async () => {
  const app = await renderApp(createAppWithSubscription());
  app.services.billing.decidePayment = async () => 'leavePending';
  await openMoreRow(/^Subscription/);
  await buyPlan(app.api, 'premium');
  await screen.findByText(/waiting for approval/);

  await pressControl('radio', /^Basic,/);

  expect(await screen.findByRole('button', { name: 'Subscribe to Basic' })).toBeDisabled();
});

it('opens no payment sheet for a plan that the server does not sell', async () => {
  const app = await renderApp(createAppWithSubscription());
  app.api.respondWithError('GET /v1/products/availability', 409, 'not_on_sale');
  await openMoreRow(/^Subscription/);

  await buyPlan(app.api, 'premium');

  await screen.findByText("This isn't on sale yet. You haven't been charged.");
  expect(app.services.billing.purchaseRequests).toEqual([]);
});

it("replaces the store's subscription on a plan change", async () => {
  const app = createAppWithSubscription(RENEWING_PLUS);
  app.api.respond(RECEIPTS_ROUTE, buildSubscription(RENEWING_PLUS));
  await subscribeInStore(app);
  await renderApp(app);
  await openMoreRow(/^Subscription/);

  await pressControl('radio', /^Basic,/);
  await pressButton('Switch to Basic');

  await screen.findByText('Basic starts at your next renewal');
  expect(app.services.billing.purchaseRequests).toMatchObject([
    { productId: 'tickover.plan.basic', replacedReceipt: { productId: 'tickover.plan.plus' } },
  ]);
});

it('starts no second subscription when the plan renews on another store account', async () => {
  const app = await renderApp(createAppWithSubscription({ ...RENEWING_PLUS, store: 'googlePlay' }));
  await openMoreRow(/^Subscription/);

  await buyPlan(app.api, 'premium');

  await screen.findByText(/Your plan is on another store account/);
  expect(app.services.billing.purchaseRequests).toEqual([]);
});

it("does not revive this store's cancelled plan while the other store renews one", async () => {
  const googlePlan = { ...RENEWING_PLUS, store: 'googlePlay' };
  const app = createAppWithSubscription(googlePlan);
  app.api.respond(RECEIPTS_ROUTE, buildSubscription(googlePlan));
  await subscribeInStore(app);
  await renderApp(app);
  await openMoreRow(/^Subscription/);

  await pressControl('radio', /^Premium,/);
  await pressButton('Upgrade to Premium');

  await screen.findByText(/Your plan is on another store account/);
  expect(app.services.billing.purchaseRequests).toEqual([]);
});

it("does not change another Tickover account's subscription", async () => {
  const app = createAppWithSubscription();
  app.api.respondWithError(RECEIPTS_ROUTE, 409, 'receipt_owned_by_another_account');
  await subscribeInStore(app);
  await renderApp(app);
  await openMoreRow(/^Subscription/);

  await pressButton('Subscribe to Plus');

  await screen.findByText(/belongs to another Tickover account/);
  expect(app.services.billing.purchaseRequests).toEqual([]);
});

it("restores the store account's subscription", async () => {
  const app = await renderApp(createAppWithSubscription());
  await openMoreRow(/^Subscription/);
  app.api.respond(RECEIPTS_ROUTE, buildSubscription(RENEWING_PLUS));
  await subscribeInStore(app);

  await pressButton(/^Restore purchases/);

  expect(await screen.findByText('Renews on 8 Feb 2027.')).toBeOnTheScreen();
});

it('opens the store that bills the plan to manage it', async () => {
  const app = await renderApp(createAppWithSubscription({ ...RENEWING_PLUS, store: 'googlePlay' }));
  await openMoreRow(/^Subscription/);

  await pressButton('Manage or cancel');

  expect(app.services.linkOpener.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
});

it('keeps the cached plan offline after its renewal date', async () => {
  const app = await renderApp(createAppWithSubscription(RENEWING_PLUS));
  await waitFor(() => expect(app.api.getRequests('GET /v1/subscription')).not.toHaveLength(0));
  await setOnline(app, false);
  app.services.clock.setNow('2027-03-01T12:00:00Z');

  await restartApp(app);
  await openMoreRow(/^Subscription/);

  expect(await screen.findByRole('radio', { name: /^Plus, your current plan/ })).toBeOnTheScreen();
});

it('warns that deleting the account does not cancel the subscription', async () => {
  await renderApp(createAppWithSubscription(RENEWING_PLUS));
  await openMoreRow(/^Settings/);

  await pressButton(/^Delete account/);

  expect(await screen.findByText(/This doesn't cancel your subscription/)).toBeOnTheScreen();
});
