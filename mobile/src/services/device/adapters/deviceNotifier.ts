import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../clock';
import type { KeyValueStore } from '../keyValueStore';
import type { Notifier, ScheduledReminder } from '../notifier';
import type { PermissionStatus } from '../permission';
import { registerReminderRefreshTask } from './reminderRefreshTask';

const ANDROID_CHANNEL_ID = 'reminders';
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getPermissionStatus(keyValueStore: KeyValueStore): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return status;

  // Android 13 and later give the same `denied` response before the first prompt and after one denial.
  const hasPrompted = (await keyValueStore.getItem(HAS_PROMPTED_KEY)) !== null;
  return hasPrompted ? status : 'undetermined';
}

async function registerDevice(keyValueStore: KeyValueStore): Promise<PermissionStatus> {
  // Android 13 and later show the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { status } = await Notifications.requestPermissionsAsync();
  await keyValueStore.setItem(HAS_PROMPTED_KEY, 'true');
  // Registered after a denial too, because the user can grant the permission later in the system settings.
  await registerReminderRefreshTask();
  return status;
}

async function scheduleReminder(reminder: ScheduledReminder, now: Date): Promise<void> {
  const { id, vehicleId, sendAt, title, body } = reminder;
  const date = new Date(sendAt);
  // iOS rejects a trigger date in the past.
  if (date <= now) return Notifications.cancelScheduledNotificationAsync(id);

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // `sendAt` is stored in `data` because iOS lists a date trigger as a relative interval.
    content: { title, body, sound: true, data: { vehicleId, sendAt } },
    // Without the exact-alarm permission, Android sets an inexact alarm.
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL_ID },
  });
}

/** Returns null for a notification that `scheduleReminder` did not create. */
function parseReminder({ identifier, content }: Notifications.NotificationRequest): ScheduledReminder | null {
  const { vehicleId, sendAt } = content.data ?? {};
  if (typeof vehicleId !== 'string' || typeof sendAt !== 'string') return null;
  return { id: identifier, vehicleId, sendAt, title: content.title ?? '', body: content.body ?? '' };
}

async function listScheduledReminders(): Promise<ScheduledReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(parseReminder).filter((reminder) => reminder !== null);
}

/** Stopping the app by force cancels its Android alarms, while expo-notifications still lists them. */
async function restoreAndroidAlarms(now: Date): Promise<void> {
  for (const reminder of await listScheduledReminders()) {
    if (new Date(reminder.sendAt) > now) await scheduleReminder(reminder, now);
  }
}

function addOpenListener(listener: (vehicleId: string) => void): () => void {
  let lastReportedId: string | null = null;

  function reportResponse(response: Notifications.NotificationResponse): void {
    // The native module keeps the last response, which a later listener would otherwise report again.
    Notifications.clearLastNotificationResponse();

    const reminder = parseReminder(response.notification.request);
    // A tap that launched the app can arrive both as the last response and as an event.
    if (reminder === null || reminder.id === lastReportedId) return;
    lastReportedId = reminder.id;
    listener(reminder.vehicleId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(clock: Clock, keyValueStore: KeyValueStore): Notifier {
  // Without a handler, a notification that arrives while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  let shouldRestoreAlarms = Platform.OS === 'android';

  return {
    getPermissionStatus: () => getPermissionStatus(keyValueStore),
    registerDevice: () => registerDevice(keyValueStore),
    scheduleReminder: (reminder) => scheduleReminder(reminder, clock.getNow()),
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    async listScheduledReminders() {
      if (shouldRestoreAlarms) await restoreAndroidAlarms(clock.getNow());
      shouldRestoreAlarms = false;
      return listScheduledReminders();
    },
    addOpenListener,
  };
}
