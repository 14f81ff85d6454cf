import { expect, it } from 'vitest';

import { getUlezStatus } from './ulez';

it.each([
  ['petrol', 4, 'compliant'],
  ['petrol', 3, 'notCompliant'],
  ['diesel', 6, 'compliant'],
  ['diesel', 5, 'notCompliant'],
  ['hybrid', 6, 'compliant'],
  ['hybrid', 5, 'likelyCompliant'],
  ['hybrid', 3, 'notCompliant'],
  ['electric', null, 'compliant'],
  ['other', 6, 'unknown'],
] as const)('classifies %s with euroStandard=%s as %s', (fuelType, euroStandard, expected) => {
  expect(getUlezStatus({ fuelType, euroStandard, firstRegistered: '2012-03-01', year: 2012 })).toBe(expected);
});

it.each([
  ['petrol', '2006-01-01', 2005, 'likelyCompliant'],
  ['petrol', '2005-12-31', 2005, 'likelyNotCompliant'],
  ['diesel', '2015-09-01', 2015, 'likelyCompliant'],
  ['diesel', '2015-08-31', 2015, 'likelyNotCompliant'],
  ['diesel', null, 2016, 'likelyCompliant'],
  ['diesel', null, 2015, 'likelyNotCompliant'],
  ['hybrid', null, 2010, 'likelyCompliant'],
] as const)(
  'classifies %s with no euroStandard, firstRegistered=%s and year=%i as %s',
  (fuelType, firstRegistered, year, expected) => {
    expect(getUlezStatus({ fuelType, euroStandard: null, firstRegistered, year })).toBe(expected);
  },
);
