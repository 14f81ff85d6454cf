import { z } from 'zod';

import { registerRecordSchema, type VehicleRegister } from './vehicleRegister';

const DEFAULT_TIMEOUT_MS = 15_000;

/** A 404 without this body comes from a proxy or a wrong `baseUrl`, and is a failure. */
const notFoundBodySchema = z.object({ error: z.object({ code: z.literal('vehicle_not_found') }) });

interface HttpVehicleRegisterOptions {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

export function createHttpVehicleRegister(options: HttpVehicleRegisterOptions): VehicleRegister {
  const { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const headers = new Headers({ accept: 'application/json' });
  if (apiKey) headers.set('authorization', `Bearer ${apiKey}`);

  return {
    async findVehicle(registration) {
      const response = await fetch(`${baseUrl}/vehicles/${encodeURIComponent(registration)}`, {
        headers,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.text();

      if (response.status === 200) return registerRecordSchema.parse(JSON.parse(body));
      if (response.status === 404 && notFoundBodySchema.safeParse(JSON.parse(body)).success) return null;
      throw new Error(`Unexpected vehicle register response: status=${response.status}`);
    },
  };
}
