import { createDeviceBilling } from './device/adapters/deviceBilling';
import { createDeviceHaptics } from './device/adapters/deviceHaptics';
import { createDeviceKeyValueStore } from './device/adapters/deviceKeyValueStore';
import { createDeviceLinkOpener } from './device/adapters/deviceLinkOpener';
import { createDeviceNetworkMonitor } from './device/adapters/deviceNetworkMonitor';
import { createDeviceNotifier } from './device/adapters/deviceNotifier';
import { createDeviceObdTransport } from './device/adapters/deviceObdTransport';
import { createDeviceSplashScreen } from './device/adapters/deviceSplashScreen';
import { createDeviceTokenStore } from './device/adapters/deviceTokenStore';
import { systemClock } from './device/clock';
import type { AppConfig, Services } from './services';

/** Builds the real adapters. Only entry points import this file, because it loads every native module. */
export function createDeviceServices(config: AppConfig): Services {
  const keyValueStore = createDeviceKeyValueStore();

  return {
    config,
    billing: createDeviceBilling(),
    clock: systemClock,
    haptics: createDeviceHaptics(),
    keyValueStore,
    linkOpener: createDeviceLinkOpener(),
    networkMonitor: createDeviceNetworkMonitor(),
    notifier: createDeviceNotifier(systemClock, keyValueStore),
    obdTransport: createDeviceObdTransport(),
    splashScreen: createDeviceSplashScreen(),
    tokenStore: createDeviceTokenStore(),
  };
}
