import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { FileUploadQuery } from '@tickover/contracts/files';
import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { assertNotDeleted } from '../tombstones/queries';
import { detectFormat, encodeImage, openSource, type FileSource } from './encodeFile';
import { deleteOrphan, findFile, insertFile, insertOrphans, listFiles } from './queries';
import { purgeOrphan } from './service';
import { getOwnerStorageKey } from './storageKeys';
import type { FileRow } from './tables';

const MAX_NAME_LENGTH = 100;
const UNFINISHED_UPLOAD_RETENTION_HOURS = 1;

export interface FileOptions extends Pick<FileRow, 'id' | 'parentType' | 'parentId'>, FileUploadQuery {
  /** The most files that the parent can have. */
  maxCount: number;
  allowsPdf?: boolean;
  /**
   * Runs in the transaction that inserted `file`, and not for a repeated upload. It must lock the parent row
   * and throw if the user may not add to it. It can insert rows that refer to `file`.
   */
  attachToParent: (transaction: Transaction, file: FileRow) => Promise<unknown>;
}

interface NewFile extends FileOptions, Pick<FileRow, 'userId' | 'name'> {
  source: FileSource;
}

function buildFileName(originalName: string, extension: string): string {
  const baseName = path.parse(originalName.replace(/\p{Cc}/gu, '')).name.trim();
  return `${[...baseName].slice(0, MAX_NAME_LENGTH).join('') || 'File'}.${extension}`;
}

/** Returns the result of the earlier upload with the same ID, unless the ID belongs to another file. */
function requireSameFile(file: FileRow | undefined, { id, userId, parentType, parentId }: NewFile): FileRow {
  const hasSameParent = file?.parentType === parentType && file.parentId === parentId.toLowerCase();
  if (hasSameParent && file.userId === userId) return file;
  throw new ApiError(404, 'not_found', `File not found: id=${id}, parentId=${parentId}`);
}

async function saveContent({ fileStorage }: ServerContext, storageKey: string, newFile: NewFile) {
  const { source, name, allowsPdf = false } = newFile;
  const format = await detectFormat(source);

  if (format === 'image') {
    const { full, thumbnail } = await encodeImage(source);
    await fileStorage.saveFile(`${storageKey}/full`, full);
    await fileStorage.saveFile(`${storageKey}/thumbnail`, thumbnail);
    return { contentType: 'image/jpeg', name: buildFileName(name, 'jpg') } as const;
  }
  if (format === 'pdf' && allowsPdf) {
    await fileStorage.saveFile(`${storageKey}/full`, openSource(source));
    return { contentType: 'application/pdf', name: buildFileName(name, 'pdf') } as const;
  }
  throw new ApiError(415, 'unsupported_file', `Unsupported file: format=${format}, allowsPdf=${allowsPdf}`);
}

async function assertWithinMaxCount(transaction: Transaction, { parentType, parentId, maxCount }: NewFile) {
  const parentFiles = await listFiles(transaction, parentType, [parentId]);
  if (parentFiles.length <= maxCount) return;
  throw new ApiError(409, 'too_many_files', `Too many files: parentId=${parentId}, maxCount=${maxCount}`);
}

/** Stores a file once per `id`. Call it outside a transaction: it takes connections of its own. */
export async function storeFile(context: ServerContext, newFile: NewFile): Promise<FileRow> {
  const { database, clock } = context;
  const { id, userId, parentType, parentId } = newFile;
  const existingFile = await findFile(database, id);
  if (existingFile) return requireSameFile(existingFile, newFile);

  // The bytes count as orphaned until their row commits, so they are deleted even if this process is killed.
  const storageKey = `${getOwnerStorageKey(userId)}/${randomUUID()}`;
  const retainUntil = addHours(clock.now(), UNFINISHED_UPLOAD_RETENTION_HOURS);
  await insertOrphans(database, [{ storageKey, userId, retainUntil }]);

  try {
    const content = await saveContent(context, storageKey, newFile);
    const takenAt = newFile.takenAt ? new Date(newFile.takenAt) : null;
    const addedAt = new Date(newFile.addedAt ?? clock.now());
    const values = { id, userId, parentType, parentId, storageKey, takenAt, addedAt, ...content };

    return await database.transaction(async (transaction) => {
      const file = await insertFile(transaction, values);
      if (!file) return requireSameFile(await findFile(transaction, id), newFile);

      if (userId !== null) {
        await assertNotDeleted(transaction, userId, parentId);
        await assertNotDeleted(transaction, userId, id);
      }
      await newFile.attachToParent(transaction, file);
      await assertWithinMaxCount(transaction, newFile);
      await deleteOrphan(transaction, storageKey);
      return file;
    });
  } finally {
    const storedFile = await findFile(database, id);
    if (storedFile?.storageKey !== storageKey) await purgeOrphan(context, storageKey);
  }
}
