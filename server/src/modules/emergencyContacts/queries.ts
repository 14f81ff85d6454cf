import type { EmergencyContact, EmergencyContactFields } from '@tickover/contracts/emergencyContacts';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
import { emergencyContacts } from './tables';

const { insertionOrder, ...contactColumns } = getTableColumns(emergencyContacts);

function matchOwnedContact(userId: string, contactId: string) {
  return and(eq(emergencyContacts.id, contactId), eq(emergencyContacts.userId, userId));
}

function requireContact([contact]: EmergencyContact[], contactId: string): EmergencyContact {
  if (!contact) throw new ApiError(404, 'not_found', `Emergency contact not found: id=${contactId}`);
  return contact;
}

const getContactsQuery = definePreparedQuery((database) =>
  database
    .select(contactColumns)
    .from(emergencyContacts)
    .where(eq(emergencyContacts.userId, sql.placeholder('userId')))
    .orderBy(insertionOrder)
    .prepare('list_emergency_contacts'),
);

export function listUserContacts(database: Database, userId: string): Promise<EmergencyContact[]> {
  return getContactsQuery(database).execute({ userId });
}

export function countContacts(database: Queryable, userId: string): Promise<number> {
  return database.$count(emergencyContacts, eq(emergencyContacts.userId, userId));
}

export async function insertContact(
  database: Queryable,
  userId: string,
  fields: EmergencyContactFields,
): Promise<EmergencyContact> {
  const rows = await database
    .insert(emergencyContacts)
    .values({ ...fields, userId })
    .returning(contactColumns);
  return getOnlyRow(rows);
}

export async function updateOwnedContact(
  database: Queryable,
  userId: string,
  contactId: string,
  changes: Partial<EmergencyContactFields>,
): Promise<EmergencyContact> {
  const rows = await database
    .update(emergencyContacts)
    // `userId` is unchanged; it keeps the statement valid when `changes` is empty.
    .set({ ...changes, userId })
    .where(matchOwnedContact(userId, contactId))
    .returning(contactColumns);
  return requireContact(rows, contactId);
}

export async function deleteOwnedContact(
  database: Queryable,
  userId: string,
  contactId: string,
): Promise<void> {
  const rows = await database
    .delete(emergencyContacts)
    .where(matchOwnedContact(userId, contactId))
    .returning(contactColumns);
  requireContact(rows, contactId);
}
