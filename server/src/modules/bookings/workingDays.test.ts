import { expect, it } from 'vitest';

import { getResponseDueAt, listBankHolidays } from './workingDays';

it.each([
  [2025, '01-01 04-18 04-21 05-05 05-26 08-25 12-25 12-26'],
  [2026, '01-01 04-03 04-06 05-04 05-25 08-31 12-25 12-26 12-28'],
  [2027, '01-01 03-26 03-29 05-03 05-31 08-30 12-25 12-26 12-27 12-28'],
  [2028, '01-01 01-03 04-14 04-17 05-01 05-29 08-28 12-25 12-26'],
])('lists the bank holidays of %i', (year, expectedDays) => {
  expect(listBankHolidays(year).map((date) => date.slice(5))).toEqual(expectedDays.split(' '));
});

it.each([
  ['a Monday', '2027-01-11T10:00:00Z', '2027-01-13T17:00:00.000Z'],
  ['a Friday', '2027-01-08T12:00:00Z', '2027-01-12T17:00:00.000Z'],
  ['a Sunday', '2027-01-10T12:00:00Z', '2027-01-12T17:00:00.000Z'],
  ['the day before Good Friday', '2027-03-25T12:00:00Z', '2027-03-31T16:00:00.000Z'],
])('allows two working days for a request made on %s', (_description, requestedAt, expectedInstant) => {
  expect(getResponseDueAt(new Date(requestedAt)).toISOString()).toBe(expectedInstant);
});
