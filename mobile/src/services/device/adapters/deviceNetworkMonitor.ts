import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google address. The app must call no host but its API.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown. That counts as online, so that requests are attempted.
    addListener: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
