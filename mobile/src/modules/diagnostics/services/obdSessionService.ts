import type { Page } from '@tickover/contracts/common';
import type { ObdSession, ObdSessionSummary } from '@tickover/contracts/diagnostics';

import type { ApiClient } from '../../../services/http/apiClient';

export function getObdSessionsPath(vehicleId: string): string {
  return `/v1/vehicles/${vehicleId}/obd-sessions`;
}

export async function fetchObdSessions(
  api: ApiClient,
  vehicleId: string,
  cursor: string | null,
): Promise<Page<ObdSessionSummary>> {
  const response = await api.get<Page<ObdSessionSummary>>(getObdSessionsPath(vehicleId), {
    params: { cursor },
  });
  return response.data;
}

export async function fetchObdSession(
  api: ApiClient,
  vehicleId: string,
  sessionId: string,
): Promise<ObdSession> {
  const response = await api.get<ObdSession>(`${getObdSessionsPath(vehicleId)}/${sessionId}`);
  return response.data;
}
