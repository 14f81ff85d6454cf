import type { FileCache } from '@tickover/mobile/src/services/device/fileCache';

export class FakeFileCache implements FileCache {
  wasCleared = false;

  async clearCache(): Promise<void> {
    this.wasCleared = true;
  }
}
