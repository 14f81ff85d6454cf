import type { User, UserPatch } from '@tickover/contracts/account';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchAccount(api: ApiClient): Promise<User> {
  const response = await api.get<User>('/v1/account');
  return response.data;
}

export async function patchAccount(api: ApiClient, patch: UserPatch): Promise<User> {
  const response = await api.patch<User>('/v1/account', patch);
  return response.data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/v1/account');
}
