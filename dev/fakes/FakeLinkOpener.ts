import type { LinkOpener } from '@tickover/mobile/src/services/device/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {}
}
