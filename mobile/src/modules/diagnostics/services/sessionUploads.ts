import { formatDateTime } from '@tickover/contracts/common';
import type { ObdSessionSummary } from '@tickover/contracts/diagnostics';

import { i18n } from '../../../i18n/i18n';
import { enqueueUpload } from '../../uploads/services/uploadQueue';
import type { UploadTarget } from '../../uploads/uploadQueueStore';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { useDiagnosticsStore, type UnsavedSession } from '../diagnosticsStore';
import { saveSessionCharts } from '../sessionChartsStore';
import { buildSessionCharts } from './buildSessionCharts';
import { getObdSessionsPath } from './obdSessionService';

export const SESSION_UPLOAD_KIND = 'obdSession';

export function getObdSessionsKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'obdSessions'];
}

export function buildSessionUploadTarget({
  id,
  vehicleId,
  startedAt,
}: Pick<ObdSessionSummary, 'id' | 'vehicleId' | 'startedAt'>): UploadTarget {
  return {
    kind: SESSION_UPLOAD_KIND,
    entityId: id,
    parentId: vehicleId,
    label: i18n.t('diagnostics:recordings.uploadLabel', { date: formatDateTime(startedAt) }),
    url: `${getObdSessionsPath(vehicleId)}/${id}`,
    queryKeys: [getObdSessionsKey(vehicleId)],
  };
}

/** Moves a finished recording to the upload queue, which replaces its checkpoint. */
export function queueSession({ vehicleId, session }: UnsavedSession): void {
  const target = buildSessionUploadTarget({ ...session, vehicleId });
  enqueueUpload({ ...target, method: 'POST', url: getObdSessionsPath(vehicleId), body: session });
  saveSessionCharts(session.id, buildSessionCharts(session));
  useDiagnosticsStore.setState({ checkpoint: null });
}
