import { expect, it } from 'vitest';

import { estimateMileage } from './estimateMileage';

const MOT_TESTS = [
  { date: '2026-01-01', odometer: 30_020 },
  { date: '2025-01-01', odometer: 20_020 },
];

it.each([
  ['projects at the annual mileage', '2026-07-02', 35_000],
  ['never rounds below the newest reading', '2026-01-01', 30_020],
  ['projects for at most a year', '2030-01-01', 40_000],
])('%s', (_title, today, expected) => {
  expect(estimateMileage(MOT_TESTS, today)).toBe(expected);
});

it('returns a single reading unchanged', () => {
  expect(estimateMileage(MOT_TESTS.slice(0, 1), '2026-07-02')).toBe(30_020);
});

it('returns null without a reading', () => {
  expect(estimateMileage([{ date: '2026-01-01', odometer: null }], '2026-07-02')).toBeNull();
});
