import { hashKey, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isRefundUnderway, type VehicleChecks } from '@tickover/contracts/checks';

import { useFeedback } from '../../../hooks/useFeedback';
import { isNetworkError } from '../../../services/http/ApiError';
import { useApi } from '../../../services/ServicesContext';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { cachePurchase, getVehicleChecksKey } from '../services/checkCache';
import { fetchVehicleChecks, retryPurchase } from '../services/checkService';

const FIRST_ATTEMPT_POLL_INTERVAL_MS = 1_000;
const RETRY_POLL_INTERVAL_MS = 15_000;
const NO_CHECKS: VehicleChecks = { checks: [], purchases: [] };

function listActiveFetches({ purchases }: VehicleChecks = NO_CHECKS) {
  return purchases.flatMap(({ fetches }) => fetches).filter(({ state }) => state === 'fetching');
}

function getPollIntervalMs(vehicleChecks: VehicleChecks = NO_CHECKS): number | false {
  const activeFetches = listActiveFetches(vehicleChecks);
  if (activeFetches.some(({ failureCount }) => failureCount === 0)) return FIRST_ATTEMPT_POLL_INTERVAL_MS;
  if (activeFetches.length > 0 || vehicleChecks.purchases.some(isRefundUnderway))
    return RETRY_POLL_INTERVAL_MS;
  return false;
}

/** Polls only while the server is fetching or refunding a purchase. */
export function useVehicleChecks(vehicleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getVehicleChecksKey(vehicleId);

  async function refreshChecks() {
    const previousFetchCount = listActiveFetches(queryClient.getQueryData(queryKey)).length;
    const vehicleChecks = await fetchVehicleChecks(api, vehicleId);

    // Other queries of the vehicle, such as its Passport, are built from the results.
    if (listActiveFetches(vehicleChecks).length < previousFetchCount) {
      void queryClient.invalidateQueries({
        queryKey: getVehicleKey(vehicleId),
        predicate: ({ queryHash }) => queryHash !== hashKey(queryKey),
      });
    }
    return vehicleChecks;
  }

  return useQuery({
    queryKey,
    queryFn: refreshChecks,
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
}

/** Offline with nothing cached, `vehicleChecks` is empty, so the store can still be browsed. Buying is blocked. */
export function useStoreChecks(vehicleId: string) {
  const checksQuery = useVehicleChecks(vehicleId);
  const isUnreachable = checksQuery.isPaused || isNetworkError(checksQuery.error);
  return { checksQuery, vehicleChecks: checksQuery.data ?? (isUnreachable ? NO_CHECKS : undefined) };
}

export function useRetryPurchase(purchaseId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: () => retryPurchase(api, purchaseId),
    onSuccess: (purchase) => cachePurchase(queryClient, purchase),
    onError: showError,
  });
}
