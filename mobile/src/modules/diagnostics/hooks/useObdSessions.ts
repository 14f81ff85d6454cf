import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { calculateStatistics, type ObdSessionSummary } from '@tickover/contracts/diagnostics';
import { useEffect } from 'react';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { usePendingChanges } from '../../uploads/hooks/usePendingChanges';
import { applyPendingChanges } from '../../uploads/services/pendingChanges';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import type { UnsavedSession } from '../diagnosticsStore';
import { saveSessionCharts, useSessionChartsStore } from '../sessionChartsStore';
import { buildSessionCharts } from '../services/buildSessionCharts';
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

/** A session's charts: from the phone's bounded store, the upload queue or else the server. */
export function useSessionCharts({ id, vehicleId }: ObdSessionSummary) {
  const api = useApi();
  const storedEntry = useSessionChartsStore(({ entries }) =>
    entries.find(({ sessionId }) => sessionId === id),
  );
  const queuedChange = useQueuedSessions(vehicleId, 0).find(({ entityId }) => entityId === id);
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...getVehicleKey(vehicleId), 'obdSessionCharts', id],
    queryFn: async () => buildSessionCharts(await fetchObdSession(api, vehicleId, id)),
    staleTime: Infinity,
    enabled: !storedEntry && !queuedChange,
  });

  useEffect(() => {
    if (query.data) saveSessionCharts(id, query.data);
  }, [id, query.data]);

  if (storedEntry) return { charts: storedEntry.charts, query };
  if (queuedChange && !queuedChange.isDeleted)
    return { charts: buildSessionCharts(queuedChange.body), query };
  return { charts: query.data, query };
}
