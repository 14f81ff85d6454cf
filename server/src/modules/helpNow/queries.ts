import type { Incident, IncidentPhoto, PhotoSubject } from '@tickover/contracts/helpNow';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Database, Queryable, Transaction } from '../../database/connection';
import { buildJsonObject } from '../../database/jsonObject';
import { definePreparedQuery } from '../../database/preparedQuery';
import { ApiError } from '../../http/apiError';
import { files } from '../files/tables';
import { vehicles } from '../vehicles/tables';
import { incidentPhotos, incidents, type IncidentRow, type NewIncidentRow } from './tables';

export interface PagePosition {
  startedAt: string;
  id: string;
}

function matchOwnedIncident(userId: string, incidentId: string) {
  return and(eq(incidents.id, incidentId), eq(incidents.userId, userId));
}

function requireIncident<Row>([row]: Row[], incidentId: string): Row {
  if (!row) throw new ApiError(404, 'not_found', `Incident not found: id=${incidentId}`);
  return row;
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
  const rows = await transaction
    .select()
    .from(incidents)
    .where(matchOwnedIncident(userId, incidentId))
    .for('no key update');
  return requireIncident(rows, incidentId);
}

/** Selects the incidents of the placeholder `userId`, with their photos, as the API returns them. */
function selectIncidents(database: Queryable, condition: SQL) {
  const { id, contentType, name, takenAt, addedAt } = files;
  const photo = buildJsonObject<IncidentPhoto>({
    id,
    contentType,
    name,
    takenAt,
    addedAt,
    subject: incidentPhotos.subject,
  });
  const photos = database
    .select({ photo })
    .from(files)
    .innerJoin(incidentPhotos, eq(incidentPhotos.fileId, files.id))
    .where(eq(files.parentId, incidents.id))
    .orderBy(files.addedAt, files.sequence);

  const { userId, nextLookupAt, ...incidentColumns } = getTableColumns(incidents);
  return database
    .select({ incident: buildJsonObject<Incident>({ ...incidentColumns, photos: sql`array${photos}` }) })
    .from(incidents)
    .where(and(eq(userId, sql.placeholder('userId')), condition));
}

const getIncidentQuery = definePreparedQuery((database) =>
  selectIncidents(database, eq(incidents.id, sql.placeholder('incidentId'))).prepare('get_incident'),
);

export async function getOwnedIncident(
  database: Queryable,
  userId: string,
  incidentId: string,
): Promise<Incident> {
  const rows = await getIncidentQuery(database).execute({ userId, incidentId });
  return requireIncident(rows, incidentId).incident;
}

const getIncidentPageQuery = definePreparedQuery((database) => {
  const isAfterCursor = sql`(${incidents.startedAt}, ${incidents.id})
    < (${sql.placeholder('startedAt')}, ${sql.placeholder('id')})`;
  return selectIncidents(database, isAfterCursor)
    .orderBy(desc(incidents.startedAt), desc(incidents.id))
    .limit(sql.placeholder('limit'))
    .prepare('list_incidents');
});

/** Returns up to `limit` incidents that were started before `position`, newest first. */
export async function listIncidentsBefore(
  database: Database,
  userId: string,
  position: PagePosition,
  limit: number,
): Promise<Incident[]> {
  const rows = await getIncidentPageQuery(database).execute({ userId, ...position, limit });
  return rows.map(({ incident }) => incident);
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
): Promise<void> {
  await transaction.update(incidents).set(changes).where(eq(incidents.id, incidentId));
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

export async function insertPhoto(
  transaction: Transaction,
  fileId: string,
  subject: PhotoSubject,
): Promise<void> {
  await transaction.insert(incidentPhotos).values({ fileId, subject });
}
