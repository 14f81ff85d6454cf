import { expect, it } from 'vitest';

import { parseNumber } from './parseNumber';

it.each([
  ['1248.75', 1248.75],
  ['£1,248.75', 1248.75],
  ['1.248,75 €', 1248.75],
  ['1\u00a0248,75', 1248.75],
  ["1'248.75", 1248.75],
  ['GBP 12', 12],
  ['1,234,567', 1234567],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['4.5E+01', 45],
  ['-£20.00', -20],
  ['(20.00)', -20],
])('reads %s as %d', (text, expected) => {
  expect(parseNumber(text, 'point')?.value).toBe(expected);
});

it.each([
  ['point', 1234],
  ['comma', 1.234],
])('reads 1,234 with the default separator %s as %d', (separator, expected) => {
  expect(parseNumber('1,234', separator)?.value).toBe(expected);
});

it.each(['about 40', '12-15', '1.2.3', '1,23,4', '#DIV/0!', 'NaN'])('rejects %s', (text) => {
  expect(parseNumber(text, 'point')).toBeNull();
});
