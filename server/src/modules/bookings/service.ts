import { randomUUID } from 'node:crypto';

import type { Booking, BookingRequest, BookingSlot } from '@tickover/contracts/bookings';
import type { Page } from '@tickover/contracts/common';

import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { toSinglePage } from '../../http/paging';
import { enqueueJob } from '../../jobs/job';
import { generateToken, hashText } from '../../utils/tokens';
import { getListedProvider } from '../providers/queries';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { lockOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { buildCancellationEmail, buildRequestEmail } from './emails';
import { sendBookingEmailJob } from './jobs';
import { toBooking } from './mappers';
import {
  insertBooking,
  listReservedSlots,
  listUserBookings,
  lockOwnedBooking,
  lockUpcomingBookings,
  updateBookingState,
  type JoinedBookingRow,
} from './queries';
import { listSlots } from './slots';
import { getResponseDueAt } from './workingDays';

const MAX_LISTED_BOOKINGS = 200;
const REQUESTS_PER_USER_LIMIT: RateLimit = { name: 'bookingRequests', maxRequests: 10, windowMinutes: 60 };

async function getBookableGarage(database: Queryable, providerId: string) {
  const { bookingEmail, openingHours, services } = await getListedProvider(database, providerId);
  if (!bookingEmail || !openingHours) {
    throw new ApiError(409, 'provider_not_bookable', `Provider takes no bookings: id=${providerId}`);
  }
  return { bookingEmail, openingHours, services };
}

function createSlotError(slot: string): ApiError {
  return new ApiError(
    409,
    'slot_unavailable',
    `Slot is reserved or outside the bookable hours: slot=${slot}`,
  );
}

/** Returns the garage's address and price for `request`. Throws 409 unless it offers that service and slot. */
async function getBookingTerms(database: Queryable, request: BookingRequest, now: Date) {
  const garage = await getBookableGarage(database, request.providerId);
  const service = garage.services.find(({ type }) => type === request.serviceType);
  if (!service) {
    throw new ApiError(409, 'service_not_offered', `Service not offered: serviceType=${request.serviceType}`);
  }

  const requestedSlot = new Date(request.slot).toISOString();
  if (!listSlots(garage.openingHours, now).some(({ slot }) => slot === requestedSlot)) {
    throw createSlotError(request.slot);
  }
  return { garageEmail: garage.bookingEmail, priceGbpPence: service.priceGbpPence };
}

export async function listAvailableSlots(
  { database, clock }: ServerContext,
  providerId: string,
): Promise<Page<BookingSlot>> {
  const now = clock.now();
  const { openingHours } = await getBookableGarage(database, providerId);
  const reservedSlots = await listReservedSlots(database, providerId, now);
  const reservedInstants = new Set(reservedSlots.map((slot) => slot.toISOString()));
  return toSinglePage(listSlots(openingHours, now).filter(({ slot }) => !reservedInstants.has(slot)));
}

export async function listBookings(context: ServerContext, userId: string): Promise<Page<Booking>> {
  const rows = await listUserBookings(context.database, userId, MAX_LISTED_BOOKINGS);
  return toSinglePage(rows.map(toBooking));
}

export async function requestBooking(
  context: ServerContext,
  userId: string,
  request: BookingRequest,
): Promise<Booking> {
  await enforceRateLimit(context, REQUESTS_PER_USER_LIMIT, userId);
  const now = context.clock.now();
  const id = request.id ?? randomUUID();
  const token = generateToken();

  return context.database.transaction(async (transaction) => {
    await lockOwnedVehicle(transaction, userId, request.vehicleId);
    const existingBooking = await lockOwnedBooking(transaction, userId, id);
    if (existingBooking) return toBooking(existingBooking);

    const isInserted = await insertBooking(transaction, {
      ...request,
      ...(await getBookingTerms(transaction, request, now)),
      id,
      slot: new Date(request.slot),
      tokenHash: hashText(token),
      responseDueAt: getResponseDueAt(now),
    });
    const booking = isInserted && (await lockOwnedBooking(transaction, userId, id));
    if (!booking) throw createSlotError(request.slot);

    const responseUrl = `${context.config.publicUrl}/booking-requests/${token}`;
    await enqueueJob(transaction, sendBookingEmailJob, buildRequestEmail(booking, responseUrl));
    return toBooking(booking);
  });
}

async function cancelLockedBooking(
  transaction: Transaction,
  booking: JoinedBookingRow,
): Promise<JoinedBookingRow> {
  const cancelledBooking = await updateBookingState(transaction, booking, {
    state: 'cancelled',
    cancelledBy: 'owner',
  });
  await enqueueJob(transaction, sendBookingEmailJob, buildCancellationEmail(cancelledBooking));
  return cancelledBooking;
}

export function cancelBooking(context: ServerContext, userId: string, bookingId: string): Promise<Booking> {
  return context.database.transaction(async (transaction) => {
    const booking = await lockOwnedBooking(transaction, userId, bookingId);
    if (!booking) throw new ApiError(404, 'not_found', `Booking not found: id=${bookingId}`);
    if (booking.state === 'cancelled') return toBooking(booking);
    if (booking.slot <= context.clock.now()) {
      throw new ApiError(409, 'booking_in_past', `The slot has passed: id=${bookingId}`);
    }
    return toBooking(await cancelLockedBooking(transaction, booking));
  });
}

export async function cancelVehicleBookings(
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
): Promise<void> {
  for (const booking of await lockUpcomingBookings(transaction, vehicle.id, now)) {
    await cancelLockedBooking(transaction, booking);
  }
}

export async function exportBookings(context: ServerContext, userId: string) {
  const rows = await listUserBookings(context.database, userId);
  return { bookings: rows.map(toBooking) };
}
