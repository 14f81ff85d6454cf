import type { ServerContext } from '@tickover/server/context';
import { sharePassport } from '@tickover/server/modules/passports/service';

import type { SampleUsers } from './account';
import { getSampleVehicle } from './vehicles';

/** Shares the Passport that `createSamplePurchases` buys for the Kia Niro. */
export async function createSamplePassports(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicle = await getSampleVehicle(context, owner.id, 'EV22TKO');
  await sharePassport(context, owner.id, vehicle.id);
}
