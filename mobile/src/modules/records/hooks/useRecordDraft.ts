import { isFuelCategory } from '@tickover/contracts/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/ServicesContext';
import { useDraftFiles } from '../../files/hooks/useDraftFiles';
import { useUploadQueue } from '../../uploads/hooks/useUploadQueue';
import { buildRecord, buildRecordUploadTarget, type RecordBody } from '../services/recordUploads';
import { getRecordOverviewKey, useReceipts } from './useRecordOverview';

/** Holds a form's record ID and receipts. `saveRecord` queues both, so it returns at once, online or not. */
export function useRecordDraft(vehicleId: string, existingRecordId: string | undefined) {
  const { t } = useTranslation('records');
  const { idGenerator } = useServices();
  const { queueSave, queueFile, queueFileDelete } = useUploadQueue();
  const [recordId] = useState(() => existingRecordId ?? idGenerator.generateId());
  const receipts = useDraftFiles(useReceipts(vehicleId, recordId));

  function saveRecord(body: RecordBody): void {
    const record = buildRecord(vehicleId, recordId, body);
    const target = buildRecordUploadTarget(record);
    const isFuelEntry = isFuelCategory(record.category);
    const editRoute = { name: isFuelEntry ? 'FuelEntryForm' : 'RecordForm', params: { vehicleId, recordId } };
    queueSave({
      ...target,
      method: 'PUT',
      url: isFuelEntry ? `/v1/vehicles/${vehicleId}/fuel-entries/${recordId}` : target.url,
      body,
      editRoute,
    });

    const label = t('form.receiptLabel', { record: target.label });
    const receiptTarget = { parentId: recordId, label, queryKeys: [getRecordOverviewKey(vehicleId)] };
    // Deletions go first, to make room under the limit of receipts.
    for (const file of receipts.removedFiles) queueFileDelete({ ...receiptTarget, file });
    for (const file of receipts.addedFiles) {
      queueFile({ ...receiptTarget, file, editRoute, url: `${target.url}/receipts/${file.id}` });
    }
  }

  return { receipts, saveRecord };
}
