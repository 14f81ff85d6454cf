import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { MS_PER_DAY } from '@tickover/contracts/common';

import type { FileStore } from '../../../services/device/fileStore';
import type { ApiClient } from '../../../services/http/apiClient';
import { useUploadQueueStore, type Upload } from '../uploadQueueStore';
import { listSendableUploads } from './queueRules';
import { sendUpload, type UploadOutcome } from './sendUpload';
import { discardUploads, getUploads, removeUploads, updateUpload } from './uploadQueue';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** After this many, the upload is shown as rejected, so that the user can retry or discard it. */
const MAX_SERVER_ERRORS = 8;
const SENT_RETENTION_MS = 30 * MS_PER_DAY;

interface RunnerDependencies {
  api: ApiClient;
  fileStore: FileStore;
  queryClient: QueryClient;
}

/** True once every cached query that shows a sent upload has been fetched since it was sent. */
function isRedundant(queryClient: QueryClient, { queryKeys, sentAtMs }: Upload): boolean {
  if (sentAtMs === null) return false;
  if (Date.now() - sentAtMs > SENT_RETENTION_MS) return true;
  return queryKeys
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .every(({ state }) => state.dataUpdatedAt >= sentAtMs);
}

function removeRedundantUploads(queryClient: QueryClient): void {
  removeUploads(getUploads().filter((upload) => isRedundant(queryClient, upload)));
}

async function refetchQueries(queryClient: QueryClient, { queryKeys }: Upload): Promise<void> {
  // A response that is already in transit does not include the upload.
  await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Sends the queue, one request at a time, whenever the phone is online. Returns the function that stops it. */
export function startUploadRunner({ api, fileStore, queryClient }: RunnerDependencies): () => void {
  /** The uploads that are waiting to be retried, keyed by `sequence`. */
  const backoffTimers = new Map<number, ReturnType<typeof setTimeout>>();
  let isSending = false;
  let isStopped = false;

  function scheduleRetry({ sequence, attemptCount }: Upload): void {
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
    const timer = setTimeout(() => {
      backoffTimers.delete(sequence);
      void sendNextUpload();
    }, delayMs);
    backoffTimers.set(sequence, timer);
  }

  function applyOutcome(upload: Upload, outcome: UploadOutcome): void {
    switch (outcome.type) {
      case 'sent':
        updateUpload(upload, { state: 'sent', sentAtMs: Date.now() });
        return void refetchQueries(queryClient, upload);
      case 'obsolete':
        discardUploads(fileStore, upload.entityId);
        return void refetchQueries(queryClient, upload);
      case 'rejected':
        // The server stored nothing, so a correction can be merged into this request.
        return updateUpload(upload, { state: 'rejected', errorCode: outcome.errorCode, attemptCount: 0 });
      case 'serverError':
        if (upload.serverErrorCount + 1 >= MAX_SERVER_ERRORS) {
          return updateUpload(upload, { state: 'rejected', errorCode: 'internal_error' });
        }
        updateUpload(upload, { serverErrorCount: upload.serverErrorCount + 1 });
        return scheduleRetry(upload);
      case 'unavailable':
        return scheduleRetry(upload);
    }
  }

  async function sendNextUpload(): Promise<void> {
    if (isSending || isStopped || !onlineManager.isOnline()) return;
    const upload = listSendableUploads(getUploads()).find(({ sequence }) => !backoffTimers.has(sequence));
    if (!upload) return;

    isSending = true;
    removeRedundantUploads(queryClient);
    updateUpload(upload, { attemptCount: upload.attemptCount + 1 });
    const outcome = await sendUpload(api, fileStore, upload);
    // The queue can belong to another account by now.
    if (isStopped) return;

    applyOutcome(upload, outcome);
    isSending = false;
    void sendNextUpload();
  }

  function restartWithoutBackoff(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer);
    backoffTimers.clear();
    void sendNextUpload();
  }

  const unsubscribeFunctions = [
    useUploadQueueStore.subscribe(() => void sendNextUpload()),
    onlineManager.subscribe(restartWithoutBackoff),
    focusManager.subscribe(restartWithoutBackoff),
  ];
  removeRedundantUploads(queryClient);
  void sendNextUpload();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    for (const timer of backoffTimers.values()) clearTimeout(timer);
  };
}
