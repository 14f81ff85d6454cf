import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../services/ServicesContext';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { fetchFuelEconomy } from '../services/fuelService';

export function useFuelEconomy(vehicleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...getVehicleKey(vehicleId), 'fuelEconomy'],
    queryFn: () => fetchFuelEconomy(api, vehicleId),
  });
}

/** The mpg or miles per kWh of each recent fill that ends a counted interval. */
export function useEconomyByRecordId(vehicleId: string): Map<string, number> {
  const { data } = useFuelEconomy(vehicleId);
  const intervals = data ? [...data.fuel.recentIntervals, ...data.charging.recentIntervals] : [];
  const countedIntervals = intervals.filter(({ status }) => status === 'counted');
  return new Map(countedIntervals.map(({ recordId, economy }) => [recordId, economy]));
}
