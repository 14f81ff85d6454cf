import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { insertTombstone } from '../tombstones/queries';
import { toStoredFile } from './mappers';
import { deleteFiles, deleteOrphan, findFile, listUserFiles } from './queries';
import type { FileRow } from './tables';

export async function getOwnedFile(context: ServerContext, userId: string, fileId: string): Promise<FileRow> {
  const file = await findFile(context.database, fileId);
  if (file?.userId !== userId) throw new ApiError(404, 'not_found', `File not found: id=${fileId}`);
  return file;
}

export async function deleteOwnedFile(context: ServerContext, userId: string, fileId: string): Promise<void> {
  await insertTombstone(context.database, userId, fileId);
  const file = await getOwnedFile(context, userId, fileId);
  await context.database.transaction((transaction) => deleteFiles(transaction, [file.id]));
}

/** Deletes the bytes before the row, so that a failure in between is retried. */
export async function purgeOrphan(context: ServerContext, storageKey: string): Promise<void> {
  await context.fileStorage.deleteFiles(storageKey);
  await deleteOrphan(context.database, storageKey);
}

export async function exportUserFiles(context: ServerContext, userId: string) {
  const rows = await listUserFiles(context.database, userId);
  return {
    files: rows.map((row) => ({ ...toStoredFile(row), parentType: row.parentType, parentId: row.parentId })),
  };
}
