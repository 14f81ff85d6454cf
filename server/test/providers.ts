import { randomUUID } from 'node:crypto';

import { getOnlyRow } from '../src/database/rows';
import { providers, type ProviderValues } from '../src/modules/providers/tables';
import { createSignedInClient } from './client';
import type { TestContext } from './testContext';

export const READING = { lat: 51.455, lng: -0.97 };

export function buildProvider(overrides: Partial<ProviderValues> = {}): ProviderValues {
  return {
    externalId: randomUUID(),
    kind: 'garage',
    name: 'Calder Motors',
    address: '1 Mill Lane, Reading, RG1 1AA',
    phone: '01632 960001',
    ...READING,
    ...overrides,
  };
}

export async function createProvider(context: TestContext, overrides: Partial<ProviderValues> = {}) {
  const rows = await context.database
    .insert(providers)
    .values({ dataset: 'test', ...buildProvider(overrides) })
    .returning();
  return getOnlyRow(rows);
}

/** Searches around Reading as a new user. */
export async function searchProviders(context: TestContext, query: string) {
  const client = await createSignedInClient(context);
  const response = await client.get(`/v1/providers?lat=${READING.lat}&lng=${READING.lng}&${query}`);
  return response.json().items;
}

export async function searchProviderNames(context: TestContext, query: string): Promise<string[]> {
  return (await searchProviders(context, query)).map(({ name }: { name: string }) => name);
}
