import { expect, it } from 'vitest';

import { getBookingStatus, getMotSlotTiming } from './rules';

it.each([
  ['requested', null, '2027-01-12T16:59:59Z', 'requested'],
  ['requested', null, '2027-01-12T17:00:00Z', 'unanswered'],
  ['requested', null, '2027-01-18T09:00:00Z', 'expired'],
  ['confirmed', null, '2027-01-18T08:59:59Z', 'confirmed'],
  ['confirmed', null, '2027-01-18T09:00:00Z', 'completed'],
  ['cancelled', 'garage', '2027-01-10T12:00:00Z', 'declined'],
  ['cancelled', 'owner', '2027-01-10T12:00:00Z', 'cancelled'],
])('gives state=%s, cancelledBy=%s at %s the status %s', (state, cancelledBy, now, expectedStatus) => {
  const booking = { state, cancelledBy, slot: '2027-01-18T09:00:00Z', responseDueAt: '2027-01-12T17:00:00Z' };

  expect(getBookingStatus(booking, new Date(now))).toBe(expectedStatus);
});

it.each([
  ['2027-04-15', 'tooEarly'],
  ['2027-04-16', 'inWindow'],
  ['2027-05-15', 'inWindow'],
  ['2027-05-16', 'afterExpiry'],
])('classifies a test on %s as %s for an MOT that expires on 15 May', (date, expectedTiming) => {
  expect(getMotSlotTiming(date, '2027-05-15')).toBe(expectedTiming);
});
