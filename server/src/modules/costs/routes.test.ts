import { expect } from 'vitest';

import { it } from '../../../test';
import { createVehicleOwner } from '../../../test/records';

async function createOwnerWithCosts(context) {
  const owner = await createVehicleOwner(context);
  await owner.createRecord({ date: '2026-06-01', mileage: 50_000, costGbpPence: 20_000 });
  await owner.createFuelEntry({ date: '2026-06-30', litres: 30, costGbpPence: 4_000 });
  await owner.createFuelEntry({ date: '2026-08-31', mileage: 52_000, litres: 40, costGbpPence: 6_000 });
  await owner.createRecord({ date: '2026-07-15', category: 'other' });
  return owner;
}

it('totals each category, highest first', async ({ context }) => {
  const { getJson } = await createOwnerWithCosts(context);

  expect((await getJson('/costs')).categories).toEqual([
    { category: 'repair', totalGbpPence: 20_000, recordCount: 1 },
    { category: 'fuel', totalGbpPence: 10_000, recordCount: 2 },
  ]);
});

it('totals each month that has a cost', async ({ context }) => {
  const { getJson } = await createOwnerWithCosts(context);

  expect((await getJson('/costs')).months).toEqual([
    { month: '2026-06-01', totalGbpPence: 24_000 },
    { month: '2026-08-01', totalGbpPence: 6_000 },
  ]);
});

it('includes both end dates of a period', async ({ context }) => {
  const { getJson } = await createOwnerWithCosts(context);

  expect((await getJson('/costs?from=2026-06-30&to=2026-08-31')).totalGbpPence).toBe(10_000);
});

it('averages over the time since the first cost', async ({ context }) => {
  const { getJson } = await createOwnerWithCosts(context);

  expect(await getJson('/costs?from=2020-01-01&to=2026-08-31')).toMatchObject({
    distanceMiles: 2_000,
    costPerMilePence: 15,
    monthlyAverageGbpPence: 9_925,
  });
});

it('has no averages within four weeks of the first cost', async ({ context }) => {
  const { createRecord, getJson } = await createVehicleOwner(context);
  await createRecord({ costGbpPence: 20_000 });

  expect(await getJson('/costs')).toMatchObject({ costPerMilePence: null, monthlyAverageGbpPence: null });
});
