import { expect, it } from 'vitest';

import { getEarliestMotDate, getTaxDueStatus, isPossiblyMotExempt, isSyncStale } from './deadlines';

it.each([
  ['taxed', '2027-06-01', 'valid'],
  ['taxed', '2027-02-02', 'dueSoon'],
  ['taxed', '2027-02-01', 'overdue'],
  ['taxed', '2027-01-01', 'overdue'],
  ['taxed', null, 'valid'],
  ['untaxed', null, 'overdue'],
  ['untaxed', '2027-06-01', 'overdue'],
  ['sorn', '2026-06-01', 'sorn'],
  ['unknown', null, 'unknown'],
] as const)(
  'getTaxDueStatus classifies %s with taxDue=%s as %s on 2027-02-01',
  (taxStatus, taxDue, expected) => {
    expect(getTaxDueStatus({ taxStatus, taxDue }, '2027-02-01')).toBe(expected);
  },
);

it.each([
  ['2027-05-15', '2027-04-16'],
  ['2027-01-01', '2026-12-02'],
  ['2027-03-31', '2027-03-01'],
  ['2028-03-28', '2028-02-29'],
])('getEarliestMotDate for an expiry on %s is %s', (motDue, expected) => {
  expect(getEarliestMotDate(motDue)).toBe(expected);
});

it.each([
  [1986, true],
  [1987, false],
])('isPossiblyMotExempt for year=%i is %s in 2027', (year, expected) => {
  expect(isPossiblyMotExempt({ year }, '2027-01-08')).toBe(expected);
});

it.each([
  ['2027-01-01T12:00:00.000Z', false],
  ['2027-01-01T11:59:59.999Z', true],
])('isSyncStale for lastSyncedAt=%s is %s at noon on 2027-01-08', (lastSyncedAt, expected) => {
  expect(isSyncStale(lastSyncedAt, new Date('2027-01-08T12:00:00.000Z'))).toBe(expected);
});
