import { useQuery } from '@tanstack/react-query';
import type { StoredFile } from '@tickover/contracts/files';

import { useApi } from '../../../services/ServicesContext';
import { useFilesWithPending } from '../../uploads/hooks/usePendingChanges';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { fetchRecordOverview } from '../services/recordService';

export function getRecordOverviewKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'recordOverview'];
}

export function useRecordOverview(vehicleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRecordOverviewKey(vehicleId),
    queryFn: () => fetchRecordOverview(api, vehicleId),
  });
}

/** Includes the receipts that are waiting to upload. */
export function useReceipts(vehicleId: string, recordId: string): StoredFile[] {
  const { data, dataUpdatedAt } = useRecordOverview(vehicleId);
  const storedReceipts = data?.receipts.filter((receipt) => receipt.recordId === recordId) ?? [];
  return useFilesWithPending(recordId, storedReceipts, dataUpdatedAt);
}
