import { randomUUID } from 'node:crypto';

import { EMPTY_INCIDENT_DETAILS } from '@tickover/contracts/helpNow';
import { describe, expect } from 'vitest';

import {
  createSignedInClient,
  createVehicle,
  expectError,
  findTablesContaining,
  it,
  runJobs,
} from '../../../test';
import { setTrialStart } from '../../../test/billing';
import { uploadFile } from '../../../test/files';
import { buildNewIncident, createClientWithIncident, fetchIncidents } from '../../../test/incidents';
import { helpNowModule } from './module';

const COVER = { providerName: 'Roadside Club', phone: '0808 157 0500', membershipNo: 'RC 4471' };

describe('POST /v1/incidents', () => {
  it('stores omitted details as the empty values that the phone shows', async ({ context }) => {
    const { client } = await createClientWithIncident(context);

    expect(await fetchIncidents(client)).toMatchObject([EMPTY_INCIDENT_DETAILS]);
  });

  it('ignores a repeated request that arrives after an amendment', async ({ context }) => {
    const { client, incident, incidentUrl } = await createClientWithIncident(context, { notes: 'First' });
    await client.patch(incidentUrl, { notes: 'Amended' });

    await client.post('/v1/incidents', incident);

    expect(await fetchIncidents(client)).toMatchObject([{ notes: 'Amended' }]);
  });

  it.for([
    { startedAt: '2027-01-22T11:59:59.999Z', expectedStatus: 201 },
    { startedAt: '2027-01-22T12:00:00.000Z', expectedStatus: 403 },
  ])(
    'returns $expectedStatus after the trial for an incident started at $startedAt',
    async ({ startedAt, expectedStatus }, { context }) => {
      const client = await createSignedInClient(context);
      await setTrialStart(context, client.userId, '2027-01-08T12:00:00Z');
      context.clock.setTime('2027-01-30T12:00:00Z');

      const response = await client.post('/v1/incidents', buildNewIncident({ startedAt }));

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it('accepts an incident whose vehicle has since been removed', async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    await client.delete(`/v1/vehicles/${vehicle.id}`);

    const response = await client.post('/v1/incidents', buildNewIncident({ vehicleId: vehicle.id, vehicle }));

    expect(response.statusCode).toBe(201);
  });

  it("returns 404 for another user's vehicle", async ({ context }) => {
    const vehicle = await createVehicle(await createSignedInClient(context));
    const client = await createSignedInClient(context);

    expectError(
      await client.post('/v1/incidents', buildNewIncident({ vehicleId: vehicle.id })),
      404,
      'not_found',
    );
  });

  it("returns 404 for the ID of another user's incident", async ({ context }) => {
    const { incident } = await createClientWithIncident(context);
    const otherClient = await createSignedInClient(context);

    expectError(await otherClient.post('/v1/incidents', incident), 404, 'not_found');
  });

  it('refuses an incident whose deletion arrived first', async ({ context }) => {
    const client = await createSignedInClient(context);
    const incident = buildNewIncident();
    await client.delete(`/v1/incidents/${incident.id}`);

    expectError(await client.post('/v1/incidents', incident), 410, 'entity_deleted');
  });
});

describe('GET /v1/incidents', () => {
  it("keeps the vehicle's details after the vehicle is removed", async ({ context }) => {
    const client = await createSignedInClient(context);
    const vehicle = await createVehicle(client);
    await client.post('/v1/incidents', buildNewIncident({ vehicleId: vehicle.id, vehicle }));

    await client.delete(`/v1/vehicles/${vehicle.id}`);

    expect(await fetchIncidents(client)).toMatchObject([
      { vehicle: { registration: 'AB12CDE', model: 'Golf' } },
    ]);
  });

  it('returns each incident once across pages when all have the same startedAt', async ({ context }) => {
    const client = await createSignedInClient(context);
    const incidents = Array.from({ length: 51 }, () => buildNewIncident());
    await Promise.all(incidents.map((incident) => client.post('/v1/incidents', incident)));

    const firstPage = (await client.get('/v1/incidents')).json();
    const secondPage = (await client.get(`/v1/incidents?cursor=${firstPage.nextCursor}`)).json();

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(incidents.map(({ id }) => id).sort());
  });

  it.for(['abc', `0000-01-01T00:00:00Z_${randomUUID()}`])(
    'rejects a malformed cursor (%#)',
    async (cursor, { context }) => {
      const client = await createSignedInClient(context);

      expectError(await client.get(`/v1/incidents?cursor=${cursor}`), 400, 'validation_failed');
    },
  );

  it("omits other users' incidents", async ({ context }) => {
    await createClientWithIncident(context);

    expect(await fetchIncidents(await createSignedInClient(context))).toEqual([]);
  });
});

describe('PATCH /v1/incidents/:id', () => {
  it.for([{}, { otherDriverPhone: '07700 9' }, { witnesses: [{ name: 'Jo \ud83d', phone: '' }] }])(
    'stores %j and preserves the other fields',
    async (patch, { context }) => {
      const details = { notes: 'Wet road', notifiedAt: '2027-01-08T12:01:00.000Z' };
      const { client, incidentUrl } = await createClientWithIncident(context, details);

      const response = await client.patch(incidentUrl, patch);

      expect(response.json()).toMatchObject({ ...details, ...patch });
    },
  );

  it.for([
    { lat: 91 },
    { notes: 'x'.repeat(5_001) },
    { witnesses: [{ name: '\0', phone: '' }] },
    { occurredAt: '0000-01-01T00:00:00Z' },
    { startedAt: '2027-01-01T00:00:00Z' },
  ])('rejects an invalid patch (%#)', async (patch, { context }) => {
    const { client, incidentUrl } = await createClientWithIncident(context);

    expectError(await client.patch(incidentUrl, patch), 400, 'validation_failed');
  });

  it("returns 404 for a change to another user's vehicle", async ({ context }) => {
    const vehicle = await createVehicle(await createSignedInClient(context));
    const { client, incidentUrl } = await createClientWithIncident(context);

    expectError(await client.patch(incidentUrl, { vehicleId: vehicle.id }), 404, 'not_found');
  });

  it('amends a report after the trial has ended', async ({ context }) => {
    const { client, incidentUrl } = await createClientWithIncident(context);
    context.clock.setTime('2027-01-30T12:00:00Z');

    const response = await client.patch(incidentUrl, { policeReference: 'URN 412' });

    expect(response.statusCode).toBe(200);
  });
});

it.for(['patch', 'delete'])(
  "returns 404 for a %s of another user's incident",
  async (method, { context }) => {
    const { incidentUrl } = await createClientWithIncident(context);
    const otherClient = await createSignedInClient(context);

    expectError(await otherClient[method](incidentUrl, { notes: 'Changed' }), 404, 'not_found');
  },
);

describe('photos', () => {
  it('stores a repeated upload once, with its subject and capture time', async ({ context }) => {
    const { client, incidentUrl } = await createClientWithIncident(context);
    const photoUrl = `${incidentUrl}/photos/${randomUUID()}?subject=scene&takenAt=2027-01-08T11:58:07.000Z`;

    await uploadFile(context, client, photoUrl);
    await uploadFile(context, client, photoUrl);

    const [incident] = await fetchIncidents(client);
    expect(incident.photos).toMatchObject([{ subject: 'scene', takenAt: '2027-01-08T11:58:07.000Z' }]);
  });

  it('lists a photo under its own incident only', async ({ context }) => {
    const { client, incident, incidentUrl } = await createClientWithIncident(context);
    await client.post('/v1/incidents', buildNewIncident());

    await uploadFile(context, client, `${incidentUrl}/photos/${randomUUID()}`);

    const incidents = await fetchIncidents(client);
    expect(incidents.filter(({ photos }) => photos.length > 0)).toMatchObject([{ id: incident.id }]);
  });

  it("returns 404 for an upload to another user's incident", async ({ context }) => {
    const { incidentUrl } = await createClientWithIncident(context);
    const otherClient = await createSignedInClient(context);

    expectError(
      await uploadFile(context, otherClient, `${incidentUrl}/photos/${randomUUID()}`),
      404,
      'not_found',
    );
  });

  it('deletes the photos with their incident', async ({ context }) => {
    const { client, incidentUrl } = await createClientWithIncident(context);
    const photo = (await uploadFile(context, client, `${incidentUrl}/photos/${randomUUID()}`)).json();

    await client.delete(incidentUrl);

    expectError(await client.get(`/v1/files/${photo.id}`), 404, 'not_found');
  });
});

describe('breakdown cover', () => {
  it('replaces the saved cover', async ({ context }) => {
    const client = await createSignedInClient(context);
    await client.put('/v1/breakdown-cover', { ...COVER, membershipNo: 'Old' });

    await client.put('/v1/breakdown-cover', COVER);

    expect((await client.get('/v1/breakdown-cover')).json()).toEqual({ cover: COVER });
  });

  it('deletes the saved cover', async ({ context }) => {
    const client = await createSignedInClient(context);
    await client.put('/v1/breakdown-cover', COVER);

    await client.delete('/v1/breakdown-cover');

    expect((await client.get('/v1/breakdown-cover')).json()).toEqual({ cover: null });
  });

  it("does not return another user's cover", async ({ context }) => {
    await (await createSignedInClient(context)).put('/v1/breakdown-cover', COVER);
    const client = await createSignedInClient(context);

    expect((await client.get('/v1/breakdown-cover')).json()).toEqual({ cover: null });
  });
});

describe('account data', () => {
  it('exports incidents and breakdown cover', async ({ context }) => {
    const { client } = await createClientWithIncident(context, { notes: 'Wet road' });
    await client.put('/v1/breakdown-cover', COVER);

    const userData = await helpNowModule.exportUserData(context, client.userId);

    expect(userData).toMatchObject({ incidents: [{ notes: 'Wet road' }], breakdownCover: COVER });
  });

  it('leaves no row after the account is purged', async ({ context }) => {
    const { client, incidentUrl } = await createClientWithIncident(context);
    await client.put('/v1/breakdown-cover', COVER);
    await uploadFile(context, client, `${incidentUrl}/photos/${randomUUID()}`);

    await client.delete('/v1/account');
    await runJobs(context);

    expect(await findTablesContaining(context, client.userId)).toEqual([]);
  });
});
