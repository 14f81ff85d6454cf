import type { Session, TokenRequest } from '@tickover/contracts/auth';

import type { ApiClient } from '../../../services/http/apiClient';

/** Signing out on a weak connection does not wait longer than this for the server. */
const REVOKE_TIMEOUT_MS = 3_000;

export async function requestCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/v1/auth/codes', { email });
}

export async function verifyCode(api: ApiClient, request: TokenRequest): Promise<Session> {
  const response = await api.post<Session>('/v1/auth/tokens', request);
  return response.data;
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.delete('/v1/auth/tokens/current', { timeout: REVOKE_TIMEOUT_MS });
}
