import type { WakeLock } from '@tickover/mobile/src/services/device/wakeLock';

export class FakeWakeLock implements WakeLock {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}
