import { describe, expect } from 'vitest';

import { expectError, it } from '../../../test';
import { createVehicleOwner } from '../../../test/records';
import { dispatchDueReminders } from '../reminders/dispatch';

async function createScheduledOwner(context, item, task = 'service') {
  const owner = await createVehicleOwner(context);
  const response = await owner.client.put(`${owner.vehiclePath}/schedule-items/${task}`, item);
  expect(response.statusCode, response.body).toBe(200);

  return {
    ...owner,
    /** Reads the deadline from the Garage's request. */
    getDeadline: async () => (await owner.client.get('/v1/vehicles')).json().items[0].serviceDeadlines[0],
    listServiceReminders: async () =>
      (await owner.getJson('/reminders')).items.filter(({ kind }) => kind === 'service'),
  };
}

describe('deadlines', () => {
  it('is due by months when that comes first', async ({ context }) => {
    const { createRecord, getDeadline } = await createScheduledOwner(context, {
      intervalMonths: 12,
      intervalMiles: 20_000,
    });

    await createRecord({ category: 'service', date: '2026-06-01', mileage: 50_000 });

    expect(await getDeadline()).toEqual({
      task: 'service',
      dueDate: '2027-06-01',
      dueMileage: 70_000,
      isDueByMileage: false,
    });
  });

  it('projects a mileage threshold from the newest reading', async ({ context }) => {
    const { createRecord, createFuelEntry, getDeadline } = await createScheduledOwner(context, {
      intervalMonths: 24,
      intervalMiles: 7_500,
    });
    await createRecord({ category: 'service', date: '2026-01-01', mileage: 47_000 });

    // 20 miles a day, with 200 miles remaining.
    await createFuelEntry({ date: '2027-01-01', mileage: 54_300, litres: 30 });

    expect(await getDeadline()).toMatchObject({ dueDate: '2027-01-11', isDueByMileage: true });
  });

  it("is overdue as soon as the owner's edit passes the threshold", async ({ context }) => {
    const { client, vehiclePath } = await createScheduledOwner(context, { intervalMiles: 60_000 });

    const response = await client.patch(vehiclePath, { mileage: 60_001 });

    expect(response.json().serviceDeadlines[0].dueDate).toBe('2027-01-07');
  });

  it('keeps its overdue date when later readings arrive', async ({ context }) => {
    const { createFuelEntry, getDeadline } = await createScheduledOwner(context, { intervalMiles: 50_000 });
    await createFuelEntry({ date: '2026-06-10', mileage: 50_100, litres: 30 });

    await createFuelEntry({ date: '2026-12-10', mileage: 59_000, litres: 30 });

    expect((await getDeadline()).dueDate).toBe('2026-06-09');
  });

  it('returns to its date when a mistyped mileage is deleted', async ({ context }) => {
    const { client, vehiclePath, createRecord, getDeadline } = await createScheduledOwner(context, {
      intervalMiles: 60_000,
    });
    const originalDeadline = await getDeadline();
    const { id } = await createRecord({ mileage: 540_000 });

    await client.delete(`${vehiclePath}/records/${id}`);

    expect(await getDeadline()).toEqual(originalDeadline);
  });

  it('counts from first registration when the task was never done', async ({ context }) => {
    const { getDeadline } = await createScheduledOwner(context, { intervalMonths: 120 }, 'timingBelt');

    expect((await getDeadline()).dueDate).toBe('2028-03-09');
  });

  it('interpolates the mileage of a record that has none', async ({ context }) => {
    const { createRecord, getDeadline } = await createScheduledOwner(context, { intervalMiles: 10_000 });
    await createRecord({ date: '2026-06-01', mileage: 50_000 });
    await createRecord({ date: '2026-06-11', mileage: 50_200 });

    await createRecord({ category: 'service', date: '2026-06-06' });

    expect((await getDeadline()).dueMileage).toBe(60_100);
  });

  it('has the latest date for a vehicle that is not driven', async ({ context }) => {
    const { createRecord, getDeadline } = await createScheduledOwner(context, { intervalMiles: 60_000 });
    await createRecord({ date: '2026-01-01', mileage: 47_671 });

    await createRecord({ date: '2027-01-01', mileage: 47_671 });

    expect((await getDeadline()).dueDate).toBe('2099-12-31');
  });

  it.for([
    ['a record of that work', { workItems: ['brakeFluid'] }, '2029-01-05'],
    ['a record of other work', { category: 'service', workItems: ['coolant'] }, '2026-05-01'],
    ['a record with a future date', { workItems: ['brakeFluid'], date: '2027-03-01' }, '2026-05-01'],
    ['a record before the baseline', { workItems: ['brakeFluid'], date: '2022-03-01' }, '2026-05-01'],
  ])('dates an overdue item after %s', async ([, fields, expectedDueDate], { context }) => {
    const item = { intervalMonths: 24, baselineDate: '2024-05-01' };
    const { createRecord, getDeadline } = await createScheduledOwner(context, item, 'brakeFluid');

    await createRecord(fields);

    expect((await getDeadline()).dueDate).toBe(expectedDueDate);
  });

  it('refuses an item with no interval', async ({ context }) => {
    const { client, vehiclePath } = await createVehicleOwner(context);

    expectError(await client.put(`${vehiclePath}/schedule-items/service`, {}), 400, 'validation_failed');
  });
});

