import { formatRegistration, getVehicleName } from '@tickover/contracts/vehicles';

import { buildMessageId, renderEmail } from '../../rendering/renderEmail';
import type { EmailMessage } from '../../services/mailer';
import type { DueReminder } from './queries';
import { describeVehicle, type ReminderWording } from './wording';

export function buildReminderEmail(
  reminder: DueReminder,
  wording: ReminderWording,
  publicUrl: string,
): EmailMessage {
  const message = renderEmail(reminder.email, {
    subject: `${wording.headline} – ${describeVehicle(reminder)}`,
    heading: wording.headline,
    vehicle: { plate: formatRegistration(reminder.registration), name: getVehicleName(reminder) },
    paragraphs: [wording.summary, wording.advice],
    action: wording.action,
    unsubscribeUrl: `${publicUrl}/unsubscribe/${reminder.unsubscribeToken}`,
  });
  return { ...message, messageId: buildMessageId(`reminder-${reminder.id}`, publicUrl) };
}
