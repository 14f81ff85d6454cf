import { describe, expect, it } from 'vitest';

import {
  calculateAnnualMileage,
  findMileageDrop,
  findRecurringAdvisories,
  getMotReadings,
  stripManualReference,
} from './motHistory';
import type { MotTest } from './schemas';

function buildReadings(mileageByDate: Record<string, number>) {
  return Object.entries(mileageByDate).map(([date, mileage]) => ({ date, mileage }));
}

function buildMotTest(date: string, advisories: string[]): MotTest {
  return {
    id: `test-${date}`,
    vehicleId: 'vehicle-1',
    date,
    result: 'pass',
    expiryDate: null,
    odometer: null,
    odometerKilometres: null,
    advisories,
    defects: advisories.map((text) => ({ severity: 'advisory', text })),
  };
}

describe('getMotReadings', () => {
  it('returns the readings oldest first', () => {
    const readings = getMotReadings([
      { date: '2026-01-10', odometer: 8_000 },
      { date: '2025-01-10', odometer: 0 },
    ]);

    expect(readings).toEqual([
      { date: '2025-01-10', mileage: 0 },
      { date: '2026-01-10', mileage: 8_000 },
    ]);
  });

  it('omits a test with no odometer reading', () => {
    expect(getMotReadings([{ date: '2026-01-10', odometer: null }])).toEqual([]);
  });
});

describe('findMileageDrop', () => {
  it('returns null when the mileage never falls', () => {
    const readings = buildReadings({ '2024-01-10': 30_000, '2025-01-10': 30_000, '2026-01-10': 38_000 });

    expect(findMileageDrop(readings)).toBeNull();
  });

  it('returns the latest of several drops', () => {
    const readings = buildReadings({ '2024-01-10': 90_000, '2025-01-10': 60_000, '2026-01-10': 40_000 });

    expect(findMileageDrop(readings)).toEqual({
      previous: { date: '2025-01-10', mileage: 60_000 },
      current: { date: '2026-01-10', mileage: 40_000 },
    });
  });

  it('ignores a lower reading on the same day', () => {
    const readings = [
      { date: '2026-01-10', mileage: 40_002 },
      { date: '2026-01-10', mileage: 40_000 },
    ];

    expect(findMileageDrop(readings)).toBeNull();
  });
});

describe('calculateAnnualMileage', () => {
  it('averages from the first reading to the last', () => {
    const readings = buildReadings({ '2022-01-10': 10_000, '2023-01-10': 11_000, '2026-01-10': 42_000 });

    expect(calculateAnnualMileage(readings)).toBe(8_000);
  });

  it('ignores the readings before a mileage drop', () => {
    const readings = buildReadings({ '2021-01-10': 90_000, '2022-01-10': 10_000, '2026-01-10': 30_000 });

    expect(calculateAnnualMileage(readings)).toBe(5_000);
  });

  it('starts from the retest when it corrected the first reading on the same day', () => {
    const readings = [
      { date: '2022-01-10', mileage: 100_000 },
      { date: '2022-01-10', mileage: 10_000 },
      { date: '2026-01-10', mileage: 30_000 },
    ];

    expect(calculateAnnualMileage(readings)).toBe(5_000);
  });

  it.each([{}, { '2026-01-01': 10_000 }, { '2026-01-01': 10_000, '2026-03-31': 12_000 }])(
    'returns null for readings that span under 90 days: %j',
    (mileageByDate) => {
      expect(calculateAnnualMileage(buildReadings(mileageByDate))).toBeNull();
    },
  );
});

describe('stripManualReference', () => {
  it.each([
    ['Tyre worn (5.2.3 (e))', 'Tyre worn'],
    ['Brake pad(s) wearing thin (1.1.13 (a) (ii))', 'Brake pad(s) wearing thin'],
    ['Tyre worn (4.1.E.1)', 'Tyre worn'],
    ['Tyre worn (inner edge)', 'Tyre worn (inner edge)'],
    ['Tyre worn (2.5mm) on the inner edge (5.2.3 (e))', 'Tyre worn (2.5mm) on the inner edge'],
    ['Tyre worn (2.5mm)', 'Tyre worn (2.5mm)'],
  ])('reduces %j to %j', (defectText, expected) => {
    expect(stripManualReference(defectText)).toBe(expected);
  });
});

describe('findRecurringAdvisories', () => {
  it('matches an advisory regardless of letter case and manual reference', () => {
    const motTests = [
      buildMotTest('2026-01-10', ['Tyre worn (5.2.3 (e))']),
      buildMotTest('2018-01-10', ['tyre worn (4.1.E.1)']),
    ];

    expect(findRecurringAdvisories(motTests)).toEqual([{ text: 'Tyre worn', motCount: 2 }]);
  });

  it('counts a test and its retest once', () => {
    const motTests = [buildMotTest('2026-01-17', ['Oil leak']), buildMotTest('2026-01-10', ['Oil leak'])];

    expect(findRecurringAdvisories(motTests)).toEqual([]);
  });

  it('omits an advisory that the newest test does not note', () => {
    const motTests = [
      buildMotTest('2026-01-10', []),
      buildMotTest('2025-01-10', ['Oil leak']),
      buildMotTest('2024-01-10', ['Oil leak']),
    ];

    expect(findRecurringAdvisories(motTests)).toEqual([]);
  });

  it('returns an empty list when there is no test', () => {
    expect(findRecurringAdvisories([])).toEqual([]);
  });
});
