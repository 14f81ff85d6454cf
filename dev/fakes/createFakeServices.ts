import type { Services } from '@tickover/mobile/src/services/services';

import { FakeAppearance } from './FakeAppearance';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './FakeCamera';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileCache } from './FakeFileCache';
import { FakeFileStore } from './FakeFileStore';
import { FakeHaptics } from './FakeHaptics';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeImageEncoder } from './FakeImageEncoder';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeLocator } from './FakeLocator';
import { FakeMapView } from './FakeMapView';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakeObdTransport } from './FakeObdTransport';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoSource } from './FakePhotoSource';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSmsComposer } from './FakeSmsComposer';
import { FakeSplashScreen } from './FakeSplashScreen';
import { FakeTokenStore } from './FakeTokenStore';
import { FakeWakeLock } from './FakeWakeLock';
import { FakeWebView } from './FakeWebView';

/** `satisfies` keeps each fake's own type, so that callers can reach its controls. */
export function createFakeServices() {
  const clock = new FakeClock();
  const photoSource = new FakePhotoSource();

  return {
    config: {
      apiUrl: 'https://api.tickover.example',
      privacyUrl: 'https://tickover.example/privacy',
      termsUrl: 'https://tickover.example/terms',
      appVersion: '1.0.0',
    },
    appearance: new FakeAppearance(),
    billing: new FakeBilling(),
    camera: new FakeCamera(clock, photoSource),
    clipboard: new FakeClipboard(),
    clock,
    documentPicker: new FakeDocumentPicker(),
    fileCache: new FakeFileCache(),
    fileStore: new FakeFileStore(),
    haptics: new FakeHaptics(),
    idGenerator: new FakeIdGenerator(),
    imageEncoder: new FakeImageEncoder(),
    keyValueStore: new FakeKeyValueStore(),
    linkOpener: new FakeLinkOpener(),
    locator: new FakeLocator(),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    obdTransport: new FakeObdTransport(),
    pdfPrinter: new FakePdfPrinter(),
    photoPicker: new FakePhotoPicker(clock, photoSource),
    shareSheet: new FakeShareSheet(),
    smsComposer: new FakeSmsComposer(),
    splashScreen: new FakeSplashScreen(),
    tokenStore: new FakeTokenStore(),
    wakeLock: new FakeWakeLock(),
    MapView: FakeMapView as Services['MapView'],
    WebView: FakeWebView,
  } satisfies Services;
}
