import { expect } from 'vitest';

import { expectError, it } from '../../../test';
import { createVehicleOwner } from '../../../test/records';

const FIRST_FILL = {
  date: '2026-12-20',
  mileage: 213_848,
  litres: 48,
  costGbpPence: 6_715,
  isFullTank: true,
};
const SECOND_FILL = {
  date: '2027-01-03',
  mileage: 214_269,
  litres: 53.8,
  costGbpPence: 7_527,
  isFullTank: true,
};

it('returns UK mpg for fills that were entered newest first', async ({ context }) => {
  const { createFuelEntry, getJson } = await createVehicleOwner(context);
  await createFuelEntry(SECOND_FILL);
  await createFuelEntry(FIRST_FILL);

  expect((await getJson('/fuel-economy')).averageMpg).toBe(35.6);
});

it('corrects the economy when a mistyped mileage is corrected', async ({ context }) => {
  const { client, vehiclePath, createFuelEntry, getJson } = await createVehicleOwner(context);
  await createFuelEntry(FIRST_FILL);
  const { id } = await createFuelEntry({ ...SECOND_FILL, mileage: 214_629 });

  await client.put(`${vehiclePath}/fuel-entries/${id}`, SECOND_FILL);

  expect((await getJson('/fuel-economy')).averageMpg).toBe(35.6);
});

it("keeps a plug-in hybrid's litres and kWh apart", async ({ context }) => {
  const { createFuelEntry, getJson } = await createVehicleOwner(context, 'PH69EVV');
  await createFuelEntry({ date: '2026-12-01', mileage: 60_000, litres: 30 });
  await createFuelEntry({ date: '2026-12-02', mileage: 60_010, kwh: 9 });
  await createFuelEntry({ date: '2026-12-03', mileage: 60_050, kwh: 10 });
  await createFuelEntry({ date: '2027-01-04', mileage: 61_000, litres: 22.73 });

  expect(await getJson('/fuel-economy')).toMatchObject({ averageMpg: 200, averageMilesPerKwh: 4 });
});

it('stores a charge that has only a cost', async ({ context }) => {
  const { createFuelEntry } = await createVehicleOwner(context, 'PH69EVV');

  const record = await createFuelEntry({ category: 'charging', costGbpPence: 12_00 });

  expect(record).toMatchObject({ category: 'charging', kwh: null, costGbpPence: 12_00 });
});

it.for([
  { litres: 0 },
  { litres: null, costGbpPence: null },
  { kwh: 20 },
  { category: 'charging' },
  { litres: 1e300 },
])('refuses %j', async (fields, { context }) => {
  const { client, vehiclePath } = await createVehicleOwner(context);

  const response = await client.post(`${vehiclePath}/fuel-entries`, { ...FIRST_FILL, ...fields });

  expectError(response, 400, 'validation_failed');
});
