import { describe, expect, vi } from 'vitest';

import { createSignedInClient, createVehicle, expectError, it } from '../../../test';
import { syncDueVehicles } from './sync';

describe('POST /v1/vehicles/:id/sync', () => {
  it('applies the changes in the register, including a respray', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.vehicleRegister.saveRecord('AB12CDE', {
      colour: 'BLACK',
      motDue: '2028-01-28',
      taxStatus: 'sorn',
    });

    const response = await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    expect(response.json()).toMatchObject({ colour: 'Black', motDue: '2028-01-28', taxStatus: 'sorn' });
  });

  it('preserves every field that the owner edited', async ({ context }) => {
    const edits = { make: 'VW', model: 'Golf GT', colour: 'Teal', bodyStyle: 'estate', mileage: 90_001 };
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client, edits);

    const response = await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    expect(response.json()).toMatchObject({ ...edits, mileageIsEstimate: false, hasRegisterMismatch: false });
  });

  it('corrects an MOT reading without changing the ID of the test', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.vehicleRegister.saveRecord('AB12CDE').motTests[0].odometer = { value: 88_140, unit: 'mi' };

    const response = await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    expect(response.json().motTests[0]).toEqual({ ...vehicle.motTests[0], odometer: 88_140 });
  });

  it('keeps the stored data during an outage', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    vi.spyOn(context.vehicleRegister, 'findVehicle').mockRejectedValue(new Error('ECONNREFUSED'));

    expectError(await client.post(`/v1/vehicles/${vehicle.id}/sync`), 503, 'register_unreachable');
    expect((await client.get(`/v1/vehicles/${vehicle.id}`)).json()).toEqual(vehicle);
  });

  it('keeps the stored data when the record has gaps', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.vehicleRegister.saveRecord('AB12CDE', { model: null, colour: null, motTests: [] });

    expect((await client.post(`/v1/vehicles/${vehicle.id}/sync`)).json()).toEqual(vehicle);
  });

  it('holds no database connection during the register call', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    const pool = context.database.$client;
    let busyConnectionCount;
    vi.spyOn(context.vehicleRegister, 'findVehicle').mockImplementation(async () => {
      busyConnectionCount = pool.totalCount - pool.idleCount;
      return null;
    });

    await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    expect(busyConnectionCount).toBe(0);
  });
});

describe('plate transfers', () => {
  it.for([{ make: 'AUDI' }, { model: 'POLO' }, { year: 2020 }, { firstRegistered: '2012-09-01' }])(
    'keeps the stored data and flags a mismatch when the register changes to %j',
    async (changes, { context }) => {
      const client = await createSignedInClient(context);
      const vehicle = await createVehicle(client);
      context.vehicleRegister.saveRecord('AB12CDE', { ...changes, motDue: '2027-11-11' });

      expect((await client.post(`/v1/vehicles/${vehicle.id}/sync`)).json()).toEqual({
        ...vehicle,
        hasRegisterMismatch: true,
      });
    },
  );

  it('does not treat an added trim level as a different vehicle', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.vehicleRegister.saveRecord('AB12CDE', { model: 'GOLF MATCH TSI' });

    expect((await client.post(`/v1/vehicles/${vehicle.id}/sync`)).json()).toMatchObject({
      model: 'Golf Match TSI',
      hasRegisterMismatch: false,
    });
  });

  it('flags a mismatch when the plate is on no vehicle', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.vehicleRegister.moveRecord('AB12CDE', 'SAM1');

    expect((await client.post(`/v1/vehicles/${vehicle.id}/sync`)).json()).toEqual({
      ...vehicle,
      hasRegisterMismatch: true,
    });
  });

  it('keeps the record and clears the mismatch when the registration is changed', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client, { notes: 'Spare key at home' });
    context.vehicleRegister.moveRecord('AB12CDE', 'SAM1');
    await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    const response = await client.put(`/v1/vehicles/${vehicle.id}/registration`, { registration: 'sam 1' });

    expect(response.json()).toEqual({ ...vehicle, registration: 'SAM1' });
  });

  it('rejects the registration of a different vehicle', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);

    expectError(
      await client.put(`/v1/vehicles/${vehicle.id}/registration`, { registration: 'AB18CDE' }),
      409,
      'registration_mismatch',
    );
  });

  it('rejects a registration that is already in the garage', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    await createVehicle(client, { registration: 'AB18CDE' });

    expectError(
      await client.put(`/v1/vehicles/${vehicle.id}/registration`, { registration: 'AB18CDE' }),
      409,
      'vehicle_already_added',
    );
  });
});

describe('syncDueVehicles', () => {
  it.for([
    ['2027-01-09T01:59:00.000Z', '2027-01-08T12:00:00.000Z'],
    ['2027-01-09T02:00:00.000Z', '2027-01-09T02:00:00.000Z'],
  ])('run at %s leaves lastSyncedAt at %s', async ([runAt, expectedSyncedAt], { context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    context.clock.setTime(runAt);

    await syncDueVehicles(context);

    expect((await client.get(`/v1/vehicles/${vehicle.id}`)).json().lastSyncedAt).toBe(expectedSyncedAt);
  });

  it('skips removed vehicles', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    await client.delete(`/v1/vehicles/${vehicle.id}`);
    const findVehicle = vi.spyOn(context.vehicleRegister, 'findVehicle');
    context.clock.setTime('2027-01-09T02:00:00Z');

    await syncDueVehicles(context);

    expect(findVehicle).not.toHaveBeenCalled();
  });

  it('retries a failed vehicle when its lease expires', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    vi.spyOn(context.vehicleRegister, 'findVehicle').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    context.clock.setTime('2027-01-09T02:00:00Z');
    await syncDueVehicles(context);

    context.clock.advanceMinutes(30);
    await syncDueVehicles(context);

    expect((await client.get(`/v1/vehicles/${vehicle.id}`)).json().lastSyncedAt).toBe(
      '2027-01-09T02:30:00.000Z',
    );
  });

  async function createDueVehicles(context, vehicleCount) {
    for (let index = 0; index < vehicleCount; index++) {
      await createVehicle(await createSignedInClient(context));
    }
    context.clock.setTime('2027-01-09T02:00:00Z');
  }

  it('syncs each vehicle once when two workers run together', async ({ context }) => {
    await createDueVehicles(context, 10);
    const findVehicle = vi.spyOn(context.vehicleRegister, 'findVehicle');

    await Promise.all([syncDueVehicles(context), syncDueVehicles(context)]);

    expect(findVehicle).toHaveBeenCalledTimes(10);
  });

  it('claims no more vehicles once a slow register has used up the run', async ({ context }) => {
    await createDueVehicles(context, 6);
    const findVehicle = vi.spyOn(context.vehicleRegister, 'findVehicle').mockImplementation(async () => {
      context.clock.advanceMinutes(1);
      return null;
    });

    await syncDueVehicles(context);

    expect(findVehicle).toHaveBeenCalledTimes(4);
  });
});
