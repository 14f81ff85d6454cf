import { act, screen } from '@testing-library/react-native';

import { respondWithSubscription } from '../../../test/billing';
import { buildPage, NOW } from '../../../test/builders';
import {
  COVER,
  createHelpNowApp,
  openHelpNow,
  startFlow,
  UPLOAD_DELAY_MS,
} from '../../../test/incidentFlows';
import {
  advanceTimers,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const TRIAL_END = '2027-01-08T12:00:00.001Z';

describe('the Help Now tab', () => {
  it('calls 999 in two taps from the Garage with no car, plan or connection', async () => {
    const app = createTestApp();
    respondWithSubscription(app.api, { state: 'expired', trialEndsAt: NOW });
    await renderApp(app);
    await setOnline(app, false);

    await pressControl('tab', 'Help Now');
    await pressButton('Call 999');

    expect(app.services.linkOpener.openedUrls).toEqual(['tel:999']);
  });

  it('shows the breakdown cover after it is saved', async () => {
    const app = createHelpNowApp();
    app.api.respond('PUT /v1/breakdown-cover', ({ body }) => ({ cover: body }));
    await openHelpNow(app);

    await pressButton(/^Your breakdown cover/);
    await fillField('Provider', 'Roadside Club');
    await fillField('Breakdown phone number', '0808 157 0500');
    await pressButton('Save cover');

    expect(await screen.findByRole('button', { name: /^Call Roadside Club/ })).toBeOnTheScreen();
  });
});

describe('the trial', () => {
  it('does not start when the tab or the safety advice is opened', async () => {
    const app = createHelpNowApp();
    await openHelpNow(app);

    await pressButton(/^Stopped on a motorway/);

    await screen.findByText('Wait behind the barrier');
    expect(app.api.getRequests('POST /v1/subscription/trial')).toEqual([]);
  });

  it('starts offline, and is reported with its original time', async () => {
    const app = createHelpNowApp();
    await openHelpNow(app);
    await setOnline(app, false);
    await pressButton(/^Breakdown, /);
    await screen.findByText('Your 14-day free trial of Help Now has started.');

    app.services.clock.setNow('2027-01-10T09:00:00.000Z');
    await setOnline(app, true);
    await advanceTimers(0);

    expect(app.api.getRequests('POST /v1/subscription/trial')).toMatchObject([{ body: { startedAt: NOW } }]);
  });

  it('warns before it ends', async () => {
    const app = createHelpNowApp();
    respondWithSubscription(app.api, { state: 'trial', trialEndsAt: '2027-01-10T12:00:00.000Z' });

    await openHelpNow(app);

    expect(await screen.findByText(/you'll need Basic or above/)).toBeOnTheScreen();
  });

  it.each([
    [NOW, 'Kennet Recovery'],
    [TRIAL_END, /^With Basic/],
  ])('follows the safety advice at %s with %s', async (now, expectedText) => {
    const app = createHelpNowApp();
    respondWithSubscription(app.api, { state: 'trial', trialEndsAt: TRIAL_END });
    app.services.clock.setNow(now);
    await openHelpNow(app);

    await startFlow('Breakdown');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not lock a flow that is in progress when it ends', async () => {
    const app = createHelpNowApp();
    respondWithSubscription(app.api, { state: 'trial', trialEndsAt: TRIAL_END });
    await openHelpNow(app);
    await startFlow('Breakdown');
    await pressButton('Back');
    app.services.clock.setNow('2027-01-08T13:00:00.000Z');
    await advanceTimers(60_000);
    await screen.findByText('Your free trial has ended');

    await pressButton(/^Breakdown, /);

    expect(await screen.findByText('Kennet Recovery')).toBeOnTheScreen();
  });
});

describe('a breakdown', () => {
  it('calls recovery in four taps from the Garage', async () => {
    const app = await renderApp(createHelpNowApp());

    await pressControl('tab', 'Help Now');
    await pressButton(/^Breakdown, /);
    await pressButton("I'm safe, find recovery");
    await pressButton(/^Call Kennet Recovery/);

    expect(app.services.linkOpener.openedUrls).toEqual(['tel:01184960100']);
  });

  it('lists the cover and nationwide numbers for a subscriber after an offline cold start', async () => {
    const app = createHelpNowApp();
    app.api.respond('GET /v1/breakdown-cover', { cover: COVER });
    respondWithSubscription(app.api, { plan: 'basic', trialEndsAt: NOW });
    await renderApp(app);
    await setOnline(app, false);
    app.services.clock.setNow('2027-03-01T12:00:00.000Z');
    await restartApp(app);

    await pressControl('tab', 'Help Now');
    await startFlow('Breakdown');

    expect(screen.getAllByRole('button', { name: /^Call (Roadside Club|AA|RAC|Green Flag),/ })).toHaveLength(
      4,
    );
  });

  it.each([
    ['denied', /^Location is off/],
    ['timeout', /^We couldn't find you in time/],
  ])('asks for a postcode when the position is %s', async (status, expectedText) => {
    const app = createHelpNowApp();
    app.services.locator.result = { status };
    await openHelpNow(app);

    await startFlow('Breakdown');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a new position when it is reopened hours later', async () => {
    const app = createHelpNowApp();
    await openHelpNow(app);
    await startFlow('Breakdown');
    await pressButton('Back');
    app.services.clock.setNow('2027-01-08T15:00:00.000Z');
    app.services.locator.result = { status: 'found', position: { lat: 53, lng: -2, accuracyMetres: 10 } };

    await pressButton(/^Breakdown, /);
    await pressButton('Update location');

    expect(await screen.findByText(/^53.00000 north/)).toBeOnTheScreen();
  });

  it('warns that a position with accuracyMetres=3000 is approximate', async () => {
    const app = createHelpNowApp();
    app.services.locator.result = { status: 'found', position: { lat: 53, lng: -2, accuracyMetres: 3_000 } };
    await openHelpNow(app);

    await startFlow('Breakdown');

    expect(await screen.findByText('This is only a rough position')).toBeOnTheScreen();
  });

  it('suggests a nationwide service when no nearby firm has a phone number', async () => {
    const app = createHelpNowApp();
    app.api.respond('GET /v1/providers', buildPage([{ id: 'nearby-1', phone: null, distanceMiles: 1 }]));
    await openHelpNow(app);

    await startFlow('Breakdown');

    expect(await screen.findByText(/Try a nationwide service/)).toBeOnTheScreen();
  });

  it('stores a typed postcode, and neither its centroid nor a position that arrives later', async () => {
    const app = createHelpNowApp();
    let resolvePosition;
    app.services.locator.result = new Promise((resolve) => (resolvePosition = resolve));
    app.api.respond('GET /v1/postcodes/RG11AA', { lat: 51.45, lng: -0.97, isApproximate: true });
    await openHelpNow(app);
    await startFlow('Breakdown');

    await fillField('Postcode', 'rg11aa');
    await pressButton('Use this postcode');
    await screen.findByText('Kennet Recovery');
    await act(async () =>
      resolvePosition({ status: 'found', position: { lat: 52, lng: -1, accuracyMetres: 900 } }),
    );
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([{ postcode: 'RG1 1AA', lat: null, lng: null }]);
  });
});
