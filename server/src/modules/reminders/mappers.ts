import type { Reminder } from '@tickover/contracts/reminders';

import type { ReminderRow } from './tables';

export function toReminder(row: ReminderRow): Reminder {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    kind: row.kind,
    dueDate: row.dueDate,
    sendAt: row.sendAt.toISOString(),
    state: row.state,
  };
}
