import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Passport } from '@tickover/contracts/passports';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { fetchPassport, fetchPassportHtml, revokePassport, sharePassport } from '../services/passportService';

function getPassportKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'passport'];
}

/** `data` is null for a vehicle with no Passport. Always stale, because checks, records and syncs change it. */
export function usePassport(vehicleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getPassportKey(vehicleId),
    queryFn: () => fetchPassport(api, vehicleId),
    staleTime: 0,
  });
}

export function usePassportHtml(vehicleId: string) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...getVehicleKey(vehicleId), 'passportHtml'],
    queryFn: () => fetchPassportHtml(api, vehicleId),
    staleTime: 0,
  });
}

function usePassportMutation(vehicleId: string, mutationFn: () => Promise<Passport>) {
  const queryClient = useQueryClient();
  const queryKey = getPassportKey(vehicleId);

  async function cachePassport(passport: Passport) {
    // A refetch that started earlier would restore the previous link.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, passport);
  }

  return useMutation({ mutationFn, onSuccess: cachePassport });
}

export function useSharePassport(vehicleId: string) {
  const api = useApi();
  return usePassportMutation(vehicleId, () => sharePassport(api, vehicleId));
}

export function useRevokePassport(vehicleId: string) {
  const api = useApi();
  return usePassportMutation(vehicleId, () => revokePassport(api, vehicleId));
}
