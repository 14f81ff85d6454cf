import type { AskMessage, AskRequest } from '@tickover/contracts/ask';
import type { Page } from '@tickover/contracts/common';

import type { ApiClient } from '../../../services/http/apiClient';

const REPLY_TIMEOUT_MS = 30_000;

function getThreadPath(vehicleId: string): string {
  return `/v1/vehicles/${vehicleId}/ask-messages`;
}

export async function fetchAskMessages(api: ApiClient, vehicleId: string, cursor: string | null) {
  const response = await api.get<Page<AskMessage>>(getThreadPath(vehicleId), { params: { cursor } });
  return response.data;
}

export async function postQuestion(api: ApiClient, vehicleId: string, request: AskRequest) {
  const response = await api.post<AskMessage>(getThreadPath(vehicleId), request, {
    timeout: REPLY_TIMEOUT_MS,
  });
  return response.data;
}
