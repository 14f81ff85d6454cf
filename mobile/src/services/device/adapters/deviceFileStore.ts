import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFile, FileStore } from '../fileStore';

declare global {
  /** React Native's FormData streams a part from its `uri`. */
  interface FormData {
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function importFile(sourceUri: string, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
}

/** Downloads into the cache first, because Android leaves a partial file when a download fails. */
async function downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void> {
  const temporaryFile = new File(Paths.cache, Paths.basename(path));
  await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
  await importFile(temporaryFile.uri, path);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function createFormData({ uri, name, contentType }: DeviceFile): Promise<FormData> {
  const formData = new FormData();
  formData.append('file', { uri, name, type: contentType });
  return formData;
}

export function createDeviceFileStore(): FileStore {
  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    importFile,
    downloadFile,
    deleteFile: (path) => deleteEntry(getFile(path)),
    deleteDirectory: (path) => deleteEntry(new Directory(Paths.document, path)),
    createFormData,
  };
}
