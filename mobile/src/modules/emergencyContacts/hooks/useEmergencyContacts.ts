import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { EmergencyContact, EmergencyContactFields } from '@tickover/contracts/emergencyContacts';

import { useApi } from '../../../services/ServicesContext';
import { addContact, deleteContact, fetchContacts, patchContact } from '../services/emergencyContactService';

const contactsKey = ['emergencyContacts'];

function updateCachedContacts(
  queryClient: QueryClient,
  updateContacts: (contacts: EmergencyContact[]) => EmergencyContact[],
): void {
  const contacts = queryClient.getQueryData<EmergencyContact[]>(contactsKey);
  if (contacts) queryClient.setQueryData(contactsKey, updateContacts(contacts));
  else void queryClient.invalidateQueries({ queryKey: contactsKey });
}

export function useEmergencyContacts() {
  const api = useApi();
  return useQuery({ queryKey: contactsKey, queryFn: () => fetchContacts(api) });
}

/** Adds a contact when `contactId` is undefined. */
export function useSaveContact(contactId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields: EmergencyContactFields) =>
      contactId ? patchContact(api, contactId, fields) : addContact(api, fields),
    onSuccess: (savedContact) =>
      updateCachedContacts(queryClient, (contacts) =>
        contacts.some(({ id }) => id === savedContact.id)
          ? contacts.map((contact) => (contact.id === savedContact.id ? savedContact : contact))
          : [...contacts, savedContact],
      ),
  });
}

export function useDeleteContact(contactId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteContact(api, contactId),
    onSuccess: () =>
      updateCachedContacts(queryClient, (contacts) => contacts.filter(({ id }) => id !== contactId)),
  });
}
