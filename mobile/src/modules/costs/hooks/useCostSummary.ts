import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../services/ServicesContext';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import type { PeriodOption } from '../services/costPeriods';
import { fetchCostSummary } from '../services/costService';

export function useCostSummary(vehicleId: string, { value, period }: PeriodOption) {
  const api = useApi();
  return useQuery({
    queryKey: [...getVehicleKey(vehicleId), 'costs', value],
    queryFn: () => fetchCostSummary(api, vehicleId, period),
  });
}
