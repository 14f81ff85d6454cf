import type { VehicleRecord } from '@tickover/contracts/records';
import { expect } from 'vitest';

import { createSignedInClient } from './client';
import type { TestContext } from './testContext';
import { createVehicle } from './vehicles';

/** A new user with one vehicle, and functions that post records to that vehicle. */
export async function createVehicleOwner(context: TestContext, registration = 'AB18CDE') {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client, { registration });
  const vehiclePath = `/v1/vehicles/${vehicle.id}`;

  async function postRecord(collection: string, body: object): Promise<VehicleRecord> {
    const response = await client.post(`${vehiclePath}/${collection}`, body);
    expect(response.statusCode, response.body).toBe(201);
    return response.json();
  }

  return {
    client,
    vehicle,
    vehiclePath,
    createRecord: (fields = {}) =>
      postRecord('records', { category: 'repair', date: '2027-01-05', ...fields }),
    createFuelEntry: (fields = {}) =>
      postRecord('fuel-entries', { date: '2027-01-05', isFullTank: true, ...fields }),
    /** `path` is relative to the vehicle's. */
    getJson: async (path = '') => (await client.get(vehiclePath + path)).json(),
  };
}
