import type { IdGenerator } from '@tickover/mobile/src/services/device/idGenerator';

/** Returns the ID that `FakeIdGenerator` generates on its call number `callNumber`, counted from 1. */
export function getFakeId(callNumber: number): string {
  return `fa4e0000-0000-4000-8000-${String(callNumber).padStart(12, '0')}`;
}

export class FakeIdGenerator implements IdGenerator {
  private callCount = 0;

  generateId(): string {
    this.callCount += 1;
    return getFakeId(this.callCount);
  }
}
