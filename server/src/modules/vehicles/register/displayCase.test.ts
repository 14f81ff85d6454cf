import { expect, it } from 'vitest';

import { toDisplayCase } from './displayCase';

it.each([
  'Ford',
  'BMW',
  '320d',
  'MG',
  'ZS',
  'Land Rover',
  'Red',
  'Kia',
  'Mercedes-Benz',
  'CR-V',
  'RAV4',
  'i30',
  'ID.3',
  'C-Max',
  'T-Roc',
  'Golf GTI',
  'Focus Zetec TDCi',
  'Citroën',
  'Model 3',
])('restores %s from capitals', (expected) => {
  expect(toDisplayCase(expected.toUpperCase())).toBe(expected);
});
