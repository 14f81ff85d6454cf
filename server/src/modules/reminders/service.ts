import type { Page } from '@tickover/contracts/common';
import type { Reminder, UpcomingReminder } from '@tickover/contracts/reminders';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { toSinglePage } from '../../http/paging';
import { toUkDate } from '../../utils/ukTime';
import { findUserByUnsubscribeToken, updateUser } from '../account/queries';
import type { UserRow } from '../account/tables';
import { getOwnedVehicle } from '../vehicles/queries';
import { toReminder } from './mappers';
import { listFutureReminders, listUncancelledReminders } from './queries';
import { describeVehicle, getReminderWording } from './wording';

const unsubscribeTokenSchema = z.uuid();

export async function listVehicleReminders(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<Page<Reminder>> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  const rows = await listUncancelledReminders(database, vehicle.id);
  return toSinglePage(rows.map(toReminder));
}

/** The phone shows each item at its `sendAt`, so the text is worded for that day. */
export async function listUpcomingReminders(
  context: ServerContext,
  userId: string,
): Promise<Page<UpcomingReminder>> {
  const rows = await listFutureReminders(context.database, userId, context.clock.now());
  const items = rows.map(({ reminder, vehicle }) => {
    const { headline, summary, advice } = getReminderWording(
      reminder,
      toUkDate(reminder.sendAt),
      vehicle.serviceDeadlines,
    );
    return {
      ...toReminder(reminder),
      title: headline,
      body: `${describeVehicle(vehicle)}. ${summary} ${advice}`,
    };
  });
  return toSinglePage(items);
}

export async function findEmailRecipient(
  context: ServerContext,
  token: string,
): Promise<UserRow | undefined> {
  if (!unsubscribeTokenSchema.safeParse(token).success) return undefined;
  return findUserByUnsubscribeToken(context.database, token);
}

export async function unsubscribeUser(context: ServerContext, token: string): Promise<UserRow | undefined> {
  const user = await findEmailRecipient(context, token);
  return user && updateUser(context.database, user.id, { emailRemindersEnabled: false });
}
