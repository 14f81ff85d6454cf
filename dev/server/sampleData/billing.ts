import type { ServerContext } from '@tickover/server/context';
import { listActiveVehicles } from '@tickover/server/modules/vehicles/queries';

import { setPlan } from '../plans';
import { buyCheck } from '../purchases';
import type { SampleUsers } from './account';

export async function createSamplePurchases(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  await setPlan(context, owner.id, 'premium');

  for (const vehicle of await listActiveVehicles(context.database, owner.id)) {
    await buyCheck(context, vehicle, vehicle.registration === 'EV22TKO' ? 'passport' : 'recall');
  }
}
