import { expect, it } from 'vitest';

import { parseDate } from './parseDate';

it.each([
  '04/03/2024',
  '4/3/24',
  '04-03-2024',
  '4.3.2024',
  '04/03/2024 16:01',
  '4/3/2024 4:01:09 PM',
  '2024-03-04',
  '2024/3/4',
  '20240304',
  '2024-03-04T16:01:00+01:00',
  '4 Mar 2024',
  '04-Mar-24',
  '4th March 2024',
  'March 4, 2024',
  'Monday, 4 March 2024',
  '45355',
])('reads %s as 4 March 2024', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2024-03-04');
});

it('reads the month first when the order is monthFirst', () => {
  expect(parseDate('04/03/2024', 'monthFirst')).toBe('2024-04-03');
});

it('converts a UTC instant to its UK date', () => {
  expect(parseDate('2024-06-01T23:00:00.000Z', 'dayFirst')).toBe('2024-06-02');
});

it.each(['31/06/2025', '14/03', 'March 2024', '04/03/2204', '2024-02-30T00:00:00Z', 'last week', '1;2;2024'])(
  'rejects %s',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);
