import { systemClock } from '@tickover/mobile/src/services/device/clock';
import type { Services } from '@tickover/mobile/src/services/services';

import { createFakeServices } from '../fakes/createFakeServices';
import { BrowserFileStore } from './BrowserFileStore';
import { browserKeyValueStore, browserTokenStore } from './browserStorage';
import { encodeJpeg } from './encodeJpeg';
import { readApiUrl } from './previewUrl';
import { PreviewWebView } from './PreviewWebView';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

/** The in-memory fakes, except where a browser has the real thing: storage, connectivity, time and UUIDs. */
export function createPreviewServices() {
  const fakeServices = createFakeServices();
  // The fake is reset by each page load, which would otherwise repeat the permission prompt.
  fakeServices.notifier.permissionStatus = 'granted';
  fakeServices.photoPicker.source.encodePhoto = encodeJpeg;

  const updateConnectivity = () => fakeServices.networkMonitor.setOnline(navigator.onLine);
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);

  return {
    ...fakeServices,
    config: { ...fakeServices.config, apiUrl: readApiUrl(window.location.href) },
    clock: systemClock,
    fileStore: new BrowserFileStore(),
    idGenerator: { generateId: () => crypto.randomUUID() },
    keyValueStore: browserKeyValueStore,
    tokenStore: browserTokenStore,
    WebView: PreviewWebView,
  } satisfies Services;
}
