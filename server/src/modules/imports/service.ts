import { randomUUID } from 'node:crypto';

import { sumBy } from '@tickover/contracts/common';
import type { ImportOptions, ImportPreview, ImportResult } from '@tickover/contracts/imports';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { toUkDate } from '../../utils/ukTime';
import type { RecordFields } from '../records/mappers';
import { listAllRecords, listDeletedFingerprints } from '../records/queries';
import { createRecords } from '../records/service';
import { getOwnedVehicle, listMotTests, lockOwnedVehicle } from '../vehicles/queries';
import { excludeDuplicates, getFingerprint, hasImportedRecord } from './excludeDuplicates';
import { parseImport, type ParsedImport } from './parseImport';

const SAMPLE_RECORD_COUNT = 3;

export interface ImportRequest {
  userId: string;
  vehicleId: string;
  content: Buffer;
  options: ImportOptions;
}

async function parseRequest(
  { database, clock }: ServerContext,
  request: ImportRequest,
): Promise<ParsedImport> {
  const vehicle = await getOwnedVehicle(database, request.userId, request.vehicleId);
  const motTests = await listMotTests(database, vehicle.id);
  return parseImport(request.content, request.options, { today: toUkDate(clock.now()), motTests });
}

/** Excludes duplicates, and deleted rows unless the owner deleted every record that the file added. */
async function findNewRecords(database: Queryable, vehicleId: string, records: RecordFields[]) {
  const storedRecords = await listAllRecords(database, vehicleId);
  const deletedFingerprints = new Set(await listDeletedFingerprints(database, vehicleId));
  const missingRecords = excludeDuplicates(records, storedRecords);
  const excludesDeletedRows = deletedFingerprints.size > 0 && hasImportedRecord(records, storedRecords);
  const newRecords = excludesDeletedRows
    ? missingRecords.filter((record) => !deletedFingerprints.has(getFingerprint(record)))
    : missingRecords;

  return {
    newRecords,
    duplicateCount: records.length - missingRecords.length,
    deletedCount: missingRecords.length - newRecords.length,
  };
}

export async function previewImport(context: ServerContext, request: ImportRequest): Promise<ImportPreview> {
  const { records, ...description } = await parseRequest(context, request);
  const { newRecords, ...excludedCounts } = await findNewRecords(
    context.database,
    request.vehicleId,
    records,
  );
  const oldest = newRecords.at(0);
  const newest = newRecords.at(-1);

  return {
    ...description,
    ...excludedCounts,
    newCount: newRecords.length,
    totalGbpPence: sumBy(newRecords, (record) => record.costGbpPence ?? 0),
    dateRange: oldest && newest ? { from: oldest.date, to: newest.date } : null,
    sampleRecords: newRecords
      .slice(-SAMPLE_RECORD_COUNT)
      .reverse()
      .map((record) => ({ ...record, id: randomUUID(), vehicleId: request.vehicleId })),
  };
}

export async function importRecords(context: ServerContext, request: ImportRequest): Promise<ImportResult> {
  const { records, questions } = await parseRequest(context, request);
  const unansweredNames = questions.filter(({ needsAnswer }) => needsAnswer).map(({ name }) => name);
  if (unansweredNames.length > 0) {
    throw new ApiError(422, 'import_ambiguous', `File is ambiguous: set ${unansweredNames.join(', ')}`);
  }

  return context.database.transaction(async (transaction) => {
    // The lock makes a concurrent import of the same file see these records.
    const vehicle = await lockOwnedVehicle(transaction, request.userId, request.vehicleId);
    const { newRecords } = await findNewRecords(transaction, vehicle.id, records);
    const valuesList = newRecords.map((record) => ({ ...record, importFingerprint: getFingerprint(record) }));
    return { importedCount: await createRecords(transaction, vehicle, valuesList, context.clock.now()) };
  });
}
