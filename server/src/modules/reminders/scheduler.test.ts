import { expect } from 'vitest';

import { createSignedInClient, createVehicle, it } from '../../../test';

async function listReminders(client, vehicle, kind) {
  const response = await client.get(`/v1/vehicles/${vehicle.id}/reminders`);
  return response.json().items.filter((reminder) => reminder.kind === kind);
}

async function listSendDates(client, vehicle, kind) {
  return (await listReminders(client, vehicle, kind)).map((reminder) => reminder.sendAt.slice(0, 10));
}

it('schedules 7 and 1 days, and not 30, before an MOT due in 20 days', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);

  expect(await listReminders(client, vehicle, 'mot')).toMatchObject([
    { dueDate: '2027-01-28', sendAt: '2027-01-21T09:00:00.000Z', state: 'scheduled' },
    { dueDate: '2027-01-28', sendAt: '2027-01-27T09:00:00.000Z', state: 'scheduled' },
  ]);
});

it('schedules tax reminders', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);

  expect(await listSendDates(client, vehicle, 'tax')).toEqual(['2027-05-02', '2027-05-25', '2027-05-31']);
});

it('cancels tax reminders after a SORN', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  context.vehicleRegister.saveRecord('AB12CDE', { taxStatus: 'sorn' });

  await client.post(`/v1/vehicles/${vehicle.id}/sync`);

  expect(await listReminders(client, vehicle, 'tax')).toEqual([]);
});

it('moves MOT reminders when a sync finds a renewal', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  context.vehicleRegister.saveRecord('AB12CDE', { motDue: '2028-01-28' });

  await client.post(`/v1/vehicles/${vehicle.id}/sync`);

  expect(await listSendDates(client, vehicle, 'mot')).toEqual(['2027-12-29', '2028-01-21', '2028-01-27']);
});

it('keeps reminder IDs when a sync changes nothing', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  const remindersBeforeSync = await listReminders(client, vehicle, 'mot');

  await client.post(`/v1/vehicles/${vehicle.id}/sync`);

  expect(await listReminders(client, vehicle, 'mot')).toEqual(remindersBeforeSync);
});

it.for([
  ['2027-03-31', ['2027-03-01', '2027-03-24', '2027-03-30']],
  [null, []],
])(
  'reschedules when insuranceRenewal is patched to %s',
  async ([insuranceRenewal, expected], { context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client, { insuranceRenewal: '2027-09-01' });

    await client.patch(`/v1/vehicles/${vehicle.id}`, { insuranceRenewal });

    expect(await listSendDates(client, vehicle, 'insurance')).toEqual(expected);
  },
);

it('reschedules when the lead days change', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);

  await client.patch('/v1/account', { reminderLeadDays: [14, 0] });

  expect(await listSendDates(client, vehicle, 'mot')).toEqual(['2027-01-14', '2027-01-28']);
});

it('cancels every reminder when the vehicle is removed', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);

  await client.delete(`/v1/vehicles/${vehicle.id}`);

  expect((await client.get('/v1/reminders')).json().items).toEqual([]);
});

it('schedules reminders again when the vehicle is restored', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  await client.delete(`/v1/vehicles/${vehicle.id}`);

  await createVehicle(client);

  expect(await listSendDates(client, vehicle, 'mot')).toEqual(['2027-01-21', '2027-01-27']);
});

it('schedules no overdue notice until the register confirms it', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  context.clock.setTime('2027-02-05T02:00:00Z');

  await client.patch(`/v1/vehicles/${vehicle.id}`, { notes: 'Tested last week' });

  expect(await listSendDates(client, vehicle, 'mot')).toEqual(['2027-01-21', '2027-01-27']);
});

it.for([
  ['mot', []],
  ['tax', ['2027-01-09']],
])('on its due date gives %s the overdue notices %j', async ([kind, expected], { context }) => {
  context.vehicleRegister.saveRecord('AB12CDE', { motDue: '2027-01-08', taxDue: '2027-01-08' });
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);

  expect(await listSendDates(client, vehicle, kind)).toEqual(expected);
});
