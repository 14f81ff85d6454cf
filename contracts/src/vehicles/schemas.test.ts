import { describe, expect, it } from 'vitest';

import { vehiclePatchSchema } from './schemas';

describe('vehiclePatchSchema', () => {
  it.each([
    {},
    { colour: 'Red' },
    { insuranceRenewal: '2027-06-01' },
    { insurancePolicyNo: null },
    { notes: '' },
  ])('accepts %j and adds no field', (patch) => {
    expect(vehiclePatchSchema.parse(patch)).toStrictEqual(patch);
  });

  it.each(['', '   ', null])('rejects clearing the model with %j', (model) => {
    expect(vehiclePatchSchema.safeParse({ model }).success).toBe(false);
  });

  it.each([{ motDue: '2030-01-01' }, { mileageIsEstimate: false }, { userId: 'other' }])(
    'rejects the read-only field in %j',
    (patch) => {
      expect(vehiclePatchSchema.safeParse(patch).success).toBe(false);
    },
  );

  it.each([
    [5_000, true],
    [5_001, false],
  ])('validates notes of %i characters as %s', (length, expected) => {
    expect(vehiclePatchSchema.safeParse({ notes: 'a'.repeat(length) }).success).toBe(expected);
  });
});
