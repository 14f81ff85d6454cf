import type { AxiosInstance } from 'axios';

import type { VehicleDetail } from '@tickover/contracts/vehicles';

export async function addVehicle(api: AxiosInstance, registration: string): Promise<VehicleDetail> {
  const response = await api.post<VehicleDetail>('/v1/vehicles', { registration });
  return response.data;
}
