import type { DeviceFile } from './fileStore';

/** Each method resolves whether the user shares or cancels. */
export interface ShareSheet {
  /** The recipient sees `file.name`. */
  shareFile(file: DeviceFile): Promise<void>;
  shareLink(url: string, message: string): Promise<void>;
}
