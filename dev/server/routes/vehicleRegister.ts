import { registrationRequestSchema } from '@tickover/contracts/vehicles';
import type { App } from '@tickover/server/http/types';
import { registerRecordSchema } from '@tickover/server/services/vehicleRegister';

import type { DevServices } from '../devServices';

export function registerVehicleRegisterRoutes(app: App, { vehicleRegister }: DevServices): void {
  app.put(
    '/dev/register/:registration',
    { schema: { params: registrationRequestSchema, body: registerRecordSchema.partial() } },
    ({ params, body }) => vehicleRegister.saveRecord(params.registration, body),
  );
}
