import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { uploadFile } from '../../../test/files';
import { createVehicleOwner } from '../../../test/records';
import { exportRecords } from './service';

const RECORD_ID = '7f1d2c3b-0000-4000-8000-000000000001';
const FILE_ID = '7f1d2c3b-0000-4000-8000-000000000002';
const REPAIR = { category: 'repair', date: '2027-01-05' };

describe('POST /v1/vehicles/:id/records', () => {
  it('stores every field', async ({ context }) => {
    const { createRecord, getJson } = await createVehicleOwner(context);
    const fields = {
      category: 'service',
      date: '2026-11-02',
      mileage: 52_900,
      costGbpPence: 18_950,
      garage: 'O\'Neill "Motors"',
      workItems: ['oilAndFilter', 'brakeFluid'],
      notes: 'Line 1\nLine 2',
    };

    const { id } = await createRecord(fields);

    expect(await getJson(`/records/${id}`)).toMatchObject(fields);
  });

  it('stores one record when concurrent requests repeat an ID', async ({ context }) => {
    const { createRecord, getJson } = await createVehicleOwner(context);

    await Promise.all([1, 2, 3].map(() => createRecord({ id: RECORD_ID })));

    expect((await getJson('/records')).items).toHaveLength(1);
  });

  it('does not recreate a deleted record', async ({ context }) => {
    const { client, vehiclePath, createRecord } = await createVehicleOwner(context);
    await createRecord({ id: RECORD_ID });
    await client.delete(`${vehiclePath}/records/${RECORD_ID}`);

    const response = await client.post(`${vehiclePath}/records`, { ...REPAIR, id: RECORD_ID });

    expectError(response, 410, 'entity_deleted');
  });

  it("returns 404 for the ID of another user's record", async ({ context }) => {
    const otherOwner = await createVehicleOwner(context);
    await otherOwner.createRecord({ id: RECORD_ID });
    const { client, vehiclePath } = await createVehicleOwner(context);

    expectError(await client.post(`${vehiclePath}/records`, { ...REPAIR, id: RECORD_ID }), 404, 'not_found');
  });

  it.for([
    { date: '2027-02-30' },
    { category: 'fuel' },
    { costGbpPence: -1 },
    { costGbpPence: 2 ** 31 },
    { mileage: 1.5 },
    { workItems: ['unknown'] },
    { garage: 'a\0b' },
  ])('refuses %j', async (fields, { context }) => {
    const { client, vehiclePath } = await createVehicleOwner(context);

    expectError(
      await client.post(`${vehiclePath}/records`, { ...REPAIR, ...fields }),
      400,
      'validation_failed',
    );
  });
});

describe('PUT /v1/vehicles/:id/records/:recordId', () => {
  it('creates a record that does not exist', async ({ context }) => {
    const { client, vehiclePath, getJson } = await createVehicleOwner(context);

    await client.put(`${vehiclePath}/records/${RECORD_ID}`, REPAIR);

    expect((await getJson('/records')).items).toMatchObject([{ id: RECORD_ID }]);
  });

  it('refuses a record whose deletion arrived first', async ({ context }) => {
    const { client, vehiclePath } = await createVehicleOwner(context);
    await client.delete(`${vehiclePath}/records/${RECORD_ID}`);

    expectError(await client.put(`${vehiclePath}/records/${RECORD_ID}`, REPAIR), 410, 'entity_deleted');
  });

  it("does not replace another user's record", async ({ context }) => {
    await (await createVehicleOwner(context)).createRecord({ id: RECORD_ID });
    const { client, vehiclePath } = await createVehicleOwner(context);

    expectError(await client.put(`${vehiclePath}/records/${RECORD_ID}`, REPAIR), 404, 'not_found');
  });
});

describe('receipts', () => {
  const RECEIPT_PATH = `/records/${RECORD_ID}/receipts/${FILE_ID}`;

  it('lists an uploaded receipt in the overview', async ({ context }) => {
    const { client, vehiclePath, createRecord, getJson } = await createVehicleOwner(context);
    await createRecord({ id: RECORD_ID });

    await uploadFile(context, client, vehiclePath + RECEIPT_PATH);

    expect((await getJson('/record-overview')).receipts).toMatchObject([
      { id: FILE_ID, recordId: RECORD_ID },
    ]);
  });

  it('deletes a receipt with its record', async ({ context }) => {
    const { client, vehiclePath, createRecord } = await createVehicleOwner(context);
    await createRecord({ id: RECORD_ID });
    await uploadFile(context, client, vehiclePath + RECEIPT_PATH);

    await client.delete(`${vehiclePath}/records/${RECORD_ID}`);

    expectError(await client.get(`/v1/files/${FILE_ID}`), 404, 'not_found');
  });

  it("refuses a receipt for another user's record", async ({ context }) => {
    const { vehiclePath, createRecord } = await createVehicleOwner(context);
    await createRecord({ id: RECORD_ID });
    const otherClient = await createSignedInClient(context);

    expectError(await uploadFile(context, otherClient, vehiclePath + RECEIPT_PATH), 404, 'not_found');
  });
});

