import type { Services } from '@tickover/mobile/src/services/services';

import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakeObdTransport } from './FakeObdTransport';
import { FakeSplashScreen } from './FakeSplashScreen';
import { FakeTokenStore } from './FakeTokenStore';

/** `satisfies` keeps each fake's own type, so that callers can reach its controls. */
export function createFakeServices() {
  return {
    config: {
      apiUrl: 'https://api.tickover.example',
      privacyUrl: 'https://tickover.example/privacy',
      termsUrl: 'https://tickover.example/terms',
      appVersion: '1.0.0',
    },
    billing: new FakeBilling(),
    clock: new FakeClock(),
    haptics: new FakeHaptics(),
    keyValueStore: new FakeKeyValueStore(),
    linkOpener: new FakeLinkOpener(),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    obdTransport: new FakeObdTransport(),
    splashScreen: new FakeSplashScreen(),
    tokenStore: new FakeTokenStore(),
  } satisfies Services;
}
