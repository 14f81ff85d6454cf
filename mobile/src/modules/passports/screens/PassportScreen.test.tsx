import { screen, waitFor } from '@testing-library/react-native';

import { buildVehicle, NOW, VEHICLE_ID } from '../../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  openVehicleTab,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../../../../test/renderApp';

const PASSPORT_PATH = `/v1/vehicles/${VEHICLE_ID}/passport`;
const SHARE_URL = 'https://tickover.example/p/token';
const PAGE_HTML = '<h1>Ford Fiesta</h1>';

const UNSHARED_PASSPORT = {
  id: 'purchase-1',
  vehicleId: VEHICLE_ID,
  shared: false,
  shareUrl: null,
  summary: {
    verdict: { tone: 'warning', headline: '1 thing to look into', detail: 'History checked 8 Jan 2027.' },
    findings: [{ tone: 'warning', label: 'Finance', value: 'Outstanding' }],
  },
  records: [{ category: 'service', date: '2026-09-02', mileage: 48_000, workItems: ['brakeFluid'] }],
};
const SHARED_PASSPORT = { ...UNSHARED_PASSPORT, shared: true, shareUrl: SHARE_URL };

async function openPassport() {
  await openVehicleTab('Checks');
  await pressButton('Open Passport');
}

async function renderPassport(passport, purchaseOverrides = {}) {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  const purchase = {
    id: passport.id,
    vehicleId: VEHICLE_ID,
    code: 'passport',
    state: 'fulfilled',
    fetches: [],
  };
  app.api.respond(`GET /v1/vehicles/${VEHICLE_ID}/checks`, {
    checks: [{ code: 'recall', result: { recalls: [] }, fetchedAt: NOW }],
    purchases: [{ ...purchase, ...purchaseOverrides }],
  });
  app.api.respond(`GET ${PASSPORT_PATH}`, passport);
  app.api.respond(`GET ${PASSPORT_PATH}/document`, { html: PAGE_HTML });
  await renderApp(app);
  await openPassport();
  await screen.findByRole('button', { name: 'Share Passport' });
  return app;
}

describe('content', () => {
  it.each([
    ['the verdict', '1 thing to look into'],
    ['the MOT history', 'Passed · 28 Sep 2026'],
    ["the owner's records", '48,000 miles · Brake fluid'],
  ])('shows %s', async (_name, expectedText) => {
    await renderPassport(UNSHARED_PASSPORT);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no verdict while the checks are being fetched', async () => {
    await renderPassport(UNSHARED_PASSPORT, { state: 'paid' });

    expect(screen.getByText('Fetching your checks')).toBeOnTheScreen();
    expect(screen.queryByText('1 thing to look into')).not.toBeOnTheScreen();
  });

  it('draws the cached Passport on a cold start offline', async () => {
    const app = await renderPassport(SHARED_PASSPORT);
    await setOnline(app, false);
    await restartApp(app);

    await openPassport();

    expect(screen.getByText('1 thing to look into')).toBeOnTheScreen();
  });

  it('replaces the cached Passport after a refund', async () => {
    const { api } = await renderPassport(SHARED_PASSPORT);
    await pressButton('Back');
    api.respondWithError(`GET ${PASSPORT_PATH}`, 404, 'passport_not_owned');

    await pressButton('Open Passport');

    expect(await screen.findByText('No Passport yet')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('creates the link and opens the share sheet', async () => {
    const { api, services } = await renderPassport(UNSHARED_PASSPORT);
    api.respond(`PUT ${PASSPORT_PATH}/share`, SHARED_PASSPORT);

    await pressButton('Share Passport');

    await waitFor(() => expect(services.shareSheet.sharedLinks).toMatchObject([{ url: SHARE_URL }]));
  });

  it('reports a failure to create the link', async () => {
    const { api } = await renderPassport(UNSHARED_PASSPORT);
    api.failWithNetworkError(`PUT ${PASSPORT_PATH}/share`);

    await pressButton('Share Passport');

    expect(await screen.findByText(/We can't connect/)).toBeOnTheScreen();
  });

  it('shares an existing link offline', async () => {
    const app = await renderPassport(SHARED_PASSPORT);
    await setOnline(app, false);

    await pressButton('Share Passport');

    expect(app.services.shareSheet.sharedLinks).toMatchObject([{ url: SHARE_URL }]);
  });

  it('leads to the Sell tab', async () => {
    const { api } = await renderPassport(SHARED_PASSPORT);
    api.leavePending('GET /v1/sale-listings');

    await pressButton(/^Sell this car/);

    expect(await screen.findByRole('tab', { name: 'Sell' })).toBeSelected();
  });

  it('copies the link', async () => {
    const { services } = await renderPassport(SHARED_PASSPORT);

    await pressButton(/^Copy link/);

    expect(services.clipboard.text).toBe(SHARE_URL);
  });
});

describe('revoking', () => {
  it('removes the link once confirmed', async () => {
    const { api } = await renderPassport(SHARED_PASSPORT);
    api.respond(`DELETE ${PASSPORT_PATH}/share`, UNSHARED_PASSPORT);

    await pressButton(/^Revoke link/);
    await pressButton('Revoke');

    expect(await screen.findByText('Private')).toBeOnTheScreen();
    expect(screen.queryByText('Copy link')).not.toBeOnTheScreen();
  });

  it('sends no request when cancelled', async () => {
    const { api } = await renderPassport(SHARED_PASSPORT);

    await pressButton(/^Revoke link/);
    await pressButton('Cancel');

    expect(api.getRequests(`DELETE ${PASSPORT_PATH}/share`)).toEqual([]);
  });

  it('still reads "Shared" after the request fails', async () => {
    const { api } = await renderPassport(SHARED_PASSPORT);
    api.failWithNetworkError(`DELETE ${PASSPORT_PATH}/share`);

    await pressButton(/^Revoke link/);
    await pressButton('Revoke');

    expect(await screen.findByText(/We can't connect/)).toBeOnTheScreen();
    expect(screen.getByText('Shared')).toBeOnTheScreen();
  });
});

describe('document', () => {
  it('previews the page of an unshared Passport', async () => {
    await renderPassport(UNSHARED_PASSPORT);

    await pressButton(/^Preview/);
    await advanceTimers(100);

    expect(screen.getByLabelText('Car Passport')).toHaveTextContent(PAGE_HTML);
  });

  it("prints the server's HTML and nothing else", async () => {
    const { services } = await renderPassport(UNSHARED_PASSPORT);

    await pressButton(/^Passport PDF/);

    await waitFor(() => expect(services.pdfPrinter.printedHtml).toEqual([PAGE_HTML]));
  });

  it('names the shared PDF after the registration', async () => {
    const { services } = await renderPassport(UNSHARED_PASSPORT);

    await pressButton(/^Passport PDF/);

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Car Passport AB18CDE.pdf' }]),
    );
  });

  it('reports a failure to print', async () => {
    const { services } = await renderPassport(UNSHARED_PASSPORT);
    services.pdfPrinter.canPrint = false;

    await pressButton(/^Passport PDF/);

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});
