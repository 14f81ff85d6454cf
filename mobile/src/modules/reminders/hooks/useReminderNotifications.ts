import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useAccount } from '../../account/hooks/useAccount';
import { reconcileNotifications } from '../services/reconcileNotifications';
import { useNotificationPermission } from './useNotificationPermission';
import { useUpcomingReminders } from './useUpcomingReminders';

/** Keeps the phone's local notifications equal to the server's list of upcoming reminders. */
export function useReminderNotifications(): void {
  const { notifier, clock } = useServices();
  const { status, registerDevice } = useNotificationPermission();
  const { data: reminders, dataUpdatedAt } = useUpcomingReminders();
  const isEnabled = useAccount().data?.notificationsEnabled;
  const isGranted = status === 'granted';

  // Android 12 and earlier grant the permission without a prompt, and still need the background refresh.
  useEffect(() => {
    if (isGranted) registerDevice();
  }, [isGranted, registerDevice]);

  // `dataUpdatedAt` repeats the reconciliation after each fetch, which also retries a failed one.
  useEffect(() => {
    if (!isGranted || reminders === undefined || isEnabled === undefined) return;

    const now = clock.getNow().toISOString();
    const futureReminders = isEnabled ? reminders.filter((reminder) => reminder.sendAt > now) : [];
    void reconcileNotifications(notifier, futureReminders);
  }, [isGranted, isEnabled, reminders, dataUpdatedAt, notifier, clock]);
}
