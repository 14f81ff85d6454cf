import type { FileStore } from '../../../services/device/fileStore';
import { deleteLocalFile } from '../../files/services/localFiles';
import { useUploadQueueStore, type Upload, type UploadRequest } from '../uploadQueueStore';
import { addUpload, belongsToEntity, isUnsent } from './queueRules';

export function getUploads(): Upload[] {
  return useUploadQueueStore.getState().uploads;
}

export function enqueueUpload(request: UploadRequest): void {
  useUploadQueueStore.setState(({ uploads, lastSequence }) => {
    const upload: Upload = {
      ...request,
      sequence: lastSequence + 1,
      state: 'waiting',
      attemptCount: 0,
      serverErrorCount: 0,
      errorCode: null,
      sentAtMs: null,
    };
    return { uploads: addUpload(uploads, upload), lastSequence: upload.sequence };
  });
}

/** Does nothing when the upload has been merged into a later one or removed. */
export function updateUpload({ sequence }: Upload, changes: Partial<Upload>): void {
  useUploadQueueStore.setState({
    uploads: getUploads().map((upload) =>
      upload.sequence === sequence ? { ...upload, ...changes } : upload,
    ),
  });
}

export function removeUploads(removedUploads: Upload[]): void {
  if (removedUploads.length === 0) return;
  useUploadQueueStore.setState({
    uploads: getUploads().filter((upload) => !removedUploads.includes(upload)),
  });
}

export function retryUpload(upload: Upload): void {
  updateUpload(upload, { state: 'waiting', serverErrorCount: 0, errorCode: null });
}

/** Drops the unsent uploads of an entity and of its children, with their files. */
export function discardUploads(fileStore: FileStore, entityId: string): void {
  const discardedUploads = getUploads().filter(
    (upload) => isUnsent(upload) && belongsToEntity(upload, entityId),
  );
  removeUploads(discardedUploads);
  for (const { file } of discardedUploads) {
    if (file) deleteLocalFile(fileStore, file);
  }
}
