import { formatDate } from '@tickover/contracts/common';
import type { ReminderKind } from '@tickover/contracts/reminders';

import type { VehicleData } from '../../../services/answerService';
import { formatUkDate } from '../../../utils/ukTime';
import { formatList, joinParagraphs } from '../answers/wording';
import type { Intent } from '../intent';

const KIND_LABELS: Record<ReminderKind, string> = {
  mot: 'MOT',
  tax: 'Tax',
  insurance: 'Insurance',
  service: 'Service',
};

async function describeChannels(data: VehicleData): Promise<string> {
  const { notificationsEnabled, emailRemindersEnabled } = await data.getReminderSettings();
  return `Notifications are ${notificationsEnabled ? 'on' : 'off'} and emails are ${emailRemindersEnabled ? 'on' : 'off'}.`;
}

export const remindersIntent: Intent = {
  name: 'reminders',
  keywords: `
    reminder, will before, warning before, will email, will warning, told before, will message, will hear`,
  examples: [
    'what reminders do i have',
    'reminders',
    'when is my next reminder',
    'are my reminders on',
    'will you remind me about the mot',
    'will i get a reminder before the tax is due',
    'is there a reminder set for the insurance',
    'when will i be reminded',
    'have i got an mot reminder',
    'any upcoming reminders',
    'what alerts are set up',
    'are notifications turned on',
    'will the app warn me before my mot runs out',
    'how many days before do you remind me',
    'do i get email reminders',
    'is a service reminder scheduled',
    'when will you send the tax reminder',
    'will i be notified when the insurance is due',
    'list my reminders',
    'how far in advance are the reminders',
    'are reminders switched on',
    'remind me before the mot',
    'will you tell me before my mot is due',
    'what reminders are set',
    'do i get a nudge about the tax',
    'have i got any reminders set up',
    'when will you remind me about my tax',
    'what reminders have i got coming up',
    'will it alert me when tax is due',
    'are my mot reminders turned on',
    'will i get reminded about the insurance',
    'any reminders due',
    'whens my mot reminder',
    'have i set a reminder for the service',
    'when do my reminders go off',
    'will you give me a heads up before the mot',
    'how much notice do i get before the tax is due',
    'will i get a warning before it expires',
    'will you let me know when the mot is due',
    'will you email me about the tax',
    'do i get told before the insurance runs out',
    'when will i hear from you about the mot',
    'how early do you warn me',
    'which notifications will i get',
    'is the tax reminder set',
    'have you sent me a reminder',
    'will the app message me before the service',
    'will you remind me before the mot runs out',
    'whens my next reminder due',
    'when will the insurance reminder come',
    'are reminders enabled',
    'is the insurance reminder on',
    'do you send mot reminders',
    'when will i next get notified',
    'will you remind me when the tax is due',
    'any reminders set',
    'when do you remind me',
    'is my mot reminder set',
    'will i get an alert for the tax',
  ],
  entityNames: ['categories'],
  async composeAnswer(data) {
    const reminders = await data.listScheduledReminders();
    const lines = reminders
      .filter((reminder) => reminder === reminders.find(({ kind }) => kind === reminder.kind))
      .map(
        ({ kind, sendAt, dueDate }) =>
          `${formatUkDate(sendAt)}: ${KIND_LABELS[kind]} due on ${formatDate(dueDate)}`,
      );
    return {
      text: joinParagraphs(
        lines.length === 0
          ? 'No reminders are scheduled for this car.'
          : formatList('Your next reminders are:', lines),
        await describeChannels(data),
      ),
      fieldsUsed: ['reminders'],
      links: [{ target: 'settings', label: 'Change reminders' }],
    };
  },
};
