import { describe, expect, it } from 'vitest';

import { upcomingReminderSchema } from './schemas';

const REMINDER = {
  id: '00000000-0000-4000-8000-000000000001',
  vehicleId: '00000000-0000-4000-8000-000000000002',
  kind: 'mot',
  dueDate: '2027-01-28',
  sendAt: '2027-01-21T09:00:00.000Z',
  state: 'scheduled',
  title: 'MOT due in 7 days',
  body: 'AB12 CDE needs an MOT by 28 Jan 2027.',
};

describe('upcomingReminderSchema', () => {
  it('removes internal fields', () => {
    expect(upcomingReminderSchema.parse({ ...REMINDER, failedAttemptCount: 2 })).toEqual(REMINDER);
  });

  it.each([{ sendAt: '2027-01-21' }, { dueDate: '2027-01-28T00:00:00.000Z' }])('rejects %j', (changes) => {
    expect(upcomingReminderSchema.safeParse({ ...REMINDER, ...changes }).success).toBe(false);
  });
});
