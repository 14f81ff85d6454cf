import type { FileUploadQuery, StoredFile } from '@tickover/contracts/files';
import {
  MAX_RECEIPTS_PER_RECORD,
  type ReceiptParams,
  type RecordOverview,
} from '@tickover/contracts/records';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { toStoredFile } from '../files/mappers';
import { files } from '../files/tables';
import { receiveFile } from '../files/transfer';
import { getOwnedVehicle, lockOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { getRecord } from './queries';
import { records } from './tables';

export async function listVehicleReceipts(
  database: Queryable,
  vehicle: VehicleRow,
): Promise<RecordOverview['receipts']> {
  const rows = await database
    .select(getTableColumns(files))
    .from(files)
    .innerJoin(records, and(eq(files.parentType, 'record'), eq(files.parentId, records.id)))
    .where(and(eq(files.userId, vehicle.userId), eq(records.vehicleId, vehicle.id)))
    .orderBy(files.addedAt, files.sequence);
  return rows.map((row) => ({ ...toStoredFile(row), recordId: row.parentId }));
}

export async function receiveReceipt(
  context: ServerContext,
  request: FastifyRequest,
  { id: vehicleId, recordId, fileId }: ReceiptParams,
  query: FileUploadQuery,
): Promise<StoredFile> {
  // Checked here to refuse before the body is read, and again below under the lock.
  await getOwnedVehicle(context.database, request.userId, vehicleId);
  await getRecord(context.database, vehicleId, recordId);

  const file = await receiveFile(context, request, {
    ...query,
    id: fileId,
    parentType: 'record',
    parentId: recordId,
    maxCount: MAX_RECEIPTS_PER_RECORD,
    allowsPdf: true,
    attachToParent: async (transaction) => {
      await lockOwnedVehicle(transaction, request.userId, vehicleId);
      await getRecord(transaction, vehicleId, recordId);
    },
  });
  return toStoredFile(file);
}
