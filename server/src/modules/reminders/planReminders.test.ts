import { expect, it } from 'vitest';

import { planReminders } from './planReminders';

function listSendTimes({ dueDate, leadDays = [2, 1], now = '2027-01-08T12:00:00Z', isOverdue = false }) {
  return planReminders([{ kind: 'mot', dueDate, isOverdue }], leadDays, new Date(now)).map(({ sendAt }) =>
    sendAt.toISOString(),
  );
}

it.each([
  ['forward', '2027-03-29', ['2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z']],
  ['back', '2027-11-01', ['2027-10-30T08:00:00.000Z', '2027-10-31T09:00:00.000Z']],
])('keeps 09:00 UK time when the clocks go %s', (_direction, dueDate, expected) => {
  expect(listSendTimes({ dueDate })).toEqual(expected);
});

it.each([
  ['2027-01-08T08:59:59Z', ['2027-01-08T09:00:00.000Z']],
  ['2027-01-08T09:00:00Z', []],
])("at %s plans today's lead day as %j", (now, expected) => {
  expect(listSendTimes({ dueDate: '2027-01-09', now })).toEqual(expected);
});

it.each([
  ['2027-07-01T23:30:00Z', '2027-07-02T08:00:00.000Z'],
  ['2027-07-02T08:00:00Z', '2027-07-03T08:00:00.000Z'],
])('at %s plans an overdue notice for %s', (now, expected) => {
  expect(listSendTimes({ dueDate: '2027-06-01', isOverdue: true, now })).toEqual([expected]);
});
