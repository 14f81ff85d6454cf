import type { Passport, PassportDocument } from '@tickover/contracts/passports';

import type { ApiClient } from '../../../services/http/apiClient';
import { hasErrorCode } from '../../../services/http/ApiError';

/** Resolves to null for a vehicle with no Passport, so that a refund replaces the cached one. */
export async function fetchPassport(api: ApiClient, vehicleId: string): Promise<Passport | null> {
  try {
    const response = await api.get<Passport>(`/v1/vehicles/${vehicleId}/passport`);
    return response.data;
  } catch (error) {
    if (hasErrorCode(error, 'passport_not_owned')) return null;
    throw error;
  }
}

export async function fetchPassportHtml(api: ApiClient, vehicleId: string): Promise<string> {
  const response = await api.get<PassportDocument>(`/v1/vehicles/${vehicleId}/passport/document`);
  return response.data.html;
}

export async function sharePassport(api: ApiClient, vehicleId: string): Promise<Passport> {
  const response = await api.put<Passport>(`/v1/vehicles/${vehicleId}/passport/share`, {});
  return response.data;
}

export async function revokePassport(api: ApiClient, vehicleId: string): Promise<Passport> {
  const response = await api.delete<Passport>(`/v1/vehicles/${vehicleId}/passport/share`);
  return response.data;
}
