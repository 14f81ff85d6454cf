import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { uploadFile } from '../../../test/files';
import { createVehicleOwner } from '../../../test/records';

describe('GET /v1/vehicles/:id/export', () => {
  it('returns the records as CSV, oldest first', async ({ context }) => {
    const { client, vehiclePath, createRecord, createFuelEntry } = await createVehicleOwner(context);
    await createFuelEntry({ date: '2027-01-05', mileage: 54_200, litres: 41.25, costGbpPence: 57_70 });
    await createRecord({ date: '2026-12-01', workItems: ['wipers'], garage: 'Kennet Motors' });

    const response = await client.get(`${vehiclePath}/export`);

    expect(response.body.split('\r\n').slice(1)).toEqual([
      '2026-12-01,Repair,,,Kennet Motors,Wipers,,,,,,',
      '2027-01-05,Fuel,54200,57.70,,,41.25,,Yes,No,,',
      '',
    ]);
  });

  it('adds nothing when imported into the same vehicle', async ({ context }) => {
    const { client, vehiclePath, createRecord, createFuelEntry } = await createVehicleOwner(context);
    await createFuelEntry({ litres: 41.25 });
    await createRecord({ notes: '=Clutch\nWarranty' });
    const { rawPayload: content } = await client.get(`${vehiclePath}/export`);

    const response = await uploadFile(context, client, `${vehiclePath}/import-previews`, {
      content,
      method: 'POST',
    });

    expect(response.json()).toMatchObject({ newCount: 0, duplicateCount: 2 });
  });

  it("responds 404 for another user's vehicle", async ({ context }) => {
    const { vehiclePath } = await createVehicleOwner(context);
    const otherClient = await createSignedInClient(context);

    expectError(await otherClient.get(`${vehiclePath}/export`), 404, 'not_found');
  });
});

describe('GET /v1/account/export', () => {
  it("includes the account and each module's data", async ({ context }) => {
    const { client, createRecord } = await createVehicleOwner(context);
    await createRecord({ notes: 'Clutch' });

    expect((await client.get('/v1/account/export')).json()).toMatchObject({
      account: { email: client.email },
      vehicles: [{ registration: 'AB18CDE' }],
      records: [{ notes: 'Clutch' }],
    });
  });

  it("omits another user's data", async ({ context }) => {
    const { vehicle, createRecord } = await createVehicleOwner(context);
    await createRecord();
    const otherClient = await createSignedInClient(context);

    const response = await otherClient.get('/v1/account/export');

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toContain(vehicle.id);
  });

  it('has no key that two modules export', async ({ context }) => {
    const { userId } = await createSignedInClient(context);

    const parts = await Promise.all(
      context.userDataExporters.map((exportData) => exportData(context, userId)),
    );

    const keys = parts.flatMap(Object.keys);
    expect(keys).toEqual([...new Set(keys)]);
  });
});
