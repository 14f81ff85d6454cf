import type { Locator, PositionResult } from '@tickover/mobile/src/services/device/locator';
import type { PermissionStatus } from '@tickover/mobile/src/services/device/permission';

const READING_TOWN_CENTRE = { lat: 51.4551, lng: -0.9722, accuracyMetres: 12 };

export class FakeLocator implements Locator {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The status that the system prompt sets. The prompt appears only while the status is `undetermined`. */
  promptResult: PermissionStatus = 'granted';
  /** Returned while the permission is granted. A promise controls when the result arrives. */
  result: PositionResult | Promise<PositionResult> = { status: 'found', position: READING_TOWN_CENTRE };

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async getPosition(): Promise<PositionResult> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus === 'granted' ? this.result : { status: 'denied' };
  }
}
