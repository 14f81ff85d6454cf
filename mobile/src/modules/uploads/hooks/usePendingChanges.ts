import type { StoredFile } from '@tickover/contracts/files';
import { useShallow } from 'zustand/react/shallow';

import {
  applyPendingChanges,
  listPendingChanges,
  type PendingChange,
  type PendingChangeFilter,
} from '../services/pendingChanges';
import { belongsToEntity, isUnsent } from '../services/queueRules';
import { useUploadQueueStore, type Upload } from '../uploadQueueStore';
import { FILE_UPLOAD_KIND } from './useUploadQueue';

function useUploads(isMatch: (upload: Upload) => boolean): Upload[] {
  return useUploadQueueStore(useShallow(({ uploads }) => uploads.filter(isMatch)));
}

/** Returns the changes to lay over a query's data with `applyPendingChanges`. */
export function usePendingChanges<Body>(filter: PendingChangeFilter): PendingChange<Body>[] {
  const uploads = useUploads(({ kind }) => kind === filter.kind);
  return listPendingChanges<Body>(uploads, filter);
}

/** Returns a parent's cached files with the queued additions and deletions applied. */
export function useFilesWithPending(
  parentId: string,
  files: StoredFile[],
  dataUpdatedAt: number,
): StoredFile[] {
  const changes = usePendingChanges({ kind: FILE_UPLOAD_KIND, parentId, dataUpdatedAt });
  return applyPendingChanges(files, changes, ({ file }) => file);
}

/** Returns the waiting and rejected uploads of an entity and its children, or of every entity. */
export function useUnsentUploads(entityId?: string): Upload[] {
  return useUploads(
    (upload) => isUnsent(upload) && (entityId === undefined || belongsToEntity(upload, entityId)),
  );
}
