import type { VehicleDetail, VehiclePatch } from '@tickover/contracts/vehicles';
import { expect } from 'vitest';

import type { TestClient } from './client';

/** The default is a blue Volkswagen Golf with its MOT due on 2027-01-28 and its tax on 2027-06-01. */
export async function createVehicle(
  client: TestClient,
  { registration = 'AB12CDE', ...patch }: VehiclePatch & { registration?: string } = {},
): Promise<VehicleDetail> {
  const createResponse = await client.post('/v1/vehicles', { registration });
  expect(createResponse.statusCode, createResponse.body).toBe(201);

  const patchResponse = await client.patch(`/v1/vehicles/${createResponse.json().id}`, patch);
  expect(patchResponse.statusCode, patchResponse.body).toBe(200);
  return patchResponse.json();
}
