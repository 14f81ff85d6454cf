import type { StoredFile } from '@tickover/contracts/files';

import type { FileStore } from '../../../services/device/fileStore';
import type { Photo } from '../../../services/device/photoPicker';
import type { Services } from '../../../services/services';

/** Holds every file of the signed-in account. Signing out deletes it. */
export const ACCOUNT_FILES_DIRECTORY = 'account';

export type FileReference = Pick<StoredFile, 'id' | 'contentType'>;

/** The path of this phone's copy of a file, relative to the document directory. */
export function getLocalPath({ id, contentType }: FileReference): string {
  return `${ACCOUNT_FILES_DIRECTORY}/${id}.${contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
}

/** Moves a temporary file into permanent storage, under the ID that it will have on the server. */
export async function saveLocalFile(
  { fileStore, idGenerator, clock }: Services,
  temporaryUri: string,
  details: Omit<StoredFile, 'id' | 'addedAt'>,
): Promise<StoredFile> {
  const file = { ...details, id: idGenerator.generateId(), addedAt: clock.getNow().toISOString() };
  await fileStore.importFile(temporaryUri, getLocalPath(file));
  return file;
}

export function savePhoto(services: Services, { uri, takenAt }: Photo): Promise<StoredFile> {
  return saveLocalFile(services, uri, { contentType: 'image/jpeg', name: 'Photo.jpg', takenAt });
}

export function deleteLocalFile(fileStore: FileStore, file: FileReference): void {
  fileStore.deleteFile(getLocalPath(file));
}

export async function deleteAllLocalFiles({ fileStore, fileCache }: Services): Promise<void> {
  fileStore.deleteDirectory(ACCOUNT_FILES_DIRECTORY);
  await fileCache.clearCache();
}
