import { z } from 'zod';

import type { Job } from '../../jobs/job';
import { buildMessageId } from '../../rendering/renderEmail';

const payloadSchema = z.object({
  /** Unique to the booking and the event; it becomes the Message-ID. */
  key: z.string(),
  to: z.string(),
  replyTo: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});
export type BookingEmail = z.infer<typeof payloadSchema>;

/** The payload is the whole message, because deleting an account deletes its bookings before this job runs. */
export const sendBookingEmailJob: Job<BookingEmail> = {
  name: 'sendBookingEmail',
  payloadSchema,
  run: ({ mailer, config }, { key, ...message }) =>
    mailer.sendEmail({ ...message, messageId: buildMessageId(`booking-${key}`, config.publicUrl) }),
};