describe('reminders', () => {
  const DUE_ON_20_JANUARY = { intervalMonths: 12, baselineDate: '2026-01-20' };

  it('schedules one for each remaining lead day', async ({ context }) => {
    const { listServiceReminders } = await createScheduledOwner(context, DUE_ON_20_JANUARY);

    const reminders = await listServiceReminders();

    expect(reminders.map(({ sendAt }) => sendAt)).toEqual([
      '2027-01-13T09:00:00.000Z',
      '2027-01-19T09:00:00.000Z',
    ]);
  });

  it('cancels them when the item is removed', async ({ context }) => {
    const { client, vehiclePath, listServiceReminders } = await createScheduledOwner(
      context,
      DUE_ON_20_JANUARY,
    );

    await client.delete(`${vehiclePath}/schedule-items/service`);

    expect(await listServiceReminders()).toEqual([]);
  });

  it('moves them when a record of the service is added', async ({ context }) => {
    const { createRecord, listServiceReminders } = await createScheduledOwner(context, DUE_ON_20_JANUARY);

    await createRecord({ category: 'service', date: '2027-01-05' });

    const reminders = await listServiceReminders();
    expect(reminders.map(({ dueDate }) => dueDate)).toEqual(['2028-01-05', '2028-01-05', '2028-01-05']);
  });

  it('names every task of one date in one email', async ({ context }) => {
    const { client, vehiclePath } = await createScheduledOwner(context, DUE_ON_20_JANUARY);
    await client.put(`${vehiclePath}/schedule-items/brakeFluid`, DUE_ON_20_JANUARY);
    context.clock.setTime('2027-01-13T09:00:00Z');

    await dispatchDueReminders(context);

    expect(context.mailer.listSubjects()).toEqual([
      'Service and brake fluid due in 7 days – Ford Fiesta (AB18 CDE)',
    ]);
  });

  it('does not repeat a sent reminder when the date moves by a few days', async ({ context }) => {
    const { client, vehiclePath, listServiceReminders } = await createScheduledOwner(
      context,
      DUE_ON_20_JANUARY,
    );
    context.clock.setTime('2027-01-13T09:00:00Z');
    await dispatchDueReminders(context);

    await client.put(`${vehiclePath}/schedule-items/service`, {
      intervalMonths: 12,
      baselineDate: '2026-01-22',
    });

    expect(await listServiceReminders()).toMatchObject([
      { state: 'sent', sendAt: '2027-01-13T09:00:00.000Z' },
      { state: 'scheduled', sendAt: '2027-01-21T09:00:00.000Z' },
    ]);
  });
});
