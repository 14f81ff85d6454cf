import type { StoredFile } from '@tickover/contracts/files';

import type { FileStore } from '../../../services/device/fileStore';
import type { ApiClient } from '../../../services/http/apiClient';
import { ApiError } from '../../../services/http/ApiError';
import type { Services } from '../../../services/services';
import { useSessionStore } from '../../../store/sessionStore';
import { getLocalPath, type FileReference } from './localFiles';

const PRINTED_PHOTO_DIMENSION_PX = 1024;

/** The axios options of a request whose body is FormData. The platform adds the boundary. */
export const MULTIPART_REQUEST = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: 180_000 };

interface FileUpload {
  url: string;
  file: StoredFile;
  params?: object;
}

/** The route that serves a file to its owner. */
export function getFileApiPath(fileId: string): string {
  return `/v1/files/${fileId}`;
}

/** Sends this phone's copy of `file` with PUT. Repeating the request stores nothing more. */
export async function uploadFile(api: ApiClient, fileStore: FileStore, upload: FileUpload): Promise<void> {
  const { url, file, params } = upload;
  const { name, contentType, takenAt, addedAt } = file;
  const path = getLocalPath(file);
  // React Native reports an unreadable part as a network error, which would be retried without limit.
  if (!fileStore.hasFile(path)) throw new ApiError(`File not found: path=${path}`, 400, 'local_file_missing');

  const formData = await fileStore.createFormData({ uri: fileStore.getUri(path), name, contentType });
  await api.put(url, formData, { ...MULTIPART_REQUEST, params: { takenAt, addedAt, ...params } });
}

/** Saves the response to an authenticated GET at `path`, without holding it in memory. */
export function downloadFile({ fileStore, config }: Services, apiPath: string, path: string): Promise<void> {
  const headers = { Authorization: `Bearer ${useSessionStore.getState().token}` };
  return fileStore.downloadFile(config.apiUrl + apiPath, path, headers);
}

/** Returns the URI of this phone's copy of the user's own file, and downloads it first if there is none. */
export async function ensureLocalFile(services: Services, file: FileReference): Promise<string> {
  const path = getLocalPath(file);
  if (!services.fileStore.hasFile(path)) await downloadFile(services, getFileApiPath(file.id), path);
  return services.fileStore.getUri(path);
}

/** Returns a downscaled `data:` URI for a PDF. Rejects when the photo is not on the phone and it is offline. */
export async function readPhotoDataUri(services: Services, fileId: string): Promise<string> {
  const uri = await ensureLocalFile(services, { id: fileId, contentType: 'image/jpeg' });
  const base64 = await services.imageEncoder.encodeBase64Jpeg(uri, PRINTED_PHOTO_DIMENSION_PX);
  return `data:image/jpeg;base64,${base64}`;
}
