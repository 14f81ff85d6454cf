import type { Incident, IncidentPatch, IncidentPhoto } from '@tickover/contracts/helpNow';

import { toStoredFile } from '../files/mappers';
import type { PhotoRow } from './queries';
import type { IncidentRow, NewIncidentRow } from './tables';

export function toIncidentPhoto({ file, subject }: PhotoRow): IncidentPhoto {
  return { ...toStoredFile(file), subject };
}

export function toIncident(row: IncidentRow, photoRows: PhotoRow[]): Incident {
  const { userId, nextLookupAt, ...fields } = row;
  return {
    ...fields,
    startedAt: row.startedAt.toISOString(),
    occurredAt: row.occurredAt.toISOString(),
    notifiedAt: row.notifiedAt?.toISOString() ?? null,
    composerOpenedAt: row.composerOpenedAt?.toISOString() ?? null,
    photos: photoRows.filter(({ file }) => file.parentId === row.id).map(toIncidentPhoto),
  };
}

function parseOptionalInstant(instant: string | null | undefined): Date | null | undefined {
  return typeof instant === 'string' ? new Date(instant) : instant;
}

/** A field that `patch` omits is undefined, which Drizzle leaves unchanged. */
export function toIncidentColumns(patch: IncidentPatch): Partial<NewIncidentRow> {
  return {
    ...patch,
    occurredAt: parseOptionalInstant(patch.occurredAt) ?? undefined,
    notifiedAt: parseOptionalInstant(patch.notifiedAt),
    composerOpenedAt: parseOptionalInstant(patch.composerOpenedAt),
  };
}
