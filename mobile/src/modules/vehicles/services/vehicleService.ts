import type { Page } from '@tickover/contracts/common';
import type { Vehicle, VehicleDetail, VehicleLookup, VehiclePatch } from '@tickover/contracts/vehicles';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchVehicles(api: ApiClient): Promise<Vehicle[]> {
  const response = await api.get<Page<Vehicle>>('/v1/vehicles');
  return response.data.items;
}

export async function fetchVehicle(api: ApiClient, vehicleId: string): Promise<VehicleDetail> {
  const response = await api.get<VehicleDetail>(`/v1/vehicles/${vehicleId}`);
  return response.data;
}

export async function lookUpVehicle(api: ApiClient, registration: string): Promise<VehicleLookup> {
  const response = await api.get<VehicleLookup>(`/v1/vehicle-lookups/${registration}`);
  return response.data;
}

export async function addVehicle(api: ApiClient, registration: string): Promise<VehicleDetail> {
  const response = await api.post<VehicleDetail>('/v1/vehicles', { registration });
  return response.data;
}

export async function syncVehicle(api: ApiClient, vehicleId: string): Promise<VehicleDetail> {
  const response = await api.post<VehicleDetail>(`/v1/vehicles/${vehicleId}/sync`, {});
  return response.data;
}

export async function patchVehicle(
  api: ApiClient,
  vehicleId: string,
  patch: VehiclePatch,
): Promise<VehicleDetail> {
  const response = await api.patch<VehicleDetail>(`/v1/vehicles/${vehicleId}`, patch);
  return response.data;
}

export async function changeRegistration(
  api: ApiClient,
  vehicleId: string,
  registration: string,
): Promise<VehicleDetail> {
  const response = await api.put<VehicleDetail>(`/v1/vehicles/${vehicleId}/registration`, { registration });
  return response.data;
}

export async function removeVehicle(api: ApiClient, vehicleId: string): Promise<void> {
  await api.delete(`/v1/vehicles/${vehicleId}`);
}
