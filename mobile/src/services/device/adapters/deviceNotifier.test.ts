import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeKeyValueStore } from '../../../../../dev/fakes/FakeKeyValueStore';
import { createDeviceNotifier } from './deviceNotifier';
import { registerReminderRefreshTask } from './reminderRefreshTask';

jest.mock('expo-notifications');
jest.mock('./reminderRefreshTask');

const notifications = jest.mocked(Notifications);

const REMINDER = {
  id: 'reminder-1',
  vehicleId: 'vehicle-1',
  sendAt: '2027-01-21T09:00:00.000Z',
  title: 'MOT due in 7 days',
  body: 'AB12 CDE needs an MOT by 28 Jan 2027.',
};

const NOTIFICATION_REQUEST = {
  identifier: 'reminder-1',
  content: {
    title: 'MOT due in 7 days',
    body: 'AB12 CDE needs an MOT by 28 Jan 2027.',
    sound: true,
    data: { vehicleId: 'vehicle-1', sendAt: '2027-01-21T09:00:00.000Z' },
  },
  trigger: { type: 'date', date: new Date('2027-01-21T09:00:00.000Z'), channelId: 'reminders' },
};

function createNotifier(now = '2027-01-08T12:00:00.000Z') {
  return createDeviceNotifier({ getNow: () => new Date(now) }, new FakeKeyValueStore());
}

it('shows a notification that arrives in the foreground', async () => {
  createNotifier();

  const [handler] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('getPermissionStatus', () => {
  it.each([
    ['before the iOS prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['before the Android prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['after a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['after a final denial', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['with notifications disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('maps the response %s', async (_description, response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createNotifier().getPermissionStatus()).toBe(expected);
  });

  it('returns denied after one denial, although Android could prompt again', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    notifications.requestPermissionsAsync.mockResolvedValueOnce(response);
    notifications.getPermissionsAsync.mockResolvedValueOnce(response);
    const notifier = createNotifier();

    await notifier.registerDevice();

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });
});

describe.each(['granted', 'denied'])('registerDevice, when the permission is %s', (status) => {
  beforeEach(() => {
    notifications.requestPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain: true });
  });

  it('returns the status', async () => {
    expect(await createNotifier().registerDevice()).toBe(status);
  });

  it('registers the background task', async () => {
    await createNotifier().registerDevice();

    expect(registerReminderRefreshTask).toHaveBeenCalledTimes(1);
  });
});

it('creates a channel before the permission prompt, on Android only', async () => {
  const calls = [];
  notifications.setNotificationChannelAsync.mockImplementation(async (id) => calls.push(`channel ${id}`));
  notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    calls.push('prompt');
    return { status: 'granted' };
  });

  await createNotifier().registerDevice();

  expect(calls).toEqual(Platform.select({ android: ['channel reminders', 'prompt'], ios: ['prompt'] }));
});

describe('scheduling', () => {
  it("schedules a notification at sendAt under the reminder's id", async () => {
    await createNotifier().scheduleReminder(REMINDER);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(NOTIFICATION_REQUEST);
  });

  it('schedules nothing when sendAt has passed', async () => {
    await createNotifier('2027-01-21T09:00:01.000Z').scheduleReminder(REMINDER);

    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('cancels a notification by id', async () => {
    await createNotifier().cancelReminder('reminder-1');

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('lists only the notifications that are reminders', async () => {
    const otherRequest = { identifier: 'other', content: { title: 'Other' } };
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([otherRequest, NOTIFICATION_REQUEST]);

    expect(await createNotifier().listScheduledReminders()).toEqual([REMINDER]);
  });

  it('sets the alarm of each listed reminder once per launch, on Android only', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([NOTIFICATION_REQUEST]);
    const notifier = createNotifier();

    await notifier.listScheduledReminders();
    await notifier.listScheduledReminders();

    expect(notifications.scheduleNotificationAsync.mock.calls).toEqual(
      Platform.select({ android: [[NOTIFICATION_REQUEST]], ios: [] }),
    );
  });
});

describe('addOpenListener', () => {
  const responseListeners = new Set();
  let lastResponse;

  // The native module stores each response and also emits it.
  function emitTap() {
    const response = { notification: { request: NOTIFICATION_REQUEST } };
    lastResponse = response;
    for (const responseListener of responseListeners) responseListener(response);
  }

  beforeEach(() => {
    responseListeners.clear();
    lastResponse = null;
    notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
    notifications.addNotificationResponseReceivedListener.mockImplementation((responseListener) => {
      responseListeners.add(responseListener);
      return { remove: () => responseListeners.delete(responseListener) };
    });
  });

  it('reports the vehicleId of a tapped notification', () => {
    const listener = jest.fn();
    createNotifier().addOpenListener(listener);

    emitTap();

    expect(listener.mock.calls).toEqual([['vehicle-1']]);
  });

  it('reports a tap that launched the app', () => {
    const listener = jest.fn();
    emitTap();

    createNotifier().addOpenListener(listener);

    expect(listener.mock.calls).toEqual([['vehicle-1']]);
  });

  it('reports a launch tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    emitTap();
    createNotifier().addOpenListener(listener);

    emitTap();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a reported tap to a later listener', () => {
    const notifier = createNotifier();
    const laterListener = jest.fn();
    notifier.addOpenListener(jest.fn());
    emitTap();

    notifier.addOpenListener(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createNotifier().addOpenListener(listener);

    unsubscribe();
    emitTap();

    expect(listener).not.toHaveBeenCalled();
  });
});
