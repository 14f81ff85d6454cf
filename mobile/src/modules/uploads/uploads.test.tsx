import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import {
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import { enqueueUpload } from './services/uploadQueue';

const ROUTE = 'PUT /v1/notes/a';

/** Opens More with one upload queued offline. */
async function renderWithUpload() {
  const app = await renderApp(createTestApp());
  await setOnline(app, false);
  await pressControl('tab', 'More');
  await act(async () =>
    enqueueUpload({
      kind: 'note',
      entityId: 'a',
      label: 'Service',
      method: 'PUT',
      url: '/v1/notes/a',
      queryKeys: [],
      editRoute: { name: 'About' },
    }),
  );
  return app;
}

async function openRejectedUpload() {
  const app = await renderWithUpload();
  app.api.respondWithError(ROUTE, 404, 'not_found');
  await setOnline(app, true);
  await screen.findByText("1 change couldn't be uploaded");
  await pressButton('See uploads');
  return app;
}

async function signInAfterRejectedToken(user) {
  const app = await renderWithUpload();
  app.api.respondWithError(ROUTE, 401, 'unauthenticated');
  app.api.respond('POST /v1/auth/codes');
  app.api.respond('POST /v1/auth/tokens', { token: 'new-token', user });
  await setOnline(app, true);
  await fillField('Email address', user.email);
  app.api.respond(ROUTE);
  await pressButton(/code$/);
  await fillField('6-digit code', '123456');
  await screen.findByText('Add your first car');
  return app.api.getRequests(ROUTE).map(({ headers }) => headers.Authorization);
}

it('sends a waiting upload once after a restart', async () => {
  const app = await renderWithUpload();
  app.api.respond(ROUTE);

  await restartApp(app);
  await setOnline(app, true);
  await restartApp(app);

  expect(app.api.getRequests(ROUTE)).toHaveLength(1);
});

describe('a rejected upload', () => {
  it('shows its reason', async () => {
    await openRejectedUpload();

    expect(await screen.findByText("We couldn't find that. It may have been removed.")).toBeOnTheScreen();
  });

  it('opens its editRoute with Fix', async () => {
    await openRejectedUpload();

    await pressButton('Fix: Service');

    expect(await screen.findByText('Privacy policy')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { api } = await openRejectedUpload();
    api.respond(ROUTE);

    await pressButton('Try again: Service');

    expect(await screen.findByText('All uploaded')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await openRejectedUpload();

    await pressButton('Discard: Service');
    await pressButton('Discard');

    expect(await screen.findByText('All uploaded')).toBeOnTheScreen();
  });
});

describe('after a rejected token', () => {
  it('sends the queue when the same account signs in', async () => {
    expect(await signInAfterRejectedToken(buildUser())).toEqual(['Bearer test-token', 'Bearer new-token']);
  });

  it('does not send the queue to another account', async () => {
    expect(await signInAfterRejectedToken(buildUser({ id: 'other-user' }))).toEqual(['Bearer test-token']);
  });
});

it("deletes the phone's files when the user signs out despite a waiting upload", async () => {
  const { api, services } = await renderWithUpload();
  api.respond('DELETE /v1/auth/tokens/current');
  await services.fileStore.importFile('data:,photo', 'account/1.jpg');

  await pressButton(/^Settings/);
  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await waitFor(() => expect(services.fileCache.wasCleared).toBe(true));
  expect(services.fileStore.files).toEqual({});
});
