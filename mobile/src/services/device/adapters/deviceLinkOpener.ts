import { Linking } from 'react-native';

import type { LinkOpener } from '../linkOpener';

export function createDeviceLinkOpener(): LinkOpener {
  return {
    // `canOpenURL` is not called first: it returns false for schemes that the app's manifest does not list.
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
