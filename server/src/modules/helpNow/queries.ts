import type { PhotoSubject } from '@tickover/contracts/helpNow';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database, Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
import { files, type FileRow } from '../files/tables';
import { vehicles } from '../vehicles/tables';
import { incidentPhotos, incidents, type IncidentRow, type NewIncidentRow } from './tables';

export interface PhotoRow {
  file: FileRow;
  subject: PhotoSubject;
}

export interface PagePosition {
  startedAt: string;
  id: string;
}

function matchOwnedIncident(userId: string, incidentId: string) {
  return and(eq(incidents.id, incidentId), eq(incidents.userId, userId));
}

/** Unlike `getOwnedVehicle`, accepts a removed vehicle, whose incident can arrive after the removal. */
export async function assertVehicleWasOwned(
  database: Queryable,
  userId: string,
  vehicleId: string,
): Promise<void> {
  const vehicleCount = await database.$count(
    vehicles,
    and(eq(vehicles.id, vehicleId), eq(vehicles.userId, userId)),
  );
  if (vehicleCount === 0) throw new ApiError(404, 'not_found', `Vehicle not found: id=${vehicleId}`);
}

export async function lockOwnedIncident(
  transaction: Transaction,
  userId: string,
  incidentId: string,
): Promise<IncidentRow> {
  const [incident] = await transaction
    .select()
    .from(incidents)
    .where(matchOwnedIncident(userId, incidentId))
    .for('no key update');
  if (!incident) throw new ApiError(404, 'not_found', `Incident not found: id=${incidentId}`);
  return incident;
}

const getIncidentPageQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(incidents)
    .where(
      and(
        eq(incidents.userId, sql.placeholder('userId')),
        sql`(${incidents.startedAt}, ${incidents.id}) < (${sql.placeholder('startedAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(incidents.startedAt), desc(incidents.id))
    .limit(sql.placeholder('limit'))
    .prepare('list_incidents'),
);

/** Returns up to `limit` incidents that were started before `position`, newest first. */
export function listIncidentsBefore(
  database: Database,
  userId: string,
  position: PagePosition,
  limit: number,
): Promise<IncidentRow[]> {
  return getIncidentPageQuery(database).execute({ userId, ...position, limit });
}

const getPhotosQuery = definePreparedQuery((database) =>
  database
    .select({ file: files, subject: incidentPhotos.subject })
    .from(files)
    .innerJoin(incidentPhotos, eq(incidentPhotos.fileId, files.id))
    .where(sql`${files.parentId} = any(${sql.placeholder('incidentIds')})`)
    .orderBy(files.addedAt, files.sequence)
    .prepare('list_incident_photos'),
);

export async function listPhotos(database: Database, incidentRows: IncidentRow[]): Promise<PhotoRow[]> {
  if (incidentRows.length === 0) return [];
  return getPhotosQuery(database).execute({ incidentIds: incidentRows.map(({ id }) => id) });
}

/** Does nothing when the ID is taken. */
export async function insertIncident(transaction: Transaction, values: NewIncidentRow): Promise<void> {
  await transaction.insert(incidents).values(values).onConflictDoNothing();
}

/** The caller must have locked the incident, which also checks its owner. */
export async function updateIncident(
  transaction: Transaction,
  incidentId: string,
  changes: Partial<NewIncidentRow>,
): Promise<IncidentRow> {
  return getOnlyRow(
    await transaction.update(incidents).set(changes).where(eq(incidents.id, incidentId)).returning(),
  );
}

/** Resolves to false when the user has no such incident. */
export async function deleteOwnedIncident(
  transaction: Transaction,
  userId: string,
  incidentId: string,
): Promise<boolean> {
  const { rowCount } = await transaction.delete(incidents).where(matchOwnedIncident(userId, incidentId));
  return rowCount === 1;
}

export async function insertPhoto(transaction: Transaction, { file, subject }: PhotoRow): Promise<void> {
  await transaction.insert(incidentPhotos).values({ fileId: file.id, subject });
}
