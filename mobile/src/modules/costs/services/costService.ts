import type { CostPeriod, CostSummary } from '@tickover/contracts/costs';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchCostSummary(
  api: ApiClient,
  vehicleId: string,
  period: CostPeriod,
): Promise<CostSummary> {
  const response = await api.get<CostSummary>(`/v1/vehicles/${vehicleId}/costs`, { params: period });
  return response.data;
}
