import { useQuery } from '@tanstack/react-query';
import type { Vehicle } from '@tickover/contracts/vehicles';

import { useApi } from '../../../services/ServicesContext';
import { useSelectedVehicleStore } from '../selectedVehicleStore';
import { getVehicleDetailKey, vehicleListKey } from '../services/vehicleCache';
import { fetchVehicle, fetchVehicles } from '../services/vehicleService';

export function useVehicles({ refetchOnMount = true } = {}) {
  const api = useApi();
  return useQuery({ queryKey: vehicleListKey, queryFn: () => fetchVehicles(api), refetchOnMount });
}

/** One vehicle of the cached garage, so a screen can draw it with no request of its own. */
export function useVehicle(vehicleId: string): Vehicle | undefined {
  const { data: vehicles } = useVehicles({ refetchOnMount: false });
  return vehicles?.find(({ id }) => id === vehicleId);
}

/** The vehicle last opened or picked, or else the first of the garage. */
export function useSelectedVehicle(): Vehicle | undefined {
  const selectedId = useSelectedVehicleStore((state) => state.vehicleId);
  const { data: vehicles } = useVehicles();
  return vehicles?.find(({ id }) => id === selectedId) ?? vehicles?.[0];
}

/** The vehicle with its MOT tests. */
export function useVehicleDetail(vehicleId: string) {
  const api = useApi();
  return useQuery({ queryKey: getVehicleDetailKey(vehicleId), queryFn: () => fetchVehicle(api, vehicleId) });
}
