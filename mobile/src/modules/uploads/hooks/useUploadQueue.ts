import type { StoredFile } from '@tickover/contracts/files';

import { useServices } from '../../../services/ServicesContext';
import { getFileApiPath } from '../../files/services/fileService';
import { deleteLocalFile } from '../../files/services/localFiles';
import { discardUploads, enqueueUpload } from '../services/uploadQueue';
import type { UploadTarget } from '../uploadQueueStore';

export const FILE_UPLOAD_KIND = 'file';

interface SaveRequest extends UploadTarget {
  /** A POST must carry the client-generated ID in `body`. */
  method: 'POST' | 'PUT' | 'PATCH';
  body: object;
}

interface FileTarget extends Omit<UploadTarget, 'kind' | 'entityId'> {
  file: StoredFile;
  parentId: string;
}

/** Each function stores the change on the phone and returns at once, online or not. */
export function useUploadQueue() {
  const { fileStore } = useServices();

  function queueSave(request: SaveRequest): void {
    enqueueUpload(request);
  }

  /** `files` are the entity's attachments, whose copies on this phone are deleted. */
  function queueDelete({ files = [], ...target }: UploadTarget & { files?: StoredFile[] }): void {
    discardUploads(fileStore, target.entityId);
    enqueueUpload({ ...target, method: 'DELETE' });
    for (const file of files) deleteLocalFile(fileStore, file);
  }

  /** `params` are added to the query string. */
  function queueFile({ params, ...target }: FileTarget & { params?: object }): void {
    enqueueUpload({
      ...target,
      kind: FILE_UPLOAD_KIND,
      entityId: target.file.id,
      method: 'PUT',
      body: params,
    });
  }

  function queueFileDelete({ file, ...target }: Omit<FileTarget, 'url'>): void {
    const url = getFileApiPath(file.id);
    queueDelete({ ...target, kind: FILE_UPLOAD_KIND, entityId: file.id, url, files: [file] });
  }

  return { queueSave, queueDelete, queueFile, queueFileDelete };
}
