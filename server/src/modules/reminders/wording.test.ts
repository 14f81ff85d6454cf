import { expect, it } from 'vitest';

import { getReminderWording } from './wording';

const MOT_REMINDER = { kind: 'mot', dueDate: '2027-05-15', leadDays: 30 };

it.each([
  ['2027-04-15', 'MOT due in 30 days'],
  ['2027-05-14', 'MOT due tomorrow'],
  ['2027-05-15', 'MOT due today'],
  ['2027-05-16', 'MOT was due on 15 May 2027'],
])('words a delivery on %s as "%s"', (deliveryDate, expected) => {
  expect(getReminderWording(MOT_REMINDER, deliveryDate).headline).toBe(expected);
});

it('gives the earliest test date while an earlier test would move the renewal date', () => {
  expect(getReminderWording(MOT_REMINDER, '2027-04-15').advice).toContain('16 Apr 2027 or later');
});

it.each([7, -1])('mentions Direct Debit in a tax reminder with leadDays=%i', (leadDays) => {
  expect(getReminderWording({ kind: 'tax', dueDate: '2027-11-01', leadDays }, '2027-11-01').advice).toContain(
    'Direct Debit',
  );
});
