import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  calculateStatistics,
  type ObdSession,
  type ObdSessionSummary,
} from '@tickover/contracts/diagnostics';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { usePendingChanges } from '../../uploads/hooks/usePendingChanges';
import { applyPendingChanges } from '../../uploads/services/pendingChanges';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import type { UnsavedSession } from '../diagnosticsStore';
import { fetchObdSession, fetchObdSessions } from '../services/obdSessionService';
import { getObdSessionsKey, SESSION_UPLOAD_KIND } from '../services/sessionUploads';

function useQueuedSessions(vehicleId: string, dataUpdatedAt: number) {
  return usePendingChanges<UnsavedSession['session']>({
    kind: SESSION_UPLOAD_KIND,
    parentId: vehicleId,
    dataUpdatedAt,
  });
}

/** The vehicle's recordings, newest first, with queued additions and deletions applied. */
export function useObdSessions(vehicleId: string) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: getObdSessionsKey(vehicleId),
    queryFn: ({ pageParam }) => fetchObdSessions(api, vehicleId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const changes = useQueuedSessions(vehicleId, query.dataUpdatedAt);

  const fetchedSessions: ObdSessionSummary[] = query.data?.pages.flatMap((page) => page.items) ?? [];
  const sessions = applyPendingChanges(fetchedSessions, changes, ({ body: { readings, ...fields } }) => ({
    ...fields,
    vehicleId,
    statistics: calculateStatistics(readings),
  })).sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));

  return { sessions, query };
}

/** Readings are large, so they are left out of the persisted cache. A queued session supplies its own. */
export function useObdReadings({ id, vehicleId }: ObdSessionSummary) {
  const api = useApi();
  const queuedSession = useQueuedSessions(vehicleId, 0).find(({ entityId }) => entityId === id);
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...getVehicleKey(vehicleId), 'obdSession', id],
    queryFn: () => fetchObdSession(api, vehicleId, id),
    select: (session: ObdSession) => session.readings,
    staleTime: Infinity,
    enabled: queuedSession === undefined,
  });
  return { readings: query.data ?? queuedSession?.body.readings, query };
}
