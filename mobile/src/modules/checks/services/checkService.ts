import type { Receipt } from '@tickover/contracts/billing';
import type { CheckPurchase, CheckPurchaseRequest, VehicleChecks } from '@tickover/contracts/checks';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchVehicleChecks(api: ApiClient, vehicleId: string): Promise<VehicleChecks> {
  const response = await api.get<VehicleChecks>(`/v1/vehicles/${vehicleId}/checks`);
  return response.data;
}

export async function createPurchase(
  api: ApiClient,
  vehicleId: string,
  request: CheckPurchaseRequest,
): Promise<CheckPurchase> {
  const response = await api.post<CheckPurchase>(`/v1/vehicles/${vehicleId}/purchases`, request);
  return response.data;
}

export async function submitPurchaseReceipt(api: ApiClient, receipt: Receipt): Promise<CheckPurchase> {
  const response = await api.post<CheckPurchase>('/v1/purchases/receipts', receipt);
  return response.data;
}

export async function retryPurchase(api: ApiClient, purchaseId: string): Promise<CheckPurchase> {
  const response = await api.post<CheckPurchase>(`/v1/purchases/${purchaseId}/retry`);
  return response.data;
}
