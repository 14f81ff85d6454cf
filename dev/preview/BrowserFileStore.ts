import type { DeviceFile } from '@tickover/mobile/src/services/device/fileStore';

import { decodeDataUri } from '../fakes/dataUri';
import { FakeFileStore } from '../fakes/FakeFileStore';

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in localStorage, so that they survive a page load, and transfers their real bytes. */
export class BrowserFileStore extends FakeFileStore {
  constructor() {
    super(localStorage);
  }

  override async downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed: url=${url}, status=${response.status}`);
    await this.importFile(await readDataUri(await response.blob()), path);
  }

  override async createFormData({ uri, name, contentType }: DeviceFile): Promise<FormData> {
    const formData = new FormData();
    formData.append('file', new Blob([decodeDataUri(uri)], { type: contentType }), name);
    return formData;
  }
}
