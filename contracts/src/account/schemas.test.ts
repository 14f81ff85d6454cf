import { describe, expect, it } from 'vitest';

import { userPatchSchema } from './schemas';

describe('userPatchSchema', () => {
  it.each([{}, { notificationsEnabled: false }, { reminderLeadDays: [90, 0] }])(
    'accepts %j and adds no field',
    (patch) => {
      expect(userPatchSchema.parse(patch)).toStrictEqual(patch);
    },
  );

  it.each([
    { reminderLeadDays: [] },
    { reminderLeadDays: [-1] },
    { reminderLeadDays: [91] },
    { reminderLeadDays: [1.5] },
    { reminderLeadDays: [1, 2, 3, 4, 5, 6, 7, 8, 9] },
    { email: 'kim@example.com' },
  ])('rejects %j', (patch) => {
    expect(userPatchSchema.safeParse(patch).success).toBe(false);
  });
});
