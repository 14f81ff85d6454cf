import { expect, it } from 'vitest';

import { formatDate, formatInteger, formatMiles, formatNumericDate, formatPounds } from './format';

it.each([
  ['2027-01-01', '1 Jan 2027'],
  ['2027-09-30', '30 Sep 2027'],
])('formatDate writes %s as %s', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

it('formatNumericDate writes the day first, zero-padded', () => {
  expect(formatNumericDate('2027-02-01')).toBe('01/02/2027');
});

it.each([
  [999, '999'],
  [1_234_567, '1,234,567'],
  [7_499.6, '7,500'],
])('formatInteger writes %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

it.each([
  [0, '0 miles'],
  [1, '1 mile'],
  [54_200, '54,200 miles'],
])('formatMiles writes %i as %s', (miles, expected) => {
  expect(formatMiles(miles)).toBe(expected);
});

it.each([
  [5, '£0.05'],
  [999, '£9.99'],
  [799_500, '£7,995.00'],
])('formatPounds writes %i pence as %s', (amountGbpPence, expected) => {
  expect(formatPounds(amountGbpPence)).toBe(expected);
});
