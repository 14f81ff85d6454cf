import type { DeviceFile } from '@tickover/mobile/src/services/device/fileStore';
import type { ShareSheet } from '@tickover/mobile/src/services/device/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: DeviceFile[] = [];
  readonly sharedLinks: { url: string; message: string }[] = [];

  async shareFile(file: DeviceFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareLink(url: string, message: string): Promise<void> {
    this.sharedLinks.push({ url, message });
  }
}
