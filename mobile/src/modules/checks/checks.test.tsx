import { screen, waitFor } from '@testing-library/react-native';

import { buildVehicle, NOW, VEHICLE_ID } from '../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  openVehicleTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const PURCHASE_ID = '00000000-0000-4000-8000-0000000000b1';
const CHECKS_ROUTE = `GET /v1/vehicles/${VEHICLE_ID}/checks`;
const PURCHASES_ROUTE = `POST /v1/vehicles/${VEHICLE_ID}/purchases`;
const RECEIPTS_ROUTE = 'POST /v1/purchases/receipts';
const CLEAR_HISTORY = { writeOffs: [], thefts: [], financeAgreements: [], imports: [] };
const FETCHES_BY_STATE = {
  pending: [],
  paid: [{ code: 'history', state: 'fetching', failureCount: 0 }],
  fulfilled: [{ code: 'history', state: 'fulfilled', failureCount: 0 }],
  failed: [{ code: 'history', state: 'failed', failureCount: 4 }],
};

function buildPurchase(state, overrides = {}) {
  const fetches = FETCHES_BY_STATE[state];
  return {
    id: PURCHASE_ID,
    vehicleId: VEHICLE_ID,
    code: 'history',
    state,
    store: 'appStore',
    fetches,
    ...overrides,
  };
}

function buildOwnedHistory(result = CLEAR_HISTORY) {
  return { checks: [{ code: 'history', result, fetchedAt: NOW }], purchases: [buildPurchase('fulfilled')] };
}

function acceptReceipts(api) {
  api.respond(RECEIPTS_ROUTE, () => {
    api.respond(CHECKS_ROUTE, buildOwnedHistory());
    return buildPurchase('paid');
  });
}

async function openStore(vehicleChecks = {}) {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  app.api.respond(CHECKS_ROUTE, { checks: [], purchases: [], ...vehicleChecks });
  app.api.respond(PURCHASES_ROUTE, buildPurchase('pending'));
  acceptReceipts(app.api);
  await renderApp(app);
  await openVehicleTab('Checks');
  return app;
}

async function openHistory(vehicleChecks) {
  const app = await openStore(vehicleChecks);
  await pressButton(/^Full history/);
  return app;
}

async function payWithoutReachingServer(app) {
  app.api.failWithNetworkError(RECEIPTS_ROUTE);
  await pressButton('Buy for £9.99');
  await screen.findByText(/Your payment went through/);
}

async function leavePaymentPending(app, label = 'Buy for £9.99') {
  app.services.billing.decidePayment = async () => 'leavePending';
  await pressButton(label);
  await screen.findByText(/waiting for approval/);
  await advanceTimers(1_000);
}

async function restartAtHistory(app) {
  await restartApp(app);
  await openVehicleTab('Checks');
  await pressButton(/^Full history/);
}

