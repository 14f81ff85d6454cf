import { screen } from '@testing-library/react-native';

import { buildUser, buildVehicle } from '../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

function createSignedOutApp() {
  const app = createTestApp({ user: null });
  app.api.respond('POST /v1/auth/codes', {});
  app.api.respond('POST /v1/auth/tokens', { token: 'new-token', user: buildUser() });
  return app;
}

async function requestCode(email = 'sam@example.com') {
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

describe('introduction', () => {
  it('is not shown again after it is skipped', async () => {
    const app = createSignedOutApp();
    app.services.keyValueStore.items.clear();
    await renderApp(app);

    await pressButton('Skip');
    await restartApp(app);

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('ends at sign-in', async () => {
    const app = createSignedOutApp();
    app.services.keyValueStore.items.clear();
    await renderApp(app);

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Get started');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('normalizes the case and spaces of the email address', async () => {
    const { api } = await renderApp(createSignedOutApp());

    await requestCode(' Sam@Example.COM ');

    expect(api.getRequests('POST /v1/auth/codes')[0].body).toEqual({ email: 'sam@example.com' });
  });

  it('shows an inline error for an invalid email address', async () => {
    await renderApp(createSignedOutApp());

    await requestCode('sam');

    expect(await screen.findByText('Enter an email address, like you@example.com')).toBeOnTheScreen();
  });

  it('shows "Connect to sign in" when the server is unreachable', async () => {
    const { api } = await renderApp(createSignedOutApp());
    api.failWithNetworkError('POST /v1/auth/codes');

    await requestCode();

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  it('submits a pasted code that contains a space', async () => {
    const { api } = await renderApp(createSignedOutApp());
    await requestCode();

    await fillField('6-digit code', '123 456');

    await screen.findByText('Add your first car');
    expect(api.getRequests('POST /v1/auth/tokens')[0].body).toEqual({
      email: 'sam@example.com',
      code: '123456',
    });
  });

  it('stores the token only in the token store', async () => {
    const { services } = await renderApp(createSignedOutApp());
    await requestCode();

    await fillField('6-digit code', '123456');
    await advanceTimers(1_000);

    expect(await services.tokenStore.getToken()).toBe('new-token');
    expect([...services.keyValueStore.items.values()].join()).not.toContain('new-token');
  });

  it('shows an error for a wrong code', async () => {
    const { api } = await renderApp(createSignedOutApp());
    api.respondWithError('POST /v1/auth/tokens', 401, 'invalid_code');
    await requestCode();

    await fillField('6-digit code', '000000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('offers a new code after the countdown', async () => {
    const { api, services } = await renderApp(createSignedOutApp());
    await requestCode();
    await screen.findByText('You can ask for a new code in 30s');

    services.clock.setNow('2027-01-08T12:00:30.000Z');
    await advanceTimers(1_000);
    await pressButton('Send a new code');

    expect(api.getRequests('POST /v1/auth/codes')).toHaveLength(2);
  });

  it('ignores a keychain token of an earlier installation', async () => {
    const app = createSignedOutApp();
    await app.services.tokenStore.saveToken('old-token');

    await renderApp(app);

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('a rejected token', () => {
  async function signInAfterRejection(user) {
    const app = await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
    await screen.findByText('Ford Fiesta');
    app.api.respondWithError('GET /v1/vehicles', 401, 'unauthenticated');
    await advanceTimers(60_000);
    await restartApp(app);
    await screen.findByText(/You've been signed out/);

    app.api.leavePending('GET /v1/vehicles');
    app.api.respond('POST /v1/auth/codes', {});
    app.api.respond('POST /v1/auth/tokens', { token: 'new-token', user });
    await requestCode(user.email);
    await fillField('6-digit code', '123456');
    await screen.findByRole('heading', { name: 'Garage' });
  }

  it('keeps the cache when the same account signs in again', async () => {
    await signInAfterRejection(buildUser());

    expect(await screen.findByText('Ford Fiesta')).toBeOnTheScreen();
  });

  it('clears the cache when another account signs in', async () => {
    await signInAfterRejection(buildUser({ id: 'other-user', email: 'alex@example.com' }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
