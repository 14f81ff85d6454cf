import type { LinkOpener } from '@tickover/mobile/src/services/device/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  hasOpenedSettings = false;
  /** When false, `openUrl` rejects, as on a device with no app for the URL. */
  canOpenUrls = true;

  async openUrl(url: string): Promise<void> {
    if (!this.canOpenUrls) throw new Error(`No app can open url=${url}`);
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
