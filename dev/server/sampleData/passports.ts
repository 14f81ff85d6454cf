import type { ServerContext } from '@tickover/server/context';
import { getOnlyRow } from '@tickover/server/database/rows';
import { sharePassport } from '@tickover/server/modules/passports/service';
import { listVehiclesByRegistration } from '@tickover/server/modules/vehicles/queries';

import type { SampleUsers } from './account';

/** Shares the Passport that `createSamplePurchases` buys for the Kia Niro. */
export async function createSamplePassports(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicle = getOnlyRow(await listVehiclesByRegistration(context.database, owner.id, 'EV22TKO'));
  await sharePassport(context, owner.id, vehicle.id);
}
