import type { Haptics } from '@tickover/mobile/src/services/device/haptics';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: ('success' | 'error')[] = [];

  playSuccess(): void {
    this.playedFeedback.push('success');
  }

  playError(): void {
    this.playedFeedback.push('error');
  }
}
