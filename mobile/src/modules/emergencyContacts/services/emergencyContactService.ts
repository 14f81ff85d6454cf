import type { Page } from '@tickover/contracts/common';
import type { EmergencyContact, EmergencyContactFields } from '@tickover/contracts/emergencyContacts';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchContacts(api: ApiClient): Promise<EmergencyContact[]> {
  const response = await api.get<Page<EmergencyContact>>('/v1/emergency-contacts');
  return response.data.items;
}

export async function addContact(api: ApiClient, fields: EmergencyContactFields): Promise<EmergencyContact> {
  const response = await api.post<EmergencyContact>('/v1/emergency-contacts', fields);
  return response.data;
}

export async function patchContact(
  api: ApiClient,
  contactId: string,
  fields: EmergencyContactFields,
): Promise<EmergencyContact> {
  const response = await api.patch<EmergencyContact>(`/v1/emergency-contacts/${contactId}`, fields);
  return response.data;
}

export async function deleteContact(api: ApiClient, contactId: string): Promise<void> {
  await api.delete(`/v1/emergency-contacts/${contactId}`);
}
