import { expect, it } from 'vitest';

import { parseTime } from './timeOfDay';

it.each([
  ['14:05', '14:05'],
  [' 9.30 ', '09:30'],
  ['0005', '00:05'],
  ['230', '02:30'],
  ['24:00', null],
  ['12:60', null],
  ['2pm', null],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});
