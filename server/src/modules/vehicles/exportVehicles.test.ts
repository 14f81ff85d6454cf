import { expect } from 'vitest';

import { createSignedInClient, createVehicle, it } from '../../../test';
import { exportVehicles } from './exportVehicles';

it('exports a removed vehicle with its MOT tests', async ({ context }) => {
  const client = await createSignedInClient(context);
  const vehicle = await createVehicle(client);
  await client.delete(`/v1/vehicles/${vehicle.id}`);

  const { vehicles } = await exportVehicles(context, client.userId);

  expect(vehicles).toEqual([{ ...vehicle, status: 'removed' }]);
});

it("exports the reminders of the user's own vehicles only", async ({ context }) => {
  const client = await createSignedInClient(context);
  await createVehicle(client);
  await createVehicle(await createSignedInClient(context));

  const { reminders } = await exportVehicles(context, client.userId);

  expect(reminders.map(({ kind }) => kind)).toEqual(['mot', 'mot', 'tax', 'tax', 'tax']);
});
