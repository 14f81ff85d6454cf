import { expect, vi } from 'vitest';

import { it } from '../../../test';
import { createClientWithIncident, fetchIncidents } from '../../../test/incidents';
import { lookUpOtherVehiclesJob } from './otherVehicleLookups';

it('fills in the other vehicle from its registration', async ({ context }) => {
  const { client } = await createClientWithIncident(context, { otherRegistration: 'ab12 cde' });

  await lookUpOtherVehiclesJob.run(context);

  expect(await fetchIncidents(client)).toMatchObject([
    { otherVehicle: { make: 'Volkswagen', model: 'Golf' } },
  ]);
});

it('retries five minutes after a register outage', async ({ context }) => {
  const { client } = await createClientWithIncident(context, { otherRegistration: 'AB12CDE' });
  vi.spyOn(context.vehicleRegister, 'findVehicle').mockRejectedValueOnce(new Error('Outage'));
  await lookUpOtherVehiclesJob.run(context);

  context.clock.advanceMinutes(5);
  await lookUpOtherVehiclesJob.run(context);

  expect(await fetchIncidents(client)).toMatchObject([{ otherVehicle: { model: 'Golf' } }]);
});

it('does not repeat the lookup of an unknown registration', async ({ context }) => {
  await createClientWithIncident(context, { otherRegistration: 'NO00CAR' });
  const findVehicle = vi.spyOn(context.vehicleRegister, 'findVehicle');
  await lookUpOtherVehiclesJob.run(context);

  context.clock.advanceMinutes(5);
  await lookUpOtherVehiclesJob.run(context);

  expect(findVehicle).toHaveBeenCalledTimes(1);
});

it.for([
  { patch: { otherRegistration: 'AB18CDE' }, expectedModel: undefined },
  { patch: { otherRegistration: null }, expectedModel: undefined },
  { patch: { otherRegistration: 'AB12CDE' }, expectedModel: 'Golf' },
  { patch: { notes: 'Wet road' }, expectedModel: 'Golf' },
])('has the model $expectedModel after the patch $patch', async ({ patch, expectedModel }, { context }) => {
  const { client, incidentUrl } = await createClientWithIncident(context, { otherRegistration: 'AB12CDE' });
  await lookUpOtherVehiclesJob.run(context);

  const response = await client.patch(incidentUrl, patch);

  expect(response.json().otherVehicle?.model).toBe(expectedModel);
});

it('discards the result when the registration is corrected during the lookup', async ({ context }) => {
  const { client, incidentUrl } = await createClientWithIncident(context, { otherRegistration: 'AB12CDE' });
  const record = await context.vehicleRegister.findVehicle('AB12CDE');
  vi.spyOn(context.vehicleRegister, 'findVehicle').mockImplementationOnce(async () => {
    await client.patch(incidentUrl, { otherRegistration: 'AB18CDE' });
    return record;
  });

  await lookUpOtherVehiclesJob.run(context);

  expect(await fetchIncidents(client)).toMatchObject([{ otherRegistration: 'AB18CDE', otherVehicle: null }]);
});