describe('the store', () => {
  it('omits EV range for a vehicle that cannot plug in', async () => {
    await openStore();

    await screen.findByRole('button', { name: /^Valuation.*£2.99/ });
    expect(screen.queryByText('EV range')).toBeNull();
  });

  it('says which checks are already owned before a Passport is bought', async () => {
    await openStore(buildOwnedHistory());

    await pressButton('Get Passport');

    expect(await screen.findByText('Replaces your 8 Jan 2027 result')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it("gives the store the pending purchase's ID", async () => {
    const app = await openHistory();

    await pressButton('Buy for £9.99');

    await screen.findByRole('heading', { name: 'All clear' });
    expect(app.services.billing.purchaseRequests).toMatchObject([
      { productId: 'tickover.check.history', referenceId: PURCHASE_ID },
    ]);
  });

  it.each([
    ['refuse', /you haven't been charged/],
    ['leavePending', /waiting for approval/],
  ])('explains the outcome when the store decides to %s', async (decision, expectedText) => {
    const app = await openHistory();
    app.services.billing.decidePayment = async () => decision;

    await pressButton('Buy for £9.99');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Buy for £9.99', false, undefined],
    ['Check again for £9.99', true, buildOwnedHistory()],
  ])('sends "%s" as isRefresh=%s', async (label, isRefresh, vehicleChecks) => {
    const app = await openHistory(vehicleChecks);
    app.services.billing.decidePayment = async () => 'refuse';

    await pressButton(label);

    await screen.findByText(/you haven't been charged/);
    expect(app.api.getRequests(PURCHASES_ROUTE)).toMatchObject([{ body: { isRefresh } }]);
  });

  it('does not report a payment as taken while the server sees it pending', async () => {
    const app = await openHistory();
    app.api.respondWithError(RECEIPTS_ROUTE, 409, 'payment_pending');

    await pressButton('Buy for £9.99');

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  it('does not promise to finish a purchase whose receipt is orphaned', async () => {
    const app = await openHistory();
    app.api.respondWithError(RECEIPTS_ROUTE, 410, 'receipt_orphaned');

    await pressButton('Buy for £9.99');
    await pressButton('Close');

    expect(await screen.findByText(/an account that has been deleted/)).toBeOnTheScreen();
  });

  it('opens no payment sheet when the server refuses the purchase', async () => {
    const app = await openHistory();
    app.api.respondWithError(PURCHASES_ROUTE, 409, 'check_in_progress');

    await pressButton('Buy for £9.99');

    await screen.findByText(/You've already paid for this check/);
    expect(app.services.billing.purchaseRequests).toEqual([]);
  });

  it('opens no payment sheet offline', async () => {
    const app = await openHistory();
    await setOnline(app, false);

    await pressButton('Buy for £9.99');

    await screen.findByText("You're offline. Connect to buy.");
    expect(app.services.billing.purchaseRequests).toEqual([]);
  });

  it('removes the offline message on reconnecting', async () => {
    const app = await openHistory();
    await setOnline(app, false);
    await pressButton('Buy for £9.99');
    await screen.findByText("You're offline. Connect to buy.");

    await setOnline(app, true);

    expect(screen.queryByText("You're offline. Connect to buy.")).toBeNull();
  });

  it('polls until the result arrives', async () => {
    const app = await openHistory({ purchases: [buildPurchase('paid')] });
    await screen.findByText('Checking the registers');
    app.api.respond(CHECKS_ROUTE, buildOwnedHistory());

    await advanceTimers(1_000);

    expect(await screen.findByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  it('keeps Buy disabled after a restart', async () => {
    const app = await openHistory();
    await leavePaymentPending(app);

    await restartAtHistory(app);

    expect(await screen.findByRole('button', { name: 'Buy for £9.99' })).toBeDisabled();
  });

  it('is cleared when the owner confirms that it was declined', async () => {
    await leavePaymentPending(await openHistory());

    await pressButton('Was it declined?');
    await pressButton('Yes, it was declined');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Buy for £9.99' })).toBeEnabled());
  });

  it('is cleared when the store approves it', async () => {
    const app = await openHistory(buildOwnedHistory());
    await leavePaymentPending(app, 'Check again for £9.99');

    await app.services.billing.approvePendingPayments();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Check again for £9.99' })).toBeEnabled());
  });

  it('expires after three days', async () => {
    const app = await openHistory();
    await leavePaymentPending(app);

    app.services.clock.setNow('2027-01-12T12:00:00.000Z');
    await advanceTimers(60_000);

    expect(screen.getByRole('button', { name: 'Buy for £9.99' })).toBeEnabled();
  });
});

describe('an interrupted purchase', () => {
  it('stays unfinished until the server has the receipt', async () => {
    const app = await openHistory();

    await payWithoutReachingServer(app);

    expect(await app.services.billing.getCurrentEntitlements()).toHaveLength(1);
  });

  it('is finished at the next launch', async () => {
    const app = await openHistory();
    await payWithoutReachingServer(app);
    await setOnline(app, false);
    acceptReceipts(app.api);

    await restartApp(app);
    await setOnline(app, true);

    await screen.findByText('Payment received for Full history');
    expect(await app.services.billing.getCurrentEntitlements()).toEqual([]);
  });

  it('completes when the store approves it while the app is open', async () => {
    const app = await openHistory();
    await leavePaymentPending(app);

    await app.services.billing.approvePendingPayments();

    expect(await screen.findByRole('heading', { name: 'All clear' })).toBeOnTheScreen();
  });

  it('is not charged again when the owner finishes it', async () => {
    const app = await openHistory();
    await payWithoutReachingServer(app);
    await advanceTimers(1_000);
    acceptReceipts(app.api);

    await pressButton('Finish it now');

    await screen.findByRole('heading', { name: 'All clear' });
    expect(app.services.billing.purchaseRequests).toHaveLength(1);
  });

  it('clears its notice once it completes', async () => {
    const app = await openHistory();
    await payWithoutReachingServer(app);
    acceptReceipts(app.api);

    await advanceTimers(30_000);

    await screen.findByRole('heading', { name: 'All clear' });
    expect(screen.queryByText(/Your payment went through/)).toBeNull();
  });

  it('offers a refund when its account has been deleted', async () => {
    const app = await openHistory();
    await payWithoutReachingServer(app);
    app.api.respondWithError(RECEIPTS_ROUTE, 410, 'receipt_orphaned');

    await advanceTimers(30_000);

    expect(await screen.findByText("You're due a refund")).toBeOnTheScreen();
  });
});

describe('a failed purchase', () => {
  it('is retried free on the App Store', async () => {
    const app = await openStore({ purchases: [buildPurchase('failed')] });
    app.api.respond(`POST /v1/purchases/${PURCHASE_ID}/retry`, () => {
      app.api.respond(CHECKS_ROUTE, buildOwnedHistory());
      return buildPurchase('paid');
    });

    await pressButton('Try again free');

    await screen.findByRole('button', { name: /^Full history, All clear/ });
    expect(app.services.billing.purchaseRequests).toEqual([]);
  });

  it("links to Apple's refund request", async () => {
    const app = await openStore({ purchases: [buildPurchase('failed')] });

    await pressButton('Ask Apple for a refund');

    await waitFor(() =>
      expect(app.services.linkOpener.openedUrls).toEqual(['https://reportaproblem.apple.com']),
    );
  });

  it('is described as unused when it duplicates a fulfilled one', async () => {
    const { checks, purchases } = buildOwnedHistory();
    const fetches = [{ code: 'history', state: 'failed', failureCount: 0 }];

    await openStore({
      checks,
      purchases: [buildPurchase('failed', { id: 'duplicate', fetches }), ...purchases],
    });

    expect(await screen.findByText("A payment for Full history wasn't used")).toBeOnTheScreen();
  });

  it('offers no retry while Google Play refunds it', async () => {
    await openStore({ purchases: [buildPurchase('failed', { store: 'googlePlay' })] });

    await screen.findByText(/We're refunding you through Google Play/);
    expect(screen.queryByRole('button', { name: 'Try again free' })).toBeNull();
  });
});

it('shows a gap in the history as not recorded', async () => {
  await openHistory(buildOwnedHistory({ ...CLEAR_HISTORY, financeAgreements: null }));

  await screen.findByRole('heading', { name: 'History incomplete' });
  expect(screen.getByText('Not recorded')).toBeOnTheScreen();
});

it("lists each finance agreement's reference after its own lender", async () => {
  const financeAgreements = [
    { type: null, date: null, lender: 'First Bank', agreementNumber: 'First-1' },
    { type: null, date: null, lender: 'Second Bank', agreementNumber: 'Second-2' },
  ];

  await openHistory(buildOwnedHistory({ ...CLEAR_HISTORY, financeAgreements }));

  const values = await screen.findAllByText(/^(First|Second)/);
  expect(values.flatMap(({ children }) => children)).toEqual([
    'First Bank',
    'First-1',
    'Second Bank',
    'Second-2',
  ]);
});
