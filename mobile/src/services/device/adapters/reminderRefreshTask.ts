import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system stores the registration under this name, across app updates. */
const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/** Must be called while the entry module loads, because a background launch renders no component. */
export function defineReminderRefreshTask(refreshReminders: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshReminders();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Does nothing when the task is already registered, or when the system restricts background work. */
export function registerReminderRefreshTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
