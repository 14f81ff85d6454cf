import { expect, it } from 'vitest';

import { convertKilometresToMiles } from './units';

it('converts kilometres to miles', () => {
  expect(convertKilometresToMiles(100_000)).toBeCloseTo(62_137.119, 3);
});
