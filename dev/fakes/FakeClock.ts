import type { Clock } from '@tickover/mobile/src/services/device/clock';

/** Follows the system time until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTimeMs: number | null = null;

  getNow(): Date {
    return new Date(this.fixedTimeMs ?? Date.now());
  }

  setNow(now: Date | string): void {
    this.fixedTimeMs = new Date(now).getTime();
  }
}
