import { expect } from 'vitest';

import { expectError, it } from '../../../test';
import { createVehicleOwner } from '../../../test/records';
import { lockOwnedVehicle } from '../vehicles/queries';
import { createRecords } from './service';

function insertInBulk(context, vehicle, valuesList) {
  return context.database.transaction(async (transaction) => {
    const lockedVehicle = await lockOwnedVehicle(transaction, vehicle.userId, vehicle.id);
    return createRecords(transaction, lockedVehicle, valuesList, context.clock.now());
  });
}

it('lists records and fuel entries together, newest first', async ({ context }) => {
  const { createRecord, createFuelEntry, getJson } = await createVehicleOwner(context);
  await createRecord({ date: '2026-03-01' });
  await createRecord({ date: '2026-12-01', category: 'tax' });
  await createFuelEntry({ date: '2026-06-01', litres: 30 });

  const { items } = await getJson('/records');

  expect(items.map(({ category }) => category)).toEqual(['tax', 'fuel', 'repair']);
});

it('pages through records of one date without a gap or a repeat', async ({ context }) => {
  const { vehicle, getJson } = await createVehicleOwner(context);
  await insertInBulk(context, vehicle, Array(100).fill({ category: 'other', date: '2026-06-01' }));

  const firstPage = await getJson('/records');
  const secondPage = await getJson(`/records?cursor=${firstPage.nextCursor}`);

  const ids = new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id));
  expect({ idCount: ids.size, nextCursor: secondPage.nextCursor }).toEqual({
    idCount: 100,
    nextCursor: null,
  });
});

it.for([
  ['search=KWIK', ['tyres']],
  ['search=squeal', ['repair']],
  ['search=brake%20pads', ['repair']],
  ['search=fuel', ['fuel']],
  ['search=kwik%20squeal', []],
  ['search=%25', ['tyres']],
  ['category=fuel', ['fuel']],
])('filters by %s', async ([query, expectedCategories], { context }) => {
  const { vehicle, getJson } = await createVehicleOwner(context);
  await insertInBulk(context, vehicle, [
    { category: 'tyres', date: '2026-06-01', garage: 'Kwik Tyres', notes: '10% off' },
    { category: 'repair', date: '2026-06-02', workItems: ['brakePads'], notes: 'Squealing' },
    { category: 'fuel', date: '2026-06-03', litres: 30 },
  ]);

  const { items } = await getJson(`/records?${query}`);

  expect(items.map(({ category }) => category)).toEqual(expectedCategories);
});

it.for(['x', '2026-13-01_1', '2026-06-01_1e30'])('refuses the cursor %s', async (cursor, { context }) => {
  const { client, vehiclePath } = await createVehicleOwner(context);

  expectError(await client.get(`${vehiclePath}/records?cursor=${cursor}`), 400, 'validation_failed');
});
