import type { ServerContext } from '@tickover/server/context';
import { users } from '@tickover/server/modules/account/tables';

import { createSampleUsers } from './account';
import { createSampleVehicles } from './vehicles';

/** Loads each feature's sample data through its own service, unless the database already has a user. */
export async function loadSampleData(context: ServerContext): Promise<void> {
  if ((await context.database.$count(users)) > 0) return;

  const sampleUsers = await createSampleUsers(context);
  await createSampleVehicles(context, sampleUsers);
}
