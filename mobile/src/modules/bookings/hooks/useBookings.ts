import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { RECORD_CATEGORY_BY_SERVICE, type Booking, type BookingRequest } from '@tickover/contracts/bookings';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { RECORD_UPLOAD_KIND, type RecordBody } from '../../records/services/recordUploads';
import { usePendingChanges } from '../../uploads/hooks/usePendingChanges';
import type { PendingChange } from '../../uploads/services/pendingChanges';
import { bookingListKey, cacheBooking } from '../services/bookingCache';
import { cancelBooking, fetchBookings, fetchSlots, requestBooking } from '../services/bookingService';

const slotsKey = ['bookingSlots'];

function isRecordOfBooking(
  { parentId, isDeleted, body }: PendingChange<RecordBody>,
  booking: Booking,
): boolean {
  if (isDeleted || parentId !== booking.vehicleId) return false;
  return body.date === booking.date && body.category === RECORD_CATEGORY_BY_SERVICE[booking.serviceType];
}

/** In `bookings`, `hasRecord` also counts a record that is still in the upload queue. */
export function useBookings() {
  const api = useApi();
  // The garage can answer at any time, so a screen refreshes the list whenever it gains focus.
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: bookingListKey,
    queryFn: () => fetchBookings(api),
    staleTime: 0,
    enabled: isFocused,
  });
  const recordChanges = usePendingChanges<RecordBody>({
    kind: RECORD_UPLOAD_KIND,
    dataUpdatedAt: query.dataUpdatedAt,
  });

  const bookings = (query.data ?? []).map((booking) => ({
    ...booking,
    hasRecord: booking.hasRecord || recordChanges.some((change) => isRecordOfBooking(change, booking)),
  }));
  return { bookings, query };
}

/** The contact details of a cached booking, to fill in the next one. */
export function usePreviousContact() {
  const booking = useQueryClient().getQueryData<Booking[]>(bookingListKey)?.[0];
  return { contactName: booking?.contactName ?? '', contactPhone: booking?.contactPhone ?? '' };
}

export function useSlots(providerId: string) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...slotsKey, providerId],
    queryFn: () => fetchSlots(api, providerId),
    staleTime: 0,
  });
}

export function useRequestBooking() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: BookingRequest) => requestBooking(api, request),
    onSuccess: (booking) => cacheBooking(queryClient, booking),
    onError: () => void queryClient.invalidateQueries({ queryKey: slotsKey }),
  });
}

export function useCancelBooking(bookingId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelBooking(api, bookingId),
    onSuccess: (booking) => cacheBooking(queryClient, booking),
  });
}
