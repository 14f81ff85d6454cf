import { addMinutes } from 'date-fns/addMinutes';

import type { Clock } from '../src/services/clock';

/** Starts at noon UTC on 8 January 2027 and moves only when told to. */
export class TestClock implements Clock {
  private currentTime = new Date('2027-01-08T12:00:00Z');

  now(): Date {
    return this.currentTime;
  }

  setTime(isoInstant: string): void {
    this.currentTime = new Date(isoInstant);
  }

  advanceMinutes(minuteCount: number): void {
    this.currentTime = addMinutes(this.currentTime, minuteCount);
  }
}
