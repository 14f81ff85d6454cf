import {
  MAX_IMPORT_BYTES,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
} from '@tickover/contracts/imports';

import type { PickedDocument } from '../../../services/device/documentPicker';
import type { FileStore } from '../../../services/device/fileStore';
import type { ApiClient } from '../../../services/http/apiClient';
import { ApiError } from '../../../services/http/ApiError';
import { MULTIPART_REQUEST } from '../../files/services/fileService';

export interface ImportRequest {
  vehicleId: string;
  document: PickedDocument;
  options: ImportOptions;
}

async function postDocument<Body>(
  api: ApiClient,
  fileStore: FileStore,
  collection: string,
  request: ImportRequest,
) {
  const { vehicleId, document, options } = request;
  if ((document.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
    throw new ApiError(`File is too large: sizeBytes=${document.sizeBytes}`, 413, 'file_too_large');
  }

  const url = `/v1/vehicles/${vehicleId}/${collection}`;
  const params = { ...options, columns: options.columns?.join(',') };
  const response = await api.post<Body>(url, await fileStore.createFormData(document), {
    ...MULTIPART_REQUEST,
    params,
  });
  return response.data;
}

export function previewImport(api: ApiClient, fileStore: FileStore, request: ImportRequest) {
  return postDocument<ImportPreview>(api, fileStore, 'import-previews', request);
}

export function importRecords(api: ApiClient, fileStore: FileStore, request: ImportRequest) {
  return postDocument<ImportResult>(api, fileStore, 'imports', request);
}
