import { describe, expect, vi } from 'vitest';

import {
  createSignedInClient,
  createVehicle,
  expectError,
  findTablesContaining,
  it,
  runJobs,
} from '../../../test';

describe('PATCH /v1/account', () => {
  it('stores lead days distinct and in descending order', async ({ context }) => {
    const client = await createSignedInClient(context);

    const response = await client.patch('/v1/account', { reminderLeadDays: [3, 14, 3] });

    expect(response.json().reminderLeadDays).toEqual([14, 3]);
  });

  it.for([{}, { notificationsEnabled: false }])(
    'preserves other settings when patched with %j',
    async (patch, { context }) => {
      const client = await createSignedInClient(context);
      await client.patch('/v1/account', { reminderLeadDays: [14], emailRemindersEnabled: false });

      const response = await client.patch('/v1/account', patch);

      expect(response.json()).toMatchObject({
        ...patch,
        reminderLeadDays: [14],
        emailRemindersEnabled: false,
      });
    },
  );

  it('rejects a change of email address', async ({ context }) => {
    const client = await createSignedInClient(context);

    expectError(await client.patch('/v1/account', { email: 'new@example.com' }), 400, 'validation_failed');
  });
});

describe('DELETE /v1/account', () => {
  it('revokes every token before the purge job runs', async ({ context }) => {
    const client = await createSignedInClient(context);
    const otherDeviceClient = await createSignedInClient(context, client.email);

    await client.delete('/v1/account');

    expectError(await otherDeviceClient.get('/v1/vehicles'), 401, 'unauthenticated');
  });

  it('calls the removal listeners for each vehicle', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    const listener = vi.fn();
    context.vehicleRemovedListeners.push(listener);

    await client.delete('/v1/account');

    expect(listener.mock.calls.map(([, removedVehicle]) => removedVehicle.id)).toEqual([vehicle.id]);
  });

  it('leaves no row after the purge job', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);

    await client.delete('/v1/account');
    await runJobs(context);

    expect(await findTablesContaining(context, client.email)).toEqual([]);
    expect(await findTablesContaining(context, client.userId)).toEqual([]);
    expect(await findTablesContaining(context, vehicle.id)).toEqual([]);
  });

  it('gives the same address a new empty account that the purge job leaves alone', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    await client.delete('/v1/account');

    const newClient = await createSignedInClient(context, client.email);
    await runJobs(context);

    expect(newClient.userId).not.toBe(client.userId);
    expect((await newClient.get('/v1/vehicles')).json().items).toEqual([]);
  });

  it('changes nothing when a removal listener fails', async ({ context }) => {
    const client = await createSignedInClient(context);
    await createVehicle(client);
    context.vehicleRemovedListeners.push(() => Promise.reject(new Error('Listener failed')));

    const response = await client.delete('/v1/account');

    expectError(response, 500, 'internal_error');
    expect((await client.get('/v1/vehicles')).json().items).toHaveLength(1);
  });
});
