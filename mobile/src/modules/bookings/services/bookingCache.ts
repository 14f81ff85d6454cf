import type { QueryClient } from '@tanstack/react-query';
import type { Booking } from '@tickover/contracts/bookings';

export const bookingListKey = ['bookings'];

export function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData<Booking[]>(bookingListKey, (bookings = []) => [
    booking,
    ...bookings.filter(({ id }) => id !== booking.id),
  ]);
}
