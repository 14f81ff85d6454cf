import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { hashText } from '../../utils/tokens';
import { buildConfirmationEmail, buildDeclineEmail } from './emails';
import { sendBookingEmailJob } from './jobs';
import { findBookingByToken, lockBookingByToken, updateBookingState, type JoinedBookingRow } from './queries';

export const GARAGE_DECISIONS = ['confirm', 'decline'] as const;

const OUTCOMES = {
  confirm: { changes: { state: 'confirmed', cancelledBy: null }, buildEmail: buildConfirmationEmail },
  decline: { changes: { state: 'cancelled', cancelledBy: 'garage' }, buildEmail: buildDeclineEmail },
} as const;

export function findBookingRequest(
  context: ServerContext,
  token: string,
): Promise<JoinedBookingRow | undefined> {
  return findBookingByToken(context.database, hashText(token));
}

/** Changes nothing when the booking is cancelled, past or already as decided. A confirmed one can be declined. */
export async function applyGarageDecision(
  context: ServerContext,
  token: string,
  decision: (typeof GARAGE_DECISIONS)[number],
): Promise<void> {
  const { changes, buildEmail } = OUTCOMES[decision];

  await context.database.transaction(async (transaction) => {
    const booking = await lockBookingByToken(transaction, hashText(token));
    if (!booking || booking.slot <= context.clock.now()) return;
    if (booking.state === 'cancelled' || booking.state === changes.state) return;

    const decidedBooking = await updateBookingState(transaction, booking, changes);
    await enqueueJob(transaction, sendBookingEmailJob, buildEmail(decidedBooking));
  });
}
