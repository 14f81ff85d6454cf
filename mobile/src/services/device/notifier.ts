import type { UpcomingReminder } from '@tickover/contracts/reminders';

import type { PermissionStatus } from './permission';

export type ScheduledReminder = Pick<UpcomingReminder, 'id' | 'vehicleId' | 'sendAt' | 'title' | 'body'>;

/** Delivers reminders as local notifications, with no push service. */
export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Requests the notification permission and registers the background refresh. Idempotent. */
  registerDevice(): Promise<PermissionStatus>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  listScheduledReminders(): Promise<ScheduledReminder[]>;
  /** Reports each tapped notification, including one that launched the app. Returns the unsubscribe function. */
  addOpenListener(listener: (vehicleId: string) => void): () => void;
}
