import { expect, it } from 'vitest';

import { toUkDate, toUkInstant } from './ukTime';

it.each([
  ['2027-01-08T23:30:00Z', '2027-01-08'],
  ['2027-06-30T22:59:59Z', '2027-06-30'],
  ['2027-06-30T23:00:00Z', '2027-07-01'],
])('gives %s the UK date %s', (instant, expectedDate) => {
  expect(toUkDate(new Date(instant))).toBe(expectedDate);
});

it.each([
  ['2027-03-27', 9, '2027-03-27T09:00:00.000Z'],
  ['2027-03-28', 0, '2027-03-28T00:00:00.000Z'],
  ['2027-03-28', 2, '2027-03-28T01:00:00.000Z'],
  ['2027-10-30', 9, '2027-10-30T08:00:00.000Z'],
  ['2027-10-31', 0, '2027-10-30T23:00:00.000Z'],
  ['2027-10-31', 2, '2027-10-31T02:00:00.000Z'],
])('converts %s at hour %i, beside a clock change, to %s', (date, hour, expectedInstant) => {
  expect(toUkInstant(date, hour).toISOString()).toBe(expectedInstant);
});
