import type { DeviceFile, FileStore } from '@tickover/mobile/src/services/device/fileStore';

import { encodeDataUri } from './dataUri';

export class FakeFileStore implements FileStore {
  /** When false, `downloadFile` rejects. */
  canDownload = true;

  /** `files` maps each path to a data URI. */
  constructor(readonly files: Record<string, string> = {}) {}

  getUri(path: string): string {
    return this.files[path] ?? `missing:${path}`;
  }

  hasFile(path: string): boolean {
    return path in this.files;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.files[path] = sourceUri;
  }

  async downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void> {
    if (!headers.Authorization) throw new Error(`Download has no Authorization header: url=${url}`);
    if (!this.canDownload) throw new Error(`Download failed: url=${url}`);
    this.files[path] = encodeDataUri(url, 'text/plain');
  }

  deleteFile(path: string): void {
    delete this.files[path];
  }

  deleteDirectory(directoryPath: string): void {
    for (const path of Object.keys(this.files)) {
      if (path.startsWith(`${directoryPath}/`)) this.deleteFile(path);
    }
  }

  async createFormData(file: DeviceFile): Promise<FormData> {
    const formData = new FormData();
    formData.append('file', file.uri);
    return formData;
  }
}
