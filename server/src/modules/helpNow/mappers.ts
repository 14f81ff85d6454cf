import type { IncidentPatch } from '@tickover/contracts/helpNow';

import type { NewIncidentRow } from './tables';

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
