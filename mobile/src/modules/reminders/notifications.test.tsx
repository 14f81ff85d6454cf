import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildReminder, buildUser, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { advanceTimers, createTestApp, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { refreshRemindersInBackground } from './services/refreshRemindersInBackground';

const PROMPT_TITLE = 'Get reminders on this phone?';

function createAppWithReminder({ permissionStatus = 'granted', ...options } = {}) {
  const app = createTestApp({ vehicles: [buildVehicle()], ...options });
  app.api.respond('GET /v1/reminders', buildPage([buildReminder()]));
  app.services.notifier.permissionStatus = permissionStatus;
  return app;
}

function getScheduledIds({ services }) {
  return services.notifier.scheduledReminders.map(({ id }) => id);
}

describe('reconciliation', () => {
  it("replaces the scheduled notifications with the server's list", async () => {
    const app = createAppWithReminder();
    await app.services.notifier.scheduleReminder(buildReminder({ id: 'cancelled-reminder' }));

    await renderApp(app);

    await waitFor(() => expect(getScheduledIds(app)).toEqual(['reminder-1']));
  });

  it('runs again when the app returns to the foreground', async () => {
    const app = await renderApp(createAppWithReminder());
    await waitFor(() => expect(getScheduledIds(app)).toEqual(['reminder-1']));
    app.api.respond('GET /v1/reminders', buildPage([buildReminder({ id: 'reminder-2' })]));

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(getScheduledIds(app)).toEqual(['reminder-2']));
  });

  it('cancels every notification when notificationsEnabled is false', async () => {
    const app = createAppWithReminder({ user: buildUser({ notificationsEnabled: false }) });
    await app.services.notifier.scheduleReminder(buildReminder());

    await renderApp(app);

    await waitFor(() => expect(getScheduledIds(app)).toEqual([]));
  });

  it('runs in the background task without the app', async () => {
    const app = createAppWithReminder();

    await refreshRemindersInBackground(app.services);

    expect(getScheduledIds(app)).toEqual(['reminder-1']);
  });

  it('makes no background request while signed out', async () => {
    const app = createAppWithReminder({ user: null });

    await refreshRemindersInBackground(app.services);

    expect(app.api.getRequests('GET /v1/account')).toEqual([]);
  });
});

describe('permission prompt', () => {
  it('is not shown while the garage is empty', async () => {
    await renderApp(createAppWithReminder({ permissionStatus: 'undetermined', vehicles: [] }));

    await screen.findByText('Add your first car');
    await advanceTimers(1_000);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('schedules the reminders when it is accepted', async () => {
    const app = await renderApp(createAppWithReminder({ permissionStatus: 'undetermined' }));

    await pressButton('Turn on reminders');

    await waitFor(() => expect(getScheduledIds(app)).toEqual(['reminder-1']));
  });

  it('is not shown again after it is declined', async () => {
    const app = await renderApp(createAppWithReminder({ permissionStatus: 'undetermined' }));

    await pressButton('Not now');
    await restartApp(app);
    await advanceTimers(1_000);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

it('opens the vehicle of the notification that launched the app', async () => {
  const app = createAppWithReminder();
  app.services.notifier.tapNotification(VEHICLE_ID);

  await renderApp(app);

  expect(await screen.findByRole('button', { name: 'Edit car' })).toBeOnTheScreen();
});
