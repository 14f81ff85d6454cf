import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectError, findTablesContaining, it } from '../../../test';
import { setPlan } from '../../../test/billing';
import { createVehicleOwner } from '../../../test/records';
import { findLatestFaultCodes } from './service';

const STARTED_AT = '2027-01-09T09:00:00.000Z';
const READINGS = [
  { pid: '0C', value: 0, t: STARTED_AT },
  { pid: '42', value: 12.5, t: STARTED_AT },
];

function buildSession(overrides = {}) {
  return {
    id: randomUUID(),
    startedAt: STARTED_AT,
    endedAt: '2027-01-09T11:00:00.000Z',
    readings: READINGS,
    hasReadFaultCodes: true,
    faultCodes: ['P0301'],
    clearedFaultCodes: [],
    freezeFrame: null,
    ...overrides,
  };
}

async function createDiagnosticsUser(context, plan = 'premium') {
  const { client, vehicle, vehiclePath } = await createVehicleOwner(context, 'AB12CDE');
  await setPlan(context, client.userId, plan);
  const path = `${vehiclePath}/obd-sessions`;
  const createSession = async (overrides) => (await client.post(path, buildSession(overrides))).json();
  return { client, vehicle, path, createSession };
}

describe('POST /v1/vehicles/:id/obd-sessions', () => {
  it('stores the readings with their statistics', async ({ context }) => {
    const { client, path, createSession } = await createDiagnosticsUser(context);

    const { id } = await createSession();

    expect((await client.get(`${path}/${id}`)).json()).toMatchObject({
      readings: READINGS,
      faultCodes: ['P0301'],
      statistics: { restingVoltage: 12.5 },
    });
  });

  it('refuses a Plus subscriber', async ({ context }) => {
    const { client, path } = await createDiagnosticsUser(context, 'plus');

    expectError(await client.post(path, buildSession()), 403, 'plan_required');
  });

  it('accepts a session that started before Premium ended', async ({ context }) => {
    const { client, path } = await createDiagnosticsUser(context);
    context.clock.setTime('2027-01-10T09:00:00Z');
    await setPlan(context, client.userId, 'free');
    context.clock.setTime('2027-01-20T09:00:00Z');

    expect((await client.post(path, buildSession())).statusCode).toBe(201);
  });

  it('stores a repeated upload once', async ({ context }) => {
    const { client, path } = await createDiagnosticsUser(context);
    const session = buildSession();

    const responses = await Promise.all([client.post(path, session), client.post(path, session)]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201]);
    expect((await client.get(path)).json().items).toHaveLength(1);
  });

  it('does not recreate a deleted session', async ({ context }) => {
    const { client, path, createSession } = await createDiagnosticsUser(context);
    const { id } = await createSession();
    await client.delete(`${path}/${id}`);

    expectError(await client.post(path, buildSession({ id })), 410, 'entity_deleted');
  });

  it('refuses a session that arrives after its deletion', async ({ context }) => {
    const { client, path } = await createDiagnosticsUser(context);
    const id = '00000000-0000-4000-8000-000000000001';
    await client.delete(`${path}/${id}`);

    expectError(await client.post(path, buildSession({ id })), 410, 'entity_deleted');
  });

  it.for([
    ['1,441 readings', { readings: Array(1_441).fill(READINGS[0]) }],
    ['a NUL in a fault code', { faultCodes: ['P030\0'] }],
    ['an end before the start', { endedAt: '2027-01-01T00:00:00.000Z' }],
    ['the year 0', { startedAt: '0000-01-01T00:00:00.000Z' }],
  ])('refuses %s', async ([, overrides], { context }) => {
    const { client, path } = await createDiagnosticsUser(context);

    expectError(await client.post(path, buildSession(overrides)), 400, 'validation_failed');
  });
});

describe('GET /v1/vehicles/:id/obd-sessions', () => {
  it('lists the newest session first', async ({ context }) => {
    const { client, path, createSession } = await createDiagnosticsUser(context);
    const older = await createSession();
    const newer = await createSession({ startedAt: '2027-01-09T10:00:00.000Z' });

    expect((await client.get(path)).json()).toEqual({ items: [newer, older], nextCursor: null });
  });

  it('pages through sessions that share a start', async ({ context }) => {
    const { client, path, createSession } = await createDiagnosticsUser(context);
    await Promise.all(Array.from({ length: 32 }, () => createSession()));

    const firstPage = (await client.get(path)).json();
    const secondPage = (await client.get(`${path}?cursor=${firstPage.nextCursor}`)).json();

    expect(secondPage.items).toHaveLength(2);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(32);
  });

  it('refuses a malformed cursor', async ({ context }) => {
    const { client, path } = await createDiagnosticsUser(context);

    expectError(await client.get(`${path}?cursor=yesterday_1`), 400, 'validation_failed');
  });

  it('still lists sessions after Premium ends', async ({ context }) => {
    const { client, path, createSession } = await createDiagnosticsUser(context);
    await createSession();
    await setPlan(context, client.userId, 'free');

    expect((await client.get(path)).json().items).toHaveLength(1);
  });
});

it("erases a deleted session's data", async ({ context }) => {
  const { client, path, createSession } = await createDiagnosticsUser(context);
  const { id } = await createSession();

  await client.delete(`${path}/${id}`);

  expect((await client.get(path)).json().items).toEqual([]);
  expect(await findTablesContaining(context, 'P0301')).toEqual([]);
});

it("responds with 404 on each route for another user's vehicle", async ({ context }) => {
  const { path, createSession } = await createDiagnosticsUser(context);
  const { id } = await createSession();
  const { client: otherClient } = await createDiagnosticsUser(context);

  const responses = await Promise.all([
    otherClient.get(path),
    otherClient.post(path, buildSession()),
    otherClient.get(`${path}/${id}`),
    otherClient.delete(`${path}/${id}`),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404]);
});

it("exports only the user's own sessions", async ({ context }) => {
  const owner = await createDiagnosticsUser(context);
  const otherOwner = await createDiagnosticsUser(context);
  const { id } = await owner.createSession();
  await otherOwner.createSession();

  expect((await owner.client.get('/v1/account/export')).json()).toMatchObject({
    obdSessions: [{ id, readings: READINGS }],
  });
});

describe('findLatestFaultCodes', () => {
  it('skips a newer session whose read failed', async ({ context }) => {
    const { vehicle, createSession } = await createDiagnosticsUser(context);
    await createSession();
    await createSession({ startedAt: '2027-01-09T10:00:00.000Z', hasReadFaultCodes: false, faultCodes: [] });

    expect(await findLatestFaultCodes(context.database, vehicle.id)).toMatchObject({ faultCodes: ['P0301'] });
  });

  it('separates cleared codes from present ones', async ({ context }) => {
    const { vehicle, createSession } = await createDiagnosticsUser(context);
    await createSession({ faultCodes: ['P0301', 'P0420'], clearedFaultCodes: ['P0301'] });

    expect(await findLatestFaultCodes(context.database, vehicle.id)).toMatchObject({
      faultCodes: ['P0420'],
      clearedFaultCodes: ['P0301'],
    });
  });
});
