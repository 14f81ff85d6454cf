import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isoDateArbitrary } from '../../test/arbitraries';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countFullMonthsBetween,
  getDueStatus,
  isoDateSchema,
  toIsoDate,
} from './dates';

it('runs in the time zone of its vitest project', ({ task }) => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(task.file.projectName);
});

describe('isoDateSchema', () => {
  it.each(['1900-01-01', '2028-02-29', '2099-12-31'])('accepts %s', (date) => {
    expect(isoDateSchema.parse(date)).toBe(date);
  });

  it.each(['1899-12-31', '2100-01-01', '2027-02-29', '2027-1-8', '08/01/2027', '2027-01-08T09:00:00Z'])(
    'rejects %s',
    (text) => {
      expect(isoDateSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('toIsoDate', () => {
  it.each(['00:00:00', '23:59:59'])('returns the local date at %s local time', (time) => {
    expect(toIsoDate(new Date(`2027-07-08T${time}`))).toBe('2027-07-08');
  });
});

describe('addDaysToDate', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-28', 1, '2027-03-29'], // 23 hours in London
    ['2027-10-31', 1, '2027-11-01'], // 25 hours in London
    ['2027-09-04', 1, '2027-09-05'], // No midnight in Santiago
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(isoDateArbitrary, fc.integer({ min: -1_000, max: 1_000 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('addMonthsToDate', () => {
  it.each([
    ['2027-01-15', 12, '2028-01-15'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-03-31', -1, '2027-02-28'],
  ])('moves %s by %i months to %s', (date, monthCount, expected) => {
    expect(addMonthsToDate(date, monthCount)).toBe(expected);
  });
});

describe('countFullMonthsBetween', () => {
  it.each([
    ['2027-01-08', '2027-02-07', 0],
    ['2027-01-08', '2027-02-08', 1],
    ['2027-01-31', '2027-02-28', 1],
    ['2027-01-08', '2028-01-08', 12],
    ['2027-03-08', '2027-01-08', -2],
    ['2027-03-08', '2027-01-09', -1],
    ['2027-09-05', '2027-12-05', 3], // Starts on a date with no midnight in Santiago
  ])('counts from %s to %s as %i', (startDate, endDate, expected) => {
    expect(countFullMonthsBetween(startDate, endDate)).toBe(expected);
  });

  it('is the inverse of addMonthsToDate', () => {
    fc.assert(
      fc.property(isoDateArbitrary, fc.nat(60), (date, monthCount) => {
        expect(countFullMonthsBetween(date, addMonthsToDate(date, monthCount))).toBe(monthCount);
      }),
    );
  });
});

describe('getDueStatus', () => {
  it.each([
    [null, 'unknown'],
    ['2027-01-07', 'overdue'],
    ['2027-01-08', 'dueSoon'],
    ['2027-02-07', 'dueSoon'],
    ['2027-02-08', 'valid'],
  ])('classifies dueDate=%s as %s on 2027-01-08', (dueDate, expected) => {
    expect(getDueStatus(dueDate, '2027-01-08')).toBe(expected);
  });
});
