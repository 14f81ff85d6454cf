import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { VehicleDetail, VehiclePatch } from '@tickover/contracts/vehicles';

import { useApi } from '../../../services/ServicesContext';
import { useInvalidateListings } from '../../market/hooks/useListings';
import { cacheEditedVehicle, cacheVehicle, evictVehicle } from '../services/vehicleCache';
import {
  addVehicle,
  changeRegistration,
  lookUpVehicle,
  patchVehicle,
  removeVehicle,
  syncVehicle,
} from '../services/vehicleService';

function useVehicleMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<VehicleDetail>,
  updateCache = cacheVehicle,
) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (vehicle) => updateCache(queryClient, vehicle) });
}

export function useLookUpVehicle() {
  const api = useApi();
  return useMutation({ mutationFn: (registration: string) => lookUpVehicle(api, registration) });
}

export function useAddVehicle() {
  const api = useApi();
  return useVehicleMutation((registration: string) => addVehicle(api, registration));
}

export function useSyncVehicle(vehicleId: string) {
  const api = useApi();
  return useVehicleMutation(() => syncVehicle(api, vehicleId));
}

export function usePatchVehicle(vehicleId: string) {
  const api = useApi();
  return useVehicleMutation((patch: VehiclePatch) => patchVehicle(api, vehicleId, patch), cacheEditedVehicle);
}

export function useChangeRegistration(vehicleId: string) {
  const api = useApi();
  return useVehicleMutation(
    (registration: string) => changeRegistration(api, vehicleId, registration),
    cacheEditedVehicle,
  );
}

export function useRemoveVehicle(vehicleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateListings = useInvalidateListings();
  return useMutation({
    mutationFn: () => removeVehicle(api, vehicleId),
    onSuccess: () => {
      evictVehicle(queryClient, vehicleId);
      // The server withdraws the listing of a removed vehicle.
      void invalidateListings();
    },
  });
}
