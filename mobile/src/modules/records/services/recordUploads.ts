import { formatDate } from '@tickover/contracts/common';
import { getFuelCategory, type FuelEntryInput } from '@tickover/contracts/fuel';
import { CATEGORY_LABELS, type RecordInput, type VehicleRecord } from '@tickover/contracts/records';

import { applyPendingChanges, type PendingChange } from '../../uploads/services/pendingChanges';
import type { UploadTarget } from '../../uploads/uploadQueueStore';
import { listAffectedQueryKeys } from './recordCache';
import { getRecordPath } from './recordService';

export const RECORD_UPLOAD_KIND = 'record';

export type RecordBody = RecordInput | FuelEntryInput;

/** The record that the server will store for `body`. */
export function buildRecord(vehicleId: string, id: string, body: RecordBody): VehicleRecord {
  if ('workItems' in body) {
    return { ...body, id, vehicleId, litres: null, kwh: null, isFullTank: false, hasMissedFill: false };
  }
  return { ...body, id, vehicleId, category: getFuelCategory(body), workItems: [], fixedAdvisories: [] };
}

export function buildRecordUploadTarget({ id, vehicleId, category, date }: VehicleRecord): UploadTarget {
  return {
    kind: RECORD_UPLOAD_KIND,
    entityId: id,
    parentId: vehicleId,
    label: `${CATEGORY_LABELS[category]}, ${formatDate(date)}`,
    url: getRecordPath(vehicleId, id),
    queryKeys: listAffectedQueryKeys(vehicleId),
  };
}

/** Returns `records` with the queued changes applied. New records come first, as they do within one date. */
export function applyRecordChanges(
  vehicleId: string,
  records: VehicleRecord[],
  changes: PendingChange<RecordBody>[],
): VehicleRecord[] {
  const oldestFirst = [...records].reverse();
  return applyPendingChanges(oldestFirst, changes, ({ entityId, body }) =>
    buildRecord(vehicleId, entityId, body),
  ).reverse();
}
