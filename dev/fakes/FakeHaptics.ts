import type { Haptics } from '@tickover/mobile/src/services/device/haptics';

export class FakeHaptics implements Haptics {
  playSuccess(): void {}

  playError(): void {}
}
