import { randomUUID } from 'node:crypto';

import type { Page } from '@tickover/contracts/common';
import {
  incidentInstantSchema,
  MAX_INCIDENT_PHOTOS,
  type Incident,
  type IncidentPatch,
  type NewIncident,
  type PhotoSubject,
} from '@tickover/contracts/helpNow';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { decodeCursor, toPage } from '../../http/paging';
import { lockUser } from '../account/queries';
import { requireEntitlement } from '../billing/entitlements';
import { deleteFilesOfParents } from '../files/queries';
import type { FileOptions } from '../files/storeFile';
import { assertNotDeleted, insertTombstone } from '../tombstones/queries';
import { findBreakdownCover } from './breakdownCover';
import { toIncidentColumns } from './mappers';
import { planLookup } from './otherVehicleLookups';
import {
  assertVehicleWasOwned,
  deleteOwnedIncident,
  getOwnedIncident,
  insertIncident,
  insertPhoto,
  listIncidentsBefore,
  lockOwnedIncident,
  updateIncident,
  type PagePosition,
} from './queries';

const PAGE_SIZE = 50;
const FIRST_PAGE_POSITION: PagePosition = {
  startedAt: 'infinity',
  id: '00000000-0000-0000-0000-000000000000',
};

const cursorSchema = z
  .tuple([incidentInstantSchema, z.uuid()])
  .transform(([startedAt, id]): PagePosition => ({ startedAt: new Date(startedAt).toISOString(), id }));

export async function listIncidents(
  { database }: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Page<Incident>> {
  const position = cursor === undefined ? FIRST_PAGE_POSITION : decodeCursor(cursor, cursorSchema);
  const incidents = await listIncidentsBefore(database, userId, position, PAGE_SIZE + 1);
  return toPage(incidents, {
    pageSize: PAGE_SIZE,
    toItem: (incident) => incident,
    getSortValues: ({ startedAt, id }) => [startedAt, id],
  });
}

async function listAllIncidents(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Incident[]> {
  const { items, nextCursor } = await listIncidents(context, userId, cursor);
  return nextCursor === null ? items : [...items, ...(await listAllIncidents(context, userId, nextCursor))];
}

/** A repeated request returns the stored incident and changes nothing. */
export async function createIncident(
  context: ServerContext,
  userId: string,
  newIncident: NewIncident,
): Promise<Incident> {
  const { id = randomUUID(), kind, startedAt, ...details } = newIncident;
  await requireEntitlement(context, userId, 'helpNow', new Date(startedAt));

  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertNotDeleted(transaction, userId, id);
    if (details.vehicleId) await assertVehicleWasOwned(transaction, userId, details.vehicleId);

    await insertIncident(transaction, {
      ...toIncidentColumns(details),
      ...planLookup(details.otherRegistration ?? null, context.clock.now()),
      id,
      userId,
      kind,
      startedAt: new Date(startedAt),
      occurredAt: new Date(details.occurredAt),
    });
    return getOwnedIncident(transaction, userId, id);
  });
}

/** Needs no plan: an existing report can always be amended. */
export async function patchIncident(
  context: ServerContext,
  userId: string,
  incidentId: string,
  patch: IncidentPatch,
): Promise<Incident> {
  return context.database.transaction(async (transaction) => {
    await assertNotDeleted(transaction, userId, incidentId);
    const storedRow = await lockOwnedIncident(transaction, userId, incidentId);
    if (patch.vehicleId) await assertVehicleWasOwned(transaction, userId, patch.vehicleId);

    const { otherRegistration = storedRow.otherRegistration } = patch;
    const hasNewRegistration = otherRegistration !== storedRow.otherRegistration;
    await updateIncident(transaction, incidentId, {
      ...toIncidentColumns(patch),
      otherRegistration,
      ...(hasNewRegistration && planLookup(otherRegistration, context.clock.now())),
    });
    return getOwnedIncident(transaction, userId, incidentId);
  });
}

export async function deleteIncident(
  context: ServerContext,
  userId: string,
  incidentId: string,
): Promise<void> {
  const wasStored = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await insertTombstone(transaction, userId, incidentId);
    if (!(await deleteOwnedIncident(transaction, userId, incidentId))) return false;

    await deleteFilesOfParents(transaction, 'incident', [incidentId]);
    return true;
  });
  // Thrown after the commit, so that the tombstone also refuses a creation that is still in transit.
  if (!wasStored) throw new ApiError(404, 'not_found', `Incident not found: id=${incidentId}`);
}

/** Returns the options with which the files module stores a photo of an incident. */
export function buildPhotoOptions(
  userId: string,
  incidentId: string,
  subject: PhotoSubject,
): Omit<FileOptions, 'id'> {
  return {
    parentType: 'incident',
    parentId: incidentId,
    maxCount: MAX_INCIDENT_PHOTOS,
    async attachToParent(transaction, file) {
      await lockOwnedIncident(transaction, userId, incidentId);
      await insertPhoto(transaction, file.id, subject);
    },
  };
}

export async function exportHelpNowData(context: ServerContext, userId: string) {
  return {
    incidents: await listAllIncidents(context, userId),
    breakdownCover: await findBreakdownCover(context, userId),
  };
}
