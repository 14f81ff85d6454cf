import type { IsoDate } from '@tickover/contracts/common';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { MAX_CRON_RUN_DURATION_MS } from '../../jobs/job';
import { toUkDate } from '../../utils/ukTime';
import { buildReminderEmail } from './emails';
import { getReminderKey } from './planReminders';
import { claimDueReminders, updateReminderStates, recordFailedAttempt, type DueReminder } from './queries';
import { getReminderWording, type ReminderWording } from './wording';

/** The number of messages in flight, and therefore the most that a crashed run repeats. */
const BATCH_SIZE = 250;
const MAX_RETRY_DELAY_MINUTES = 60;

/** A day's reminders share a few wordings, and formatting their dates is the costliest step of a dispatch. */
function memoizeWording(today: IsoDate) {
  const wordingByKey = new Map<string, ReminderWording>();

  return (reminder: DueReminder): ReminderWording => {
    // A service reminder names its own vehicle's tasks, so its wording cannot be shared.
    if (reminder.kind === 'service') return getReminderWording(reminder, today, reminder.serviceDeadlines);

    const key = getReminderKey(reminder);
    const wording = wordingByKey.get(key) ?? getReminderWording(reminder, today);
    wordingByKey.set(key, wording);
    return wording;
  };
}

/** Sends the emails concurrently and returns the reminders whose delivery failed. */
async function sendEmails(context: ServerContext, reminders: DueReminder[]): Promise<Set<DueReminder>> {
  const getWording = memoizeWording(toUkDate(context.clock.now()));
  const failedReminders = new Set<DueReminder>();

  await Promise.all(
    reminders.map(async (reminder) => {
      try {
        const email = buildReminderEmail(reminder, getWording(reminder), context.config.publicUrl);
        await context.mailer.sendEmail(email);
      } catch (error) {
        context.logger.warn({ err: error, reminderId: reminder.id }, 'Reminder email failed');
        failedReminders.add(reminder);
      }
    }),
  );
  return failedReminders;
}

/** The row locks last until the outcomes commit. After a crash PostgreSQL releases them for another worker. */
async function dispatchBatch(context: ServerContext, transaction: Transaction) {
  const batch = await claimDueReminders(transaction, context.clock.now(), BATCH_SIZE);
  const supersededIds = batch.filter((reminder) => reminder.isSuperseded).map(({ id }) => id);
  const currentReminders = batch.filter((reminder) => !reminder.isSuperseded);

  // With emails switched off, the phone's notification is the delivery.
  const emailReminders = currentReminders.filter((reminder) => reminder.emailRemindersEnabled);
  const failedReminders = await sendEmails(context, emailReminders);
  const sentIds = currentReminders.filter((reminder) => !failedReminders.has(reminder)).map(({ id }) => id);

  await updateReminderStates(transaction, supersededIds, 'cancelled');
  await updateReminderStates(transaction, sentIds, 'sent');
  for (const { id, failedAttemptCount } of failedReminders) {
    const delayMinutes = Math.min(2 ** failedAttemptCount, MAX_RETRY_DELAY_MINUTES);
    await recordFailedAttempt(transaction, id, addMinutes(context.clock.now(), delayMinutes));
  }
  return batch.length;
}

/** Emails the reminders that are due. Any number of workers can run it at once. */
export async function dispatchDueReminders(context: ServerContext): Promise<void> {
  const deadlineMs = context.clock.now().getTime() + MAX_CRON_RUN_DURATION_MS;

  while (context.clock.now().getTime() < deadlineMs) {
    const claimedCount = await context.database.transaction((transaction) =>
      dispatchBatch(context, transaction),
    );
    if (claimedCount < BATCH_SIZE) return;
  }
}
