import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tickover/contracts/common';
import type { RecordFilter, VehicleRecord } from '@tickover/contracts/records';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { hasErrorCode } from '../../../services/http/ApiError';
import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import { usePendingChanges } from '../../uploads/hooks/usePendingChanges';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { fetchRecord, fetchRecordPage } from '../services/recordService';
import { applyRecordChanges, RECORD_UPLOAD_KIND, type RecordBody } from '../services/recordUploads';

function getRecordPagesKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'records'];
}

function flattenPages(data: InfiniteData<Page<VehicleRecord>> | undefined): VehicleRecord[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function useRecordPages(vehicleId: string, filter: RecordFilter, options: { enabled?: boolean } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getRecordPagesKey(vehicleId), filter],
    queryFn: ({ pageParam }) => fetchRecordPage(api, vehicleId, { ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

function useRecordChanges(vehicleId: string, dataUpdatedAt: number) {
  return usePendingChanges<RecordBody>({ kind: RECORD_UPLOAD_KIND, parentId: vehicleId, dataUpdatedAt });
}

/**
 * Returns records with the queued changes applied; the caller still applies `filter` to them. They are the cached
 * ones until the server's matches arrive, and the server is not asked when the cache holds every record.
 */
export function useRecords(vehicleId: string, filter: RecordFilter) {
  const search = useDebouncedValue(filter.search);
  const isFiltered = search !== undefined || filter.category !== undefined;
  const allQuery = useRecordPages(vehicleId, {});
  const needsServerMatches = isFiltered && allQuery.hasNextPage;
  const matchesQuery = useRecordPages(
    vehicleId,
    { category: filter.category, search: search ?? '' },
    { ...TRANSIENT_QUERY, enabled: needsServerMatches },
  );

  const hasCurrentMatches = needsServerMatches && search === filter.search && matchesQuery.data !== undefined;
  const query = hasCurrentMatches ? matchesQuery : allQuery;
  const changes = useRecordChanges(vehicleId, query.dataUpdatedAt);
  const loadedRecords = flattenPages(query.data);

  return {
    /** The query that supplies further records. */
    query: needsServerMatches ? matchesQuery : allQuery,
    records: applyRecordChanges(vehicleId, loadedRecords, changes),
    hasLoaded: allQuery.data !== undefined,
    oldestLoadedDate: query.hasNextPage ? loadedRecords.at(-1)?.date : undefined,
  };
}

/** Draws on the upload queue and the cached pages, and asks the server only for a record that is in neither. */
export function useRecord(vehicleId: string, recordId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const allQuery = useRecordPages(vehicleId, {});
  const listedRecord = flattenPages(allQuery.data).find(({ id }) => id === recordId);
  const isQueued = useRecordChanges(vehicleId, allQuery.dataUpdatedAt).some(
    ({ entityId }) => entityId === recordId,
  );

  const query = useQuery({
    queryKey: [...getVehicleKey(vehicleId), 'record', recordId],
    queryFn: () => fetchRecord(api, vehicleId, recordId),
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<VehicleRecord>>>({ queryKey: getRecordPagesKey(vehicleId) })
        .flatMap(([, data]) => flattenPages(data))
        .find(({ id }) => id === recordId),
    enabled: !listedRecord && !isQueued,
    ...TRANSIENT_QUERY,
  });

  const storedRecord = listedRecord ?? query.data;
  const changes = useRecordChanges(vehicleId, (listedRecord ? allQuery : query).dataUpdatedAt).filter(
    ({ entityId }) => entityId === recordId,
  );
  const [record] = applyRecordChanges(vehicleId, storedRecord ? [storedRecord] : [], changes);
  const isDeleted = changes.some((change) => change.isDeleted) || hasErrorCode(query.error, 'not_found');
  return { query, record, isDeleted };
}
