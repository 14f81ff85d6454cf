import { describe, expect, it } from 'vitest';

import { normalizeRecord } from './normalizeRecord';

function normalizeFields(fields) {
  return normalizeRecord(
    'AB12CDE',
    { make: 'FORD', year: 2018, taxStatus: 'taxed', motTests: [], ...fields },
    '2027-01-08',
  );
}

function normalizeTest(fields) {
  return normalizeFields({ motTests: [{ completedAt: '2026-05-01T10:00:00Z', result: 'pass', ...fields }] })
    .motTests[0];
}

describe('MOT due date', () => {
  it.each([
    [{ firstRegistered: '2025-03-14' }, '2028-03-14', 'firstTest'],
    [{ firstRegistered: '2025-03' }, '2028-03-01', 'firstTestEstimate'],
    [{ firstRegistered: '2025-03', motDue: '2029-03-13' }, '2029-03-13', 'firstTest'],
    [{ firstRegistered: '2023-12-01' }, '2026-12-01', 'firstTest'],
    [{ firstRegistered: '1972-02-14' }, null, null],
    [{}, null, null],
  ])('for %j without tests is %s (%s)', (fields, motDue, motDueSource) => {
    expect(normalizeFields(fields).vehicle).toMatchObject({ motDue, motDueSource });
  });

  it('is the latest expiry among passes when the newest test is a fail', () => {
    const motTests = [
      { completedAt: '2026-02-01T10:00:00Z', result: 'pass', expiryDate: '2027-01-31' },
      { completedAt: '2027-01-05T10:00:00Z', result: 'fail' },
      { completedAt: '2025-02-01T10:00:00Z', result: 'pass', expiryDate: '2026-01-31' },
    ];

    expect(normalizeFields({ motTests }).vehicle).toMatchObject({
      motDue: '2027-01-31',
      lastMotResult: 'fail',
    });
  });
});

describe('vehicle fields', () => {
  it.each([
    ['ELECTRICITY', 'electric'],
    ['HYBRID ELECTRIC', 'hybrid'],
    ['ELECTRIC DIESEL', 'hybrid'],
    ['Diesel', 'diesel'],
    ['GAS BI-FUEL', 'other'],
    [null, 'other'],
  ])('maps fuel %s to %s', (fuel, expected) => {
    expect(normalizeFields({ fuel }).vehicle.fuelType).toBe(expected);
  });

  it('reads the number of the Euro standard', () => {
    expect(normalizeFields({ euroStatus: 'EURO 6d' }).vehicle.euroStandard).toBe(6);
  });
});

describe('MOT tests', () => {
  it('converts kilometres and keeps the original reading', () => {
    expect(normalizeTest({ odometer: { value: 100_000, unit: 'km' } })).toMatchObject({
      odometer: 62_137,
      odometerKilometres: 100_000,
    });
  });

  it('dates a test in UK time', () => {
    expect(normalizeTest({ completedAt: '2026-06-30T23:30:00Z' }).date).toBe('2026-07-01');
  });

  it('maps an unknown defect type to other', () => {
    expect(normalizeTest({ defects: [{ type: 'PRS', text: 'Bulb' }] }).defects).toEqual([
      { severity: 'other', text: 'Bulb' },
    ]);
  });

  it('drops a repeated test', () => {
    const motTest = { completedAt: '2026-05-01T10:00:00Z', result: 'pass' };

    expect(normalizeFields({ motTests: [motTest, motTest] }).motTests).toHaveLength(1);
  });

  it('keeps a fail and a pass that share a timestamp, with the pass as the newer', () => {
    const motTests = ['fail', 'pass'].map((result) => ({ completedAt: '2026-05-01T00:00:00Z', result }));

    expect(normalizeFields({ motTests }).motTests).toMatchObject([{ result: 'pass' }, { result: 'fail' }]);
  });
});
