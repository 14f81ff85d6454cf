import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildReminder, buildUser, buildVehicle } from '../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  openMoreRow,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function renderSettings() {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  app.api.respond('GET /v1/reminders', buildPage([buildReminder()]));
  app.api.respond('PATCH /v1/account', ({ body }) => buildUser(body));
  app.api.respond('DELETE /v1/auth/tokens/current');
  await renderApp(app);
  await openMoreRow(/^Settings/);
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Email address');
}

it('adds a lead time', async () => {
  const { api } = await renderSettings();

  await pressControl('checkbox', '14 days');

  expect(api.getRequests('PATCH /v1/account')[0].body).toEqual({ reminderLeadDays: [30, 7, 1, 14] });
});

it('shows a changed setting before the server responds', async () => {
  const { api } = await renderSettings();
  api.leavePending('PATCH /v1/account');

  await pressControl('checkbox', '14 days');

  await waitFor(() => expect(screen.getByRole('checkbox', { name: '14 days' })).toBeChecked());
});

it('reverts a setting that fails to save', async () => {
  const { api } = await renderSettings();
  api.failWithNetworkError('PATCH /v1/account');

  await pressControl('checkbox', '14 days');

  await screen.findByText(/We can't connect/);
  await waitFor(() => expect(screen.getByRole('checkbox', { name: '14 days' })).not.toBeChecked());
});

it('keeps the theme across a restart', async () => {
  const app = await renderSettings();

  await pressControl('radio', 'Dark');
  await restartApp(app);

  expect(await screen.findByText('Ford Fiesta')).toHaveStyle({ color: '#F0F4FF' });
});

it("applies the theme to the system's views", async () => {
  const { services } = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(services.appearance.colorScheme).toBe('dark');
});

it('revokes the token on sign-out', async () => {
  const { api } = await renderSettings();

  await signOut();

  expect(api.getRequests('DELETE /v1/auth/tokens/current')[0].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

it('deletes the token on sign-out when the server is unreachable', async () => {
  const { api, services } = await renderSettings();
  api.failWithNetworkError('DELETE /v1/auth/tokens/current');

  await signOut();

  expect(await services.tokenStore.getToken()).toBeNull();
});

it("removes the account's data from storage on sign-out", async () => {
  const { services } = await renderSettings();

  await signOut();
  await advanceTimers(1_000);

  expect([...services.keyValueStore.items.values()].join()).not.toMatch(/AB18CDE|sam@example.com/);
});

it('cancels scheduled notifications on sign-out', async () => {
  const { services } = await renderSettings();
  await waitFor(() => expect(services.notifier.scheduledReminders).toHaveLength(1));

  await signOut();

  expect(services.notifier.scheduledReminders).toEqual([]);
});

it('returns to sign-in after the account is deleted', async () => {
  const { api } = await renderSettings();
  api.respond('DELETE /v1/account');

  await pressButton(/^Delete account/);
  await pressButton('Delete my account');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('opens the configured privacy policy from About', async () => {
  const { services } = await renderApp();
  await openMoreRow(/^About/);

  await pressControl('link', 'Privacy policy');

  expect(services.linkOpener.openedUrls).toEqual(['https://tickover.example/privacy']);
});
