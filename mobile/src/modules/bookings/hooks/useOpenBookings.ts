import { getBookingStatus, isBookingUpcoming, type Booking } from '@tickover/contracts/bookings';
import { countDaysBetween, toIsoDate } from '@tickover/contracts/common';

import { useNow } from '../../../hooks/useNow';
import { useBookings } from './useBookings';

const RECORD_PROMPT_DAYS = 30;

function isAwaitingRecord(booking: Booking, now: Date): boolean {
  if (booking.hasRecord || getBookingStatus(booking, now) !== 'completed') return false;
  return countDaysBetween(booking.date, toIsoDate(now)) <= RECORD_PROMPT_DAYS;
}

/** The vehicle's upcoming bookings, and its recently completed ones that have no record, earliest first. */
export function useOpenBookings(vehicleId: string): Booking[] {
  const now = useNow();
  const { bookings } = useBookings();
  return bookings
    .filter((booking) => booking.vehicleId === vehicleId)
    .filter((booking) => isBookingUpcoming(booking, now) || isAwaitingRecord(booking, now))
    .sort((first, second) => Date.parse(first.slot) - Date.parse(second.slot));
}
