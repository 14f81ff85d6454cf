import type { FileStore } from '../../../services/device/fileStore';
import type { ApiClient } from '../../../services/http/apiClient';
import { ApiError } from '../../../services/http/ApiError';
import { uploadFile } from '../../files/services/fileService';
import type { Upload } from '../uploadQueueStore';

const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];

/**
 * `obsolete`: the entity has been deleted on the server.
 * `unavailable`: the failure says nothing about this request, so it is retried without limit.
 * `serverError`: the request itself may be the cause.
 */
export type UploadOutcome =
  { type: 'sent' | 'obsolete' | 'unavailable' | 'serverError' } | { type: 'rejected'; errorCode: string };

function classifyError(error: unknown, { method }: Upload): UploadOutcome {
  if (!(error instanceof ApiError)) return { type: 'serverError' };
  if (error.status === null || RETRYABLE_STATUSES.includes(error.status)) return { type: 'unavailable' };
  if (error.status >= 500) return { type: 'serverError' };
  if (error.status === 410) return { type: 'obsolete' };
  if (error.code === 'not_found' && method === 'DELETE') return { type: 'sent' };
  return { type: 'rejected', errorCode: error.code };
}

export async function sendUpload(
  api: ApiClient,
  fileStore: FileStore,
  upload: Upload,
): Promise<UploadOutcome> {
  const { method, url, body, file } = upload;
  try {
    if (file) await uploadFile(api, fileStore, { url, file, params: body });
    else await api.request({ method, url, data: body });
    return { type: 'sent' };
  } catch (error) {
    return classifyError(error, upload);
  }
}
