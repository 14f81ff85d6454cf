import { useQuery } from '@tanstack/react-query';
import {
  EMPTY_INCIDENT_DETAILS,
  type Incident,
  type IncidentKind,
  type NewIncident,
  type PhotoSubject,
} from '@tickover/contracts/helpNow';

import { useNow } from '../../../hooks/useNow';
import { useApi } from '../../../services/ServicesContext';
import { usePendingChanges } from '../../uploads/hooks/usePendingChanges';
import { FILE_UPLOAD_KIND } from '../../uploads/hooks/useUploadQueue';
import { applyPendingChanges, type PendingChange } from '../../uploads/services/pendingChanges';
import { useHelpNowStore } from '../helpNowStore';
import { fetchIncidents } from '../services/helpNowService';
import { INCIDENT_UPLOAD_KIND, incidentsKey } from '../services/incidentUploads';

/** After this long an unfinished flow counts as a past report, so that a new incident is not added to it. */
const MAX_FLOW_MINUTES: Record<IncidentKind, number> = { breakdown: 6 * 60, accident: 24 * 60 };

function applyIncidentChange(
  { entityId, body }: PendingChange<NewIncident>,
  cachedIncident: Incident | undefined,
) {
  if (cachedIncident) return { ...cachedIncident, ...body, id: entityId };
  // A patch alone, of an incident that was deleted on another phone.
  if (body.id === undefined) return undefined;
  return { ...EMPTY_INCIDENT_DETAILS, otherVehicle: null, photos: [], ...body, id: entityId };
}

export function isStartedWithin({ startedAt }: Incident, minuteCount: number, now: Date): boolean {
  return now.getTime() - Date.parse(startedAt) < minuteCount * 60_000;
}

export function useIncidentsQuery() {
  const api = useApi();
  return useQuery({ queryKey: incidentsKey, queryFn: () => fetchIncidents(api) });
}

/** The cached incidents with this phone's queued uploads and drafts applied, newest first. */
export function useIncidents(): Incident[] {
  const { data: cachedIncidents = [], dataUpdatedAt } = useIncidentsQuery();
  const incidentChanges = usePendingChanges<NewIncident>({ kind: INCIDENT_UPLOAD_KIND, dataUpdatedAt });
  const photoChanges = usePendingChanges<{ subject: PhotoSubject }>({
    kind: FILE_UPLOAD_KIND,
    dataUpdatedAt,
  });
  const drafts = useHelpNowStore((state) => state.drafts);

  return applyPendingChanges(cachedIncidents, incidentChanges, applyIncidentChange)
    .map((incident) => ({
      ...incident,
      ...drafts[incident.id]?.patch,
      photos: applyPendingChanges(
        incident.photos,
        photoChanges.filter(({ parentId }) => parentId === incident.id),
        ({ file, body }) => file && { ...file, subject: body.subject },
      ),
    }))
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
}

export function useIncident(incidentId: string | null): Incident | undefined {
  return useIncidents().find(({ id }) => id === incidentId);
}

/** The incident whose flow is in progress. */
export function useActiveIncident(kind: IncidentKind): Incident | undefined {
  const now = useNow();
  const incident = useIncident(useHelpNowStore((state) => state.activeIncidentIds[kind]));
  return incident && isStartedWithin(incident, MAX_FLOW_MINUTES[kind], now) ? incident : undefined;
}
