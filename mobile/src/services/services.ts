import type { AxiosAdapter } from 'axios';

import type { Billing } from './device/billing';
import type { Clock } from './device/clock';
import type { Haptics } from './device/haptics';
import type { KeyValueStore } from './device/keyValueStore';
import type { LinkOpener } from './device/linkOpener';
import type { NetworkMonitor } from './device/networkMonitor';
import type { Notifier } from './device/notifier';
import type { ObdTransport } from './device/obdTransport';
import type { SplashScreen } from './device/splashScreen';
import type { TokenStore } from './device/tokenStore';

export interface AppConfig {
  apiUrl: string;
  privacyUrl: string;
  termsUrl: string;
  appVersion: string;
}

/** Everything outside the JavaScript process. An entry point builds it and passes it to `<App>`. */
export interface Services {
  config: AppConfig;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  billing: Billing;
  clock: Clock;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  obdTransport: ObdTransport;
  splashScreen: SplashScreen;
  tokenStore: TokenStore;
}
