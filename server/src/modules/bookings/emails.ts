import { formatSlot } from '@tickover/contracts/bookings';
import { formatPounds } from '@tickover/contracts/common';
import { SERVICE_TYPE_LABELS } from '@tickover/contracts/providers';
import { formatRegistration, getVehicleName } from '@tickover/contracts/vehicles';

import { renderEmail, type EmailContent } from '../../rendering/renderEmail';
import type { BookingEmail } from './jobs';
import { toBooking } from './mappers';
import type { JoinedBookingRow } from './queries';

/** The facts that the emails and the garage's page state, as display text. */
export function describeBooking(booking: JoinedBookingRow) {
  return {
    service: SERVICE_TYPE_LABELS[booking.serviceType],
    slot: formatSlot(toBooking(booking)),
    price: booking.priceGbpPence === null ? null : formatPounds(booking.priceGbpPence),
    vehicle: {
      plate: formatRegistration(booking.vehicle.registration),
      name: getVehicleName(booking.vehicle),
    },
  };
}

function buildEmail(
  booking: JoinedBookingRow,
  recipient: 'garage' | 'owner',
  content: Pick<EmailContent, 'heading' | 'paragraphs' | 'action'>,
): BookingEmail {
  const { service, slot, vehicle } = describeBooking(booking);
  const isToGarage = recipient === 'garage';
  const message = renderEmail(isToGarage ? booking.garageEmail : booking.ownerEmail, {
    ...content,
    subject: `${content.heading}: ${service} for ${vehicle.plate}, ${slot}`,
    vehicle,
    paragraphs: [`${service} at ${booking.provider.name}, ${slot}.`, ...content.paragraphs],
  });
  const replyTo = isToGarage ? booking.ownerEmail : booking.garageEmail;
  return { ...message, replyTo, key: `${booking.id}-${booking.state}` };
}

export function buildRequestEmail(booking: JoinedBookingRow, responseUrl: string): BookingEmail {
  const contactDetails = [booking.contactName, booking.contactPhone, booking.ownerEmail].filter(Boolean);
  return buildEmail(booking, 'garage', {
    heading: 'Booking request',
    paragraphs: [
      `Customer: ${contactDetails.join(', ')}`,
      ...(booking.notes ? [`Their note: ${booking.notes}`] : []),
      'Please confirm or decline within two working days. Reply to this email to write to the customer.',
    ],
    action: { label: 'Confirm or decline', url: responseUrl },
  });
}

export function buildCancellationEmail(booking: JoinedBookingRow): BookingEmail {
  return buildEmail(booking, 'garage', {
    heading: 'Booking cancelled',
    paragraphs: [
      `${booking.contactName} has cancelled, so the slot is free again. You don't need to do anything.`,
    ],
  });
}

export function buildConfirmationEmail(booking: JoinedBookingRow): BookingEmail {
  const { address, phone } = booking.provider;
  return buildEmail(booking, 'owner', {
    heading: 'Booking confirmed',
    paragraphs: [
      [address, phone].filter(Boolean).join(' · '),
      "You pay the garage directly. If you can't make it, cancel under More, then Bookings, in the Tickover app.",
    ],
  });
}

export function buildDeclineEmail(booking: JoinedBookingRow): BookingEmail {
  return buildEmail(booking, 'owner', {
    heading: 'Booking declined',
    paragraphs: [
      "The garage can't take your car then. You can choose another time or garage in the Tickover app.",
    ],
  });
}
