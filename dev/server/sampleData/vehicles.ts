import { addDaysToDate } from '@tickover/contracts/common';
import type { VehiclePatch } from '@tickover/contracts/vehicles';
import type { ServerContext } from '@tickover/server/context';
import { getOnlyRow } from '@tickover/server/database/rows';
import { listVehiclesByRegistration } from '@tickover/server/modules/vehicles/queries';
import { addVehicle, patchVehicle } from '@tickover/server/modules/vehicles/service';
import type { VehicleRow } from '@tickover/server/modules/vehicles/tables';
import { toUkDate } from '@tickover/server/utils/ukTime';

import type { SampleUsers } from './account';

const FLEET_REGISTRATIONS = ['EX14MOT', 'SO09RNN', 'UN16TAX', 'NE11WCR', 'LO15WER', 'KM13JPN', 'MGB472K'];

export async function getSampleVehicle(
  { database }: ServerContext,
  userId: string,
  registration: string,
): Promise<VehicleRow> {
  return getOnlyRow(await listVehiclesByRegistration(database, userId, registration));
}

export async function createSampleVehicles(
  context: ServerContext,
  { owner, fleet }: SampleUsers,
): Promise<void> {
  const today = toUkDate(context.clock.now());

  async function createVehicle(userId: string, registration: string, patch: VehiclePatch = {}) {
    const vehicle = await addVehicle(context, userId, registration);
    await patchVehicle(context, userId, vehicle.id, patch);
  }

  await createVehicle(owner.id, 'AB18CDE', {
    insuranceRenewal: addDaysToDate(today, 143),
    insurancePolicyNo: 'HM-4471-9026',
    insurerName: 'Harbour Mutual',
    insurerPhone: '0808 157 0192',
  });
  await createVehicle(owner.id, 'EV22TKO', {
    mileage: 37_120,
    insuranceRenewal: addDaysToDate(today, 251),
    insurancePolicyNo: 'NG-208-5513',
    insurerName: 'Northgate Cover',
    insurerPhone: '0808 157 0347',
  });

  for (const registration of FLEET_REGISTRATIONS) await createVehicle(fleet.id, registration);
  await createVehicle(fleet.id, 'PH69EVV', {
    insuranceRenewal: addDaysToDate(today, -4),
    insurancePolicyNo: 'HM-1180-3342',
    insurerName: 'Harbour Mutual',
  });
}
