import { skipToken, useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { fetchPostcodeLocation } from '../services/postcodeService';

export function usePostcodeLocation(postcode: string | null) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['postcode', postcode],
    queryFn: postcode === null ? skipToken : () => fetchPostcodeLocation(api, postcode),
    // Offline, the form needs an error at once rather than a paused request.
    networkMode: 'always',
  });
}
