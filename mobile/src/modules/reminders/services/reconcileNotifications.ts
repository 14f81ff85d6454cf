import type { Notifier, ScheduledReminder } from '../../../services/device/notifier';

let previousReconciliation = Promise.resolve();

function isSameNotification(first: ScheduledReminder, second: ScheduledReminder): boolean {
  return (
    first.id === second.id &&
    first.sendAt === second.sendAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

async function applyDifferences(notifier: Notifier, reminders: ScheduledReminder[]): Promise<void> {
  const scheduledReminders = await notifier.listScheduledReminders();

  for (const scheduled of scheduledReminders) {
    const isStillDue = reminders.some((reminder) => reminder.id === scheduled.id);
    if (!isStillDue) await notifier.cancelReminder(scheduled.id);
  }
  for (const reminder of reminders) {
    const isScheduled = scheduledReminders.some((scheduled) => isSameNotification(scheduled, reminder));
    if (!isScheduled) await notifier.scheduleReminder(reminder);
  }
}

/** Makes the phone's scheduled notifications equal `reminders`. Calls run in order, so the last one wins. */
export function reconcileNotifications(notifier: Notifier, reminders: ScheduledReminder[]): Promise<void> {
  const runReconciliation = () => applyDifferences(notifier, reminders);
  previousReconciliation = previousReconciliation.then(runReconciliation, runReconciliation);
  return previousReconciliation;
}
