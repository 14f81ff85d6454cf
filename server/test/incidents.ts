import { randomUUID } from 'node:crypto';

import type { Incident, NewIncident } from '@tickover/contracts/helpNow';
import { expect } from 'vitest';

import { createSignedInClient, type TestClient } from './client';
import type { TestContext } from './testContext';

export function buildNewIncident(overrides: Partial<NewIncident> = {}): NewIncident {
  return {
    id: randomUUID(),
    kind: 'accident',
    vehicleId: null,
    vehicle: null,
    startedAt: '2027-01-08T12:00:00.000Z',
    occurredAt: '2027-01-08T11:55:00.000Z',
    ...overrides,
  };
}

export async function createClientWithIncident(context: TestContext, overrides: Partial<NewIncident> = {}) {
  const client = await createSignedInClient(context);
  const incident = buildNewIncident(overrides);
  const response = await client.post('/v1/incidents', incident);
  expect(response.statusCode, response.body).toBe(201);
  return { client, incident, incidentUrl: `/v1/incidents/${incident.id}` };
}

export async function fetchIncidents(client: TestClient): Promise<Incident[]> {
  return (await client.get('/v1/incidents')).json().items;
}
