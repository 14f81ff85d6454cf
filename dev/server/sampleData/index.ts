import type { ServerContext } from '@tickover/server/context';
import { users } from '@tickover/server/modules/account/tables';

import { createSampleUsers } from './account';
import { createSampleAskMessages } from './ask';
import { createSamplePurchases } from './billing';
import { createSampleObdSessions } from './diagnostics';
import { createSampleIncidents } from './helpNow';
import { createSampleListings } from './market';
import { createSamplePassports } from './passports';
import { createSampleProviders, saveSampleProviders } from './providers';
import { createSampleRecords } from './records';
import { createSampleVehicles } from './vehicles';

/** Loads each feature's sample data once. On later starts it only renews the dates of the fuel prices. */
export async function loadSampleData(context: ServerContext): Promise<void> {
  if ((await context.database.$count(users)) > 0) return saveSampleProviders(context, 'fuel');

  const sampleUsers = await createSampleUsers(context);
  await createSampleVehicles(context, sampleUsers);
  await createSampleRecords(context, sampleUsers);
  await createSamplePurchases(context, sampleUsers);
  await createSamplePassports(context, sampleUsers);
  await createSampleProviders(context, sampleUsers);
  await createSampleIncidents(context, sampleUsers);
  await createSampleObdSessions(context, sampleUsers);
  await createSampleListings(context, sampleUsers);
  await createSampleAskMessages(context, sampleUsers);
}
