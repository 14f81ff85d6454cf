import type { ServerContext } from '../../context';
import { toReminder } from '../reminders/mappers';
import { listUncancelledReminders } from '../reminders/queries';
import { toVehicleDetail } from './mappers';
import { listAllVehicles, listMotTests } from './queries';

/** Includes removed vehicles, each with its MOT tests, and their scheduled and sent reminders. */
export async function exportVehicles({ database }: ServerContext, userId: string) {
  const vehicles = [];
  const reminderRows = [];

  for (const row of await listAllVehicles(database, userId)) {
    vehicles.push(toVehicleDetail(row, await listMotTests(database, row.id)));
    reminderRows.push(...(await listUncancelledReminders(database, row.id)));
  }
  return { vehicles, reminders: reminderRows.map(toReminder) };
}
