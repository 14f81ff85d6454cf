import { expect, it } from 'vitest';

import { listSlots } from './slots';

function listDailySlots(now: string, period = { opens: '09:00', closes: '10:00' }) {
  return listSlots(Array(7).fill(period), new Date(now));
}

it('offers hourly slots that end by the closing time', () => {
  const slots = listDailySlots('2027-01-08T12:00:00Z', { opens: '08:30', closes: '12:00' });

  expect(slots.filter(({ date }) => date === '2027-01-09').map(({ time }) => time)).toEqual([
    '08:30',
    '09:30',
    '10:30',
  ]);
});

it('keeps the UK time of a slot when the clocks change', () => {
  const slots = listDailySlots('2027-03-26T12:00:00Z');

  expect(slots.slice(0, 2)).toEqual([
    { slot: '2027-03-27T09:00:00.000Z', date: '2027-03-27', time: '09:00' },
    { slot: '2027-03-28T08:00:00.000Z', date: '2027-03-28', time: '09:00' },
  ]);
});

it('starts on the day after the current UK date', () => {
  expect(listDailySlots('2027-07-05T23:30:00Z')[0].date).toBe('2027-07-07');
});

it('offers no slot on a closed day', () => {
  const saturdayOnly = [null, null, null, null, null, { opens: '09:00', closes: '10:00' }, null];

  const slots = listSlots(saturdayOnly, new Date('2027-01-08T12:00:00Z'));

  expect(slots.slice(0, 2).map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-16']);
});

it('offers no slot on a bank holiday', () => {
  expect(listDailySlots('2026-12-31T12:00:00Z')[0].date).toBe('2027-01-02');
});
