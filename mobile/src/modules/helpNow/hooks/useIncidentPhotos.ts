import type { StoredFile } from '@tickover/contracts/files';
import {
  MAX_INCIDENT_PHOTOS,
  type Incident,
  type IncidentPhoto,
  type PhotoSubject,
} from '@tickover/contracts/helpNow';

import { useUploadQueue } from '../../uploads/hooks/useUploadQueue';
import { describePhoto } from '../services/describeIncident';
import { getUploadLabel, incidentsKey } from '../services/incidentUploads';

export function useIncidentPhotos(incident: Incident) {
  const { queueFile, queueFileDelete } = useUploadQueue();

  function buildTarget(photo: IncidentPhoto) {
    const label = `${getUploadLabel(incident)}: ${describePhoto(photo).title}`;
    return { file: photo, parentId: incident.id, label, queryKeys: [incidentsKey] };
  }

  function addPhoto(file: StoredFile, subject: PhotoSubject) {
    const url = `/v1/incidents/${incident.id}/photos/${file.id}`;
    queueFile({ ...buildTarget({ ...file, subject }), url, params: { subject } });
  }

  function removePhoto(photo: IncidentPhoto) {
    queueFileDelete(buildTarget(photo));
  }

  return { addPhoto, removePhoto, remainingCount: MAX_INCIDENT_PHOTOS - incident.photos.length };
}
