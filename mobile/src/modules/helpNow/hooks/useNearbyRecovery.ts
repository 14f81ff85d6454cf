import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@tickover/contracts/postcodes';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { fetchNearbyRecovery } from '../services/helpNowService';

export function useNearbyRecovery({ lat, lng }: Coordinates) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['nearbyRecovery', lat, lng],
    queryFn: () => fetchNearbyRecovery(api, { lat, lng }),
  });
}