describe('fixed advisories', () => {
  it('lists a fixed advisory in the overview', async ({ context }) => {
    const { vehicle, createRecord, getJson } = await createVehicleOwner(context);
    const advisory = { motTestId: vehicle.motTests[0].id, text: vehicle.motTests[0].advisories[0] };

    const record = await createRecord({ fixedAdvisories: [advisory] });

    const { fixedAdvisories } = await getJson('/record-overview');
    expect(fixedAdvisories).toEqual([{ ...advisory, recordId: record.id, date: '2027-01-05' }]);
  });

  it('drops an advisory that the MOT test does not list', async ({ context }) => {
    const { vehicle, createRecord } = await createVehicleOwner(context);

    const record = await createRecord({
      fixedAdvisories: [{ motTestId: vehicle.motTests[0].id, text: 'Other' }],
    });

    expect(record.fixedAdvisories).toEqual([]);
  });
});

describe("the vehicle's own mileage", () => {
  it('stays an estimate when a record has a mileage', async ({ context }) => {
    const { vehicle, createRecord, getJson } = await createVehicleOwner(context);

    await createRecord({ mileage: 60_000 });

    expect(await getJson()).toMatchObject({ mileage: vehicle.mileage, mileageIsEstimate: true });
  });

  it('is copied from a record on request', async ({ context }) => {
    const { createRecord, getJson } = await createVehicleOwner(context);

    await createRecord({ mileage: 60_000, updatesVehicleMileage: true });

    expect(await getJson()).toMatchObject({ mileage: 60_000, mileageDate: '2027-01-05' });
  });

  it('is not replaced by a record of an earlier date', async ({ context }) => {
    const { client, vehiclePath, createRecord, getJson } = await createVehicleOwner(context);
    await client.patch(vehiclePath, { mileage: 61_000 });

    await createRecord({ mileage: 60_000, updatesVehicleMileage: true });

    expect((await getJson()).mileage).toBe(61_000);
  });

  it('follows a correction to the record that it was copied from', async ({ context }) => {
    const { client, vehiclePath, createRecord, getJson } = await createVehicleOwner(context);
    const { id } = await createRecord({ mileage: 600_000, updatesVehicleMileage: true });

    await client.put(`${vehiclePath}/records/${id}`, { ...REPAIR, mileage: 60_000 });

    expect((await getJson()).mileage).toBe(60_000);
  });

  it('returns to the estimate when that record is deleted', async ({ context }) => {
    const { client, vehicle, vehiclePath, createRecord, getJson } = await createVehicleOwner(context);
    const { id } = await createRecord({ mileage: 600_000, updatesVehicleMileage: true });

    await client.delete(`${vehiclePath}/records/${id}`);

    expect(await getJson()).toMatchObject({ mileage: vehicle.mileage, mileageIsEstimate: true });
  });
});

it.for([
  ['get', '/records'],
  ['post', '/records', REPAIR],
  ['get', `/records/${RECORD_ID}`],
  ['put', `/records/${RECORD_ID}`, REPAIR],
  ['delete', `/records/${RECORD_ID}`],
  ['get', '/record-overview'],
  ['post', '/fuel-entries', { date: '2027-01-05', litres: 30, isFullTank: true }],
  ['put', `/fuel-entries/${RECORD_ID}`, { date: '2027-01-05', litres: 30, isFullTank: true }],
  ['get', '/fuel-economy'],
  ['get', '/costs'],
  ['get', '/schedule-items'],
  ['put', '/schedule-items/service', { intervalMonths: 12 }],
  ['delete', '/schedule-items/service'],
])("returns 404 for %s %s of another user's vehicle", async ([method, path, body], { context }) => {
  const { vehiclePath, createRecord } = await createVehicleOwner(context);
  await createRecord({ id: RECORD_ID });
  const otherClient = await createSignedInClient(context);

  expectError(await otherClient[method](vehiclePath + path, body), 404, 'not_found');
});

it("exports the user's own records, those of a removed vehicle included", async ({ context }) => {
  await (await createVehicleOwner(context)).createRecord();
  const { client, vehiclePath, createRecord } = await createVehicleOwner(context);
  const record = await createRecord();
  await client.delete(vehiclePath);

  expect(await exportRecords(context, client.userId)).toEqual({ records: [record] });
});
