import type { Page } from '@tickover/contracts/common';
import {
  MAX_EMERGENCY_CONTACTS,
  type EmergencyContact,
  type EmergencyContactFields,
} from '@tickover/contracts/emergencyContacts';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { toSinglePage } from '../../http/paging';
import { lockUser } from '../account/queries';
import {
  countContacts,
  deleteOwnedContact,
  insertContact,
  listUserContacts,
  updateOwnedContact,
} from './queries';

/** `MAX_EMERGENCY_CONTACTS` bounds the list, so it is always a single page. */
export async function listContacts(context: ServerContext, userId: string): Promise<Page<EmergencyContact>> {
  return toSinglePage(await listUserContacts(context.database, userId));
}

export function addContact(
  context: ServerContext,
  userId: string,
  fields: EmergencyContactFields,
): Promise<EmergencyContact> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if ((await countContacts(transaction, userId)) >= MAX_EMERGENCY_CONTACTS) {
      throw new ApiError(
        409,
        'emergency_contact_limit_reached',
        `Emergency contact limit reached: limit=${MAX_EMERGENCY_CONTACTS}`,
      );
    }
    return insertContact(transaction, userId, fields);
  });
}

export function patchContact(
  context: ServerContext,
  userId: string,
  contactId: string,
  patch: Partial<EmergencyContactFields>,
): Promise<EmergencyContact> {
  return updateOwnedContact(context.database, userId, contactId, patch);
}

export function deleteContact(context: ServerContext, userId: string, contactId: string): Promise<void> {
  return deleteOwnedContact(context.database, userId, contactId);
}

export async function exportContacts({ database }: ServerContext, userId: string) {
  return { emergencyContacts: await listUserContacts(database, userId) };
}
