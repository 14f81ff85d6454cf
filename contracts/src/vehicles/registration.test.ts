import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatRegistration, normalizeRegistration, registrationSchema } from './registration';

describe('registrationSchema', () => {
  it.each([
    ['ab12 cde', 'AB12CDE'],
    [' AB12\u00A0CDE\n', 'AB12CDE'],
    ['a 1', 'A1'],
    ['ABCD 1234', 'ABCD1234'],
  ])('normalizes %j to %s', (text, expected) => {
    expect(registrationSchema.parse(text)).toBe(expected);
  });

  it.each(['', 'A', 'ABCDE1234', 'AB12-CDE', 'ÅB12CDE'])('rejects %j', (text) => {
    expect(registrationSchema.safeParse(text).success).toBe(false);
  });
});

describe('formatRegistration', () => {
  it.each([
    ['AB12CDE', 'AB12 CDE'],
    ['A123BCD', 'A123 BCD'],
    ['ABC123D', 'ABC 123D'],
    ['ABZ1234', 'ABZ 1234'],
    ['A1', 'A 1'],
    ['1234AB', '1234 AB'],
    ['12AB34', '12AB34'],
  ])('writes %s as %s', (registration, expected) => {
    expect(formatRegistration(registration)).toBe(expected);
  });

  it('changes only the spacing', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z]{0,3}\d{1,4}[A-Z]{0,3}$/), (registration) => {
        expect(normalizeRegistration(formatRegistration(registration))).toBe(registration);
      }),
    );
  });
});
