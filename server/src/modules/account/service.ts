import type { User, UserPatch } from '@tickover/contracts/account';

import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { deleteSignInCode, deleteUserSessions } from '../auth/queries';
import { resetAllRateLimits } from '../rateLimits/service';
import { rescheduleReminders } from '../reminders/scheduler';
import { lockActiveVehicles } from '../vehicles/queries';
import { removeLockedVehicle } from '../vehicles/service';
import { purgeAccountJob } from './jobs';
import { toUser } from './mappers';
import { getUser, lockUser, updateUser } from './queries';

export async function getAccount(context: ServerContext, userId: string): Promise<User> {
  return toUser(await getUser(context.database, userId));
}

export async function patchAccount(context: ServerContext, userId: string, patch: UserPatch): Promise<User> {
  if (Object.keys(patch).length === 0) return getAccount(context, userId);
  const reminderLeadDays =
    patch.reminderLeadDays && [...new Set(patch.reminderLeadDays)].sort((first, second) => second - first);

  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const user = await updateUser(transaction, userId, { ...patch, reminderLeadDays });
    if (reminderLeadDays) {
      for (const vehicle of await lockActiveVehicles(transaction, userId)) {
        await rescheduleReminders(transaction, vehicle, context.clock.now());
      }
    }
    return toUser(user);
  });
}

/** Ends all access and frees the email address at once. `purgeAccountJob` deletes the data. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { email } = await getUser(context.database, userId);

  await context.database.transaction(async (transaction) => {
    // Signing in locks the code before the user, so the same order avoids a deadlock.
    await deleteSignInCode(transaction, email);
    await resetAllRateLimits(transaction, email);
    await lockUser(transaction, userId);
    for (const vehicle of await lockActiveVehicles(transaction, userId)) {
      await removeLockedVehicle(context, transaction, vehicle);
    }
    await deleteUserSessions(transaction, userId);
    await updateUser(transaction, userId, { deletedAt: context.clock.now() });
    await enqueueJob(transaction, purgeAccountJob, { userId });
  });
}
