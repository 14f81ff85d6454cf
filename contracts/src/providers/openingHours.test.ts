import { expect, it } from 'vitest';

import { isOpenAt } from './openingHours';

const OPENING_HOURS = [
  { opens: '08:00', closes: '17:30' },
  null,
  null,
  null,
  null,
  null,
  { opens: '06:00', closes: '02:00' },
];

it.each([
  ['at the opening time', 0, '08:00', true],
  ['at the closing time', 0, '17:30', false],
  ['on a closed day', 1, '12:00', false],
  ['before midnight in an overnight period', 6, '23:00', true],
  ['after midnight in an overnight period', 0, '01:59', true],
  ['after an overnight period', 0, '02:00', false],
])('decides whether a provider is open %s', (_description, weekdayIndex, time, expected) => {
  expect(isOpenAt(OPENING_HOURS, { weekdayIndex, time })).toBe(expected);
});
