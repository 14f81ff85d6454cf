import { describe, expect, it } from 'vitest';

import { findHigherMotReading, postcodeDistrictSchema } from './saleListings';

describe('postcodeDistrictSchema', () => {
  it.each([
    [' rg1 ', 'RG1'],
    ['RG1 1AA', 'RG1'],
    ['rg101aa', 'RG10'],
    ['SW1A 2AA', 'SW1A'],
    ['w1a', 'W1A'],
  ])('reads "%s" as %s', (text, expectedDistrict) => {
    expect(postcodeDistrictSchema.parse(text)).toBe(expectedDistrict);
  });

  it.each(['', 'Reading', '90210'])('rejects "%s"', (text) => {
    expect(postcodeDistrictSchema.safeParse(text).success).toBe(false);
  });
});

describe('findHigherMotReading', () => {
  const motTests = [
    { date: '2026-09-28', odometer: null },
    { date: '2025-09-20', odometer: 48_112 },
    { date: '2024-09-20', odometer: 40_000 },
  ];

  it('returns the latest recorded reading for a lower mileage', () => {
    expect(findHigherMotReading(48_111, motTests)).toEqual({ date: '2025-09-20', mileage: 48_112 });
  });

  it('accepts a mileage equal to the latest reading', () => {
    expect(findHigherMotReading(48_112, motTests)).toBeNull();
  });

  it('accepts any mileage for a vehicle with no tests', () => {
    expect(findHigherMotReading(0, [])).toBeNull();
  });
});
