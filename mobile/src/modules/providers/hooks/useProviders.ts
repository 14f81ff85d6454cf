import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@tickover/contracts/postcodes';
import type { NearbyProvider, Provider } from '@tickover/contracts/providers';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import type { ProviderFilters } from '../services/providerFilters';
import { fetchNearbyProviders, fetchProvider } from '../services/providerService';

const RESULT_LIMIT = 50;
const providerSearchKey = ['providerSearch'];

export function useNearbyProviders({ lat, lng }: Coordinates, filters: ProviderFilters) {
  const api = useApi();
  const search = { ...filters, lat, lng, limit: RESULT_LIMIT };
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...providerSearchKey, search],
    queryFn: () => fetchNearbyProviders(api, search),
  });
}

/** `provider` comes from a cached search until `query`, which adds the opening hours, has loaded. */
export function useProvider(providerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['provider', providerId],
    queryFn: () => fetchProvider(api, providerId),
  });

  const searches = queryClient.getQueriesData<NearbyProvider[]>({ queryKey: providerSearchKey });
  const listedProviders = searches.flatMap(([, providers]) => providers ?? []);
  const provider: Provider | undefined = query.data ?? listedProviders.find(({ id }) => id === providerId);
  return { provider, query };
}
