import type { Page } from '@tickover/contracts/common';
import type { BreakdownCover, BreakdownCoverResponse, Incident } from '@tickover/contracts/helpNow';
import type { Coordinates } from '@tickover/contracts/postcodes';
import type { ListedProvider, NearbyProvider } from '@tickover/contracts/providers';

import type { ApiClient } from '../../../services/http/apiClient';

const MAX_NEARBY_PROVIDERS = 4;

export type RecoveryProvider = NearbyProvider & { phone: string };

function isCallableNearbyProvider(provider: ListedProvider): provider is RecoveryProvider {
  return provider.distanceMiles !== null && provider.phone !== null;
}

/** Omits the nationwide providers, which the app holds itself. */
export async function fetchNearbyRecovery(api: ApiClient, origin: Coordinates): Promise<RecoveryProvider[]> {
  const params = { ...origin, kind: 'recovery', limit: MAX_NEARBY_PROVIDERS };
  const response = await api.get<Page<ListedProvider>>('/v1/providers', { params });
  return response.data.items.filter(isCallableNearbyProvider);
}

/** Fetches every page, because each report must be readable offline. */
export async function fetchIncidents(api: ApiClient, cursor?: string): Promise<Incident[]> {
  const response = await api.get<Page<Incident>>('/v1/incidents', { params: { cursor } });
  const { items, nextCursor } = response.data;
  return nextCursor === null ? items : [...items, ...(await fetchIncidents(api, nextCursor))];
}

export async function fetchBreakdownCover(api: ApiClient): Promise<BreakdownCover | null> {
  const response = await api.get<BreakdownCoverResponse>('/v1/breakdown-cover');
  return response.data.cover;
}

/** A null `cover` deletes the saved one. */
export async function saveBreakdownCover(api: ApiClient, cover: BreakdownCover | null): Promise<void> {
  if (cover === null) await api.delete('/v1/breakdown-cover');
  else await api.put('/v1/breakdown-cover', cover);
}
