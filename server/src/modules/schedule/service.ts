import type { Page } from '@tickover/contracts/common';
import type { ScheduleItem, ScheduleItemInput, ScheduleTask } from '@tickover/contracts/schedule';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { toSinglePage } from '../../http/paging';
import { toUkDate } from '../../utils/ukTime';
import { getOwnedVehicle, lockOwnedVehicle } from '../vehicles/queries';
import { loadSchedule } from './loadSchedule';
import { deleteScheduleItem, listUserScheduleItems, upsertScheduleItem } from './queries';
import { applySchedule } from './refreshDeadlines';

interface ScheduleItemParams {
  /** The vehicle's ID. */
  id: string;
  task: ScheduleTask;
}

/** A vehicle has at most one item for each task, so the schedule is always a single page. */
export async function getSchedule(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<Page<ScheduleItem>> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  return toSinglePage(await loadSchedule(database, vehicle, toUkDate(clock.now())));
}

function changeSchedule(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
  applyChange: (transaction: Transaction) => Promise<void>,
): Promise<Page<ScheduleItem>> {
  return database.transaction(async (transaction) => {
    const vehicle = await lockOwnedVehicle(transaction, userId, vehicleId);
    await applyChange(transaction);

    const now = clock.now();
    const items = await loadSchedule(transaction, vehicle, toUkDate(now));
    await applySchedule(transaction, vehicle, items, now);
    return toSinglePage(items);
  });
}

export function saveScheduleItem(
  context: ServerContext,
  userId: string,
  { id: vehicleId, task }: ScheduleItemParams,
  input: ScheduleItemInput,
): Promise<Page<ScheduleItem>> {
  return changeSchedule(context, userId, vehicleId, (transaction) =>
    upsertScheduleItem(transaction, { ...input, vehicleId, task }),
  );
}

export function removeScheduleItem(
  context: ServerContext,
  userId: string,
  { id: vehicleId, task }: ScheduleItemParams,
): Promise<Page<ScheduleItem>> {
  return changeSchedule(context, userId, vehicleId, (transaction) =>
    deleteScheduleItem(transaction, vehicleId, task),
  );
}

export async function exportScheduleItems({ database }: ServerContext, userId: string) {
  return { scheduleItems: await listUserScheduleItems(database, userId) };
}
