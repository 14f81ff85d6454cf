import type { FuelEconomy } from '@tickover/contracts/fuel';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchFuelEconomy(api: ApiClient, vehicleId: string): Promise<FuelEconomy> {
  const response = await api.get<FuelEconomy>(`/v1/vehicles/${vehicleId}/fuel-economy`);
  return response.data;
}
