import type { IsoDate } from '../common';
import type { ServiceType } from '../providers';
import type { RecordCategory } from '../records';
import { getEarliestMotDate } from '../vehicles';
import type { Booking } from './schemas';

/** The category of the record that a booking becomes. */
export const RECORD_CATEGORY_BY_SERVICE = {
  mot: 'mot',
  service: 'service',
  diagnostics: 'repair',
  repair: 'repair',
  brakes: 'repair',
  tyres: 'tyres',
  airConditioning: 'repair',
} as const satisfies Record<ServiceType, RecordCategory>;

/** A booking's state, refined by who cancelled it and by the passing of time. */
export type BookingStatus =
  'requested' | 'unanswered' | 'expired' | 'confirmed' | 'completed' | 'declined' | 'cancelled';

export function getBookingStatus(
  booking: Pick<Booking, 'state' | 'cancelledBy' | 'slot' | 'responseDueAt'>,
  now: Date,
): BookingStatus {
  if (booking.state === 'cancelled') return booking.cancelledBy === 'garage' ? 'declined' : 'cancelled';

  const hasSlotPassed = new Date(booking.slot) <= now;
  if (booking.state === 'confirmed') return hasSlotPassed ? 'completed' : 'confirmed';
  if (hasSlotPassed) return 'expired';
  return new Date(booking.responseDueAt) <= now ? 'unanswered' : 'requested';
}

/** True while the booking holds a future slot. */
export function isBookingUpcoming(booking: Pick<Booking, 'state' | 'slot'>, now: Date): boolean {
  return booking.state !== 'cancelled' && new Date(booking.slot) > now;
}

export function getMotSlotTiming(date: IsoDate, motDue: IsoDate): 'tooEarly' | 'inWindow' | 'afterExpiry' {
  if (date > motDue) return 'afterExpiry';
  return date < getEarliestMotDate(motDue) ? 'tooEarly' : 'inWindow';
}
