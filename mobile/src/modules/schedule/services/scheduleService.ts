import type { Page } from '@tickover/contracts/common';
import type { ScheduleItem, ScheduleItemInput, ScheduleTask } from '@tickover/contracts/schedule';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchSchedule(api: ApiClient, vehicleId: string): Promise<ScheduleItem[]> {
  const response = await api.get<Page<ScheduleItem>>(`/v1/vehicles/${vehicleId}/schedule-items`);
  return response.data.items;
}

export async function saveScheduleItem(
  api: ApiClient,
  vehicleId: string,
  task: ScheduleTask,
  input: ScheduleItemInput,
): Promise<ScheduleItem[]> {
  const response = await api.put<Page<ScheduleItem>>(
    `/v1/vehicles/${vehicleId}/schedule-items/${task}`,
    input,
  );
  return response.data.items;
}

export async function removeScheduleItem(
  api: ApiClient,
  vehicleId: string,
  task: ScheduleTask,
): Promise<ScheduleItem[]> {
  const response = await api.delete<Page<ScheduleItem>>(`/v1/vehicles/${vehicleId}/schedule-items/${task}`);
  return response.data.items;
}
