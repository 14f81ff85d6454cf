import type { Page } from '@tickover/contracts/common';
import type { NearbyProvider, ProviderDetail, ProviderSearch } from '@tickover/contracts/providers';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchNearbyProviders(
  api: ApiClient,
  search: ProviderSearch,
): Promise<NearbyProvider[]> {
  const response = await api.get<Page<NearbyProvider>>('/v1/providers', { params: search });
  return response.data.items;
}

export async function fetchProvider(api: ApiClient, providerId: string): Promise<ProviderDetail> {
  const response = await api.get<ProviderDetail>(`/v1/providers/${providerId}`);
  return response.data;
}
