import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isoDateArbitrary } from '../../test/arbitraries';
import { formatNumericDate, formatPounds } from './format';
import { parsePoundsToPence, parseUkDate, parseUkNumber } from './parseInput';

describe('parseUkDate', () => {
  it.each(['01/02/2027', '1/2/2027', '1.2.2027', '01-02-2027', '1 2 2027', ' 01/02/2027 '])(
    'parses %j as 1 February 2027',
    (text) => {
      expect(parseUkDate(text)).toBe('2027-02-01');
    },
  );

  it.each(['', '01/02', '01/02/27', '29/02/2027', '01/13/2027', '01/02/0227', '2027-02-01'])(
    'returns null for %j',
    (text) => {
      expect(parseUkDate(text)).toBeNull();
    },
  );

  it('is the inverse of formatNumericDate', () => {
    fc.assert(
      fc.property(isoDateArbitrary, (date) => {
        expect(parseUkDate(formatNumericDate(date))).toBe(date);
      }),
    );
  });
});

describe('parseUkNumber', () => {
  it.each([
    ['0', 0],
    ['47671', 47_671],
    ['47,671', 47_671],
    [' 47 671 ', 47_671],
    ['53.8', 53.8],
    ['.5', 0.5],
    ['53.', 53],
  ])('parses %j as %d', (text, expected) => {
    expect(parseUkNumber(text)).toBe(expected);
  });

  it.each(['', '.', '53,8', '4,7671', '1.2.3', '-5', '1e3', '47k'])('returns null for %j', (text) => {
    expect(parseUkNumber(text)).toBeNull();
  });
});

describe('parsePoundsToPence', () => {
  it.each([
    ['£7,995', 799_500],
    ['7995.00', 799_500],
    [' £ 19.99 ', 1_999],
    ['1.1', 110],
  ])('parses %j as %i', (text, expected) => {
    expect(parsePoundsToPence(text)).toBe(expected);
  });

  it.each(['', '£', '€5', '-£5', '5,99'])('returns null for %j', (text) => {
    expect(parsePoundsToPence(text)).toBeNull();
  });

  it('is the inverse of formatPounds', () => {
    fc.assert(
      fc.property(fc.nat(), (amountGbpPence) => {
        expect(parsePoundsToPence(formatPounds(amountGbpPence))).toBe(amountGbpPence);
      }),
    );
  });
});
