import type { QueryKey } from '@tanstack/react-query';
import type { StoredFile } from '@tickover/contracts/files';

import { createPersistedStore } from '../../store/createPersistedStore';

/** What a feature says about a change. It is persisted, so it holds only JSON values. */
export interface UploadTarget {
  /** The entity type, such as `record`. */
  kind: string;
  entityId: string;
  /** The entity that owns this one. Its earlier uploads are sent first, and deleting it drops this upload. */
  parentId?: string;
  /** Names the entity on the Uploads screen, in the user's words. */
  label: string;
  url: string;
  /** The queries to refetch once the server has the change. */
  queryKeys: QueryKey[];
  /** The screen on which the user can correct a rejected upload. */
  editRoute?: { name: string; params?: object };
}

export interface UploadRequest extends UploadTarget {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Sent as JSON, or as the query string when there is a `file`. */
  body?: object;
  file?: StoredFile;
}

export interface Upload extends UploadRequest {
  /** Changes when a later save is merged in, so that the response to the earlier body is ignored. */
  sequence: number;
  /** A `sent` upload is kept until the cached queries include it. */
  state: 'waiting' | 'rejected' | 'sent';
  /** Counted when a request starts. */
  attemptCount: number;
  serverErrorCount: number;
  errorCode: string | null;
  /** From `Date.now()`, because it is compared with TanStack Query's `dataUpdatedAt`. */
  sentAtMs: number | null;
}

export const useUploadQueueStore = createPersistedStore<{ uploads: Upload[]; lastSequence: number }>({
  name: 'uploadQueue',
  version: 1,
  initialState: { uploads: [], lastSequence: 0 },
});
