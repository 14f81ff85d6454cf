import { formatSlot, type Booking } from '@tickover/contracts/bookings';
import { formatCount } from '@tickover/contracts/common';
import { SERVICE_TYPE_LABELS } from '@tickover/contracts/providers';

import { formatList } from '../answers/wording';
import type { Intent } from '../intent';

function describeBooking(booking: Booking): string {
  const status = booking.state === 'confirmed' ? 'confirmed' : 'not confirmed yet';
  return `${SERVICE_TYPE_LABELS[booking.serviceType]} at ${booking.provider.name}, ${formatSlot(booking)} (${status})`;
}

export const bookingsIntent: Intent = {
  name: 'bookings',
  keywords: `
    booking, garage when, garage confirmed, garage accepted, garage replied, garage due, garage visit,
    garage taking, drop off, when going in, garage was, when taking, what garage, garage diary,
    garage date, arranged, garage expecting, mot friday, service friday, mot tomorrow, service tomorrow`,
  examples: [
    'do i have any bookings',
    'bookings',
    'when is my appointment',
    'when is it booked in',
    'is it booked in for anything',
    'have i booked the mot',
    'is my mot booked',
    'when is my mot appointment',
    'when is my service booked for',
    'what time is my garage booking',
    'has the garage confirmed my booking',
    'which garage am i booked with',
    'where is it booked in',
    'any upcoming appointments',
    'when am i taking it to the garage',
    'when is it going into the garage',
    'what time do i drop it off',
    'did the garage accept my request',
    'when is my next garage visit',
    'have i got anything booked next week',
    'booking status',
    'has the garage replied',
    'did i book a service',
    'is my appointment tomorrow',
    'when am i due at the garage',
    'did the garage confirm',
    'whens my next appointment at the garage',
    'is the service booked in yet',
    'any garage appointments coming up',
    'has my booking been confirmed',
    'wheres my service booked',
    'do i have any garage bookings',
    'what have i got booked',
    'is it booked in anywhere',
    'when am i taking the car in',
    'what day am i at the garage',
    'is my mot slot confirmed',
    'what time do i need to be at the garage',
    'did my mot booking go through',
    'which garage is it going to',
    'when is it going in',
    'is it in the diary at the garage',
    'have they accepted my booking',
    'who am i booked in with',
    'do i have an appointment this week',
    'is the mot arranged',
    'have i got a date at the garage',
    'is my booking still on',
    'when is it booked in at xxx',
    'what time is my mot on monday',
    'what time is the service tomorrow',
    'is my service appointment confirmed',
    'did i actually book the mot',
    'is the garage expecting me tomorrow',
    'am i booked in anywhere this week',
    'has the garage got back to me about the booking',
    'whens it going in to the garage',
    'have i got anything booked at the garage',
  ],
  async composeAnswer(data) {
    const bookings = await data.listUpcomingBookings();
    return {
      text:
        bookings.length === 0
          ? 'This car has no upcoming bookings in Tickover.'
          : formatList(
              `It has ${formatCount(bookings.length, 'upcoming booking')}:`,
              bookings.map(describeBooking),
            ),
      fieldsUsed: ['bookings'],
      links: [{ target: 'bookings', label: 'See bookings' }],
    };
  },
};
