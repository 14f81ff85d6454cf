import type { Booking, BookingRequest, BookingSlot } from '@tickover/contracts/bookings';
import type { Page } from '@tickover/contracts/common';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchBookings(api: ApiClient): Promise<Booking[]> {
  const response = await api.get<Page<Booking>>('/v1/bookings');
  return response.data.items;
}

export async function fetchSlots(api: ApiClient, providerId: string): Promise<BookingSlot[]> {
  const response = await api.get<Page<BookingSlot>>(`/v1/providers/${providerId}/slots`);
  return response.data.items;
}

export async function requestBooking(api: ApiClient, request: BookingRequest): Promise<Booking> {
  const response = await api.post<Booking>('/v1/bookings', request);
  return response.data;
}

export async function cancelBooking(api: ApiClient, bookingId: string): Promise<Booking> {
  const response = await api.post<Booking>(`/v1/bookings/${bookingId}/cancel`, {});
  return response.data;
}
