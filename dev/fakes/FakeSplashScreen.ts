import type { SplashScreen } from '@tickover/mobile/src/services/device/splashScreen';

export class FakeSplashScreen implements SplashScreen {
  hideSplash(): void {}
}
