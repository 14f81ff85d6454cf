import { formatDateTime } from '@tickover/contracts/common';
import type { Incident, IncidentPatch, NewIncident } from '@tickover/contracts/helpNow';

import { i18n } from '../../../i18n/i18n';
import { enqueueUpload } from '../../uploads/services/uploadQueue';
import type { UploadTarget } from '../../uploads/uploadQueueStore';
import { useHelpNowStore } from '../helpNowStore';

export const INCIDENT_UPLOAD_KIND = 'incident';
/** Has no vehicle prefix, so that removing a vehicle keeps its reports. */
export const incidentsKey = ['incidents'];

export function getUploadLabel({ kind, occurredAt }: Pick<Incident, 'kind' | 'occurredAt'>): string {
  return `${i18n.t(`report.headings.${kind}`, { ns: 'helpNow' })}, ${formatDateTime(occurredAt)}`;
}

/** Has no `parentId`, so that removing the vehicle keeps the upload. */
export function buildIncidentUploadTarget(incidentId: string, label: string): UploadTarget {
  return {
    kind: INCIDENT_UPLOAD_KIND,
    entityId: incidentId,
    label,
    url: `/v1/incidents/${incidentId}`,
    queryKeys: [incidentsKey],
    editRoute: { name: 'IncidentReport', params: { incidentId } },
  };
}

export function queueNewIncident(incident: NewIncident & { id: string }): void {
  const target = buildIncidentUploadTarget(incident.id, getUploadLabel(incident));
  enqueueUpload({ ...target, method: 'POST', url: '/v1/incidents', body: incident });
}

/** Stores `patch` on the phone at once. `queueDrafts` passes it to the upload queue. */
export function editIncident(incident: Incident, patch: IncidentPatch): void {
  useHelpNowStore.setState(({ drafts }) => ({
    drafts: {
      ...drafts,
      [incident.id]: {
        uploadLabel: getUploadLabel(incident),
        patch: { ...drafts[incident.id]?.patch, ...patch },
      },
    },
  }));
}

export function queueDrafts(): void {
  for (const [incidentId, { uploadLabel, patch }] of Object.entries(useHelpNowStore.getState().drafts)) {
    enqueueUpload({ ...buildIncidentUploadTarget(incidentId, uploadLabel), method: 'PATCH', body: patch });
  }
  useHelpNowStore.setState({ drafts: {} });
}
