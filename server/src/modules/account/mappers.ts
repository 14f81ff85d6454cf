import type { User } from '@tickover/contracts/account';

import type { UserRow } from './tables';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    reminderLeadDays: row.reminderLeadDays,
    notificationsEnabled: row.notificationsEnabled,
    emailRemindersEnabled: row.emailRemindersEnabled,
  };
}
