import { z } from 'zod';

import { fetchResource, type HttpClientOptions } from './httpClient';
import { registerRecordSchema, type VehicleRegister } from './vehicleRegister';

/** A 404 without this body comes from a proxy or a wrong `baseUrl`, and is a failure. */
const notFoundBodySchema = z.object({ error: z.object({ code: z.literal('vehicle_not_found') }) });

export function createHttpVehicleRegister(options: HttpClientOptions): VehicleRegister {
  return {
    async findVehicle(registration) {
      const { status, body } = await fetchResource(options, `/vehicles/${encodeURIComponent(registration)}`);
      if (status === 200) return registerRecordSchema.parse(JSON.parse(body));
      if (status === 404 && notFoundBodySchema.safeParse(JSON.parse(body)).success) return null;
      throw new Error(`Unexpected vehicle register response: status=${status}`);
    },
  };
}
