import type { Page } from '@tickover/contracts/common';
import type { RecordOverview, RecordQuery, VehicleRecord } from '@tickover/contracts/records';

import type { ApiClient } from '../../../services/http/apiClient';

export function getRecordPath(vehicleId: string, recordId: string): string {
  return `/v1/vehicles/${vehicleId}/records/${recordId}`;
}

export async function fetchRecordPage(
  api: ApiClient,
  vehicleId: string,
  query: RecordQuery,
): Promise<Page<VehicleRecord>> {
  const response = await api.get<Page<VehicleRecord>>(`/v1/vehicles/${vehicleId}/records`, { params: query });
  return response.data;
}

export async function fetchRecord(
  api: ApiClient,
  vehicleId: string,
  recordId: string,
): Promise<VehicleRecord> {
  const response = await api.get<VehicleRecord>(getRecordPath(vehicleId, recordId));
  return response.data;
}

export async function fetchRecordOverview(api: ApiClient, vehicleId: string): Promise<RecordOverview> {
  const response = await api.get<RecordOverview>(`/v1/vehicles/${vehicleId}/record-overview`);
  return response.data;
}
