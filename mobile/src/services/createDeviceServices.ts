import { createDeviceAppearance } from './device/adapters/deviceAppearance';
import { createDeviceBilling } from './device/adapters/deviceBilling';
import { createDeviceCamera } from './device/adapters/deviceCamera';
import { createDeviceClipboard } from './device/adapters/deviceClipboard';
import { createDeviceDocumentPicker } from './device/adapters/deviceDocumentPicker';
import { createDeviceFileCache } from './device/adapters/deviceFileCache';
import { createDeviceFileStore } from './device/adapters/deviceFileStore';
import { createDeviceHaptics } from './device/adapters/deviceHaptics';
import { createDeviceIdGenerator } from './device/adapters/deviceIdGenerator';
import { createDeviceImageEncoder } from './device/adapters/deviceImageEncoder';
import { createDeviceKeyValueStore } from './device/adapters/deviceKeyValueStore';
import { createDeviceLinkOpener } from './device/adapters/deviceLinkOpener';
import { createDeviceLocator } from './device/adapters/deviceLocator';
import { DeviceMapView } from './device/adapters/DeviceMapView';
import { createDeviceNetworkMonitor } from './device/adapters/deviceNetworkMonitor';
import { createDeviceNotifier } from './device/adapters/deviceNotifier';
import { createDeviceObdTransport } from './device/adapters/deviceObdTransport';
import { createDevicePdfPrinter } from './device/adapters/devicePdfPrinter';
import { createDevicePhotoPicker } from './device/adapters/devicePhotoPicker';
import { createDeviceShareSheet } from './device/adapters/deviceShareSheet';
import { createDeviceSmsComposer } from './device/adapters/deviceSmsComposer';
import { createDeviceSplashScreen } from './device/adapters/deviceSplashScreen';
import { createDeviceTokenStore } from './device/adapters/deviceTokenStore';
import { createDeviceWakeLock } from './device/adapters/deviceWakeLock';
import { DeviceWebView } from './device/adapters/DeviceWebView';
import { systemClock } from './device/clock';
import { hasGoogleMapsKey } from './readAppConfig';
import type { AppConfig, Services } from './services';

/** Builds the real adapters. Only entry points import this file, because it loads every native module. */
export function createDeviceServices(config: AppConfig): Services {
  const keyValueStore = createDeviceKeyValueStore();

  return {
    config,
    appearance: createDeviceAppearance(),
    billing: createDeviceBilling(),
    camera: createDeviceCamera(systemClock),
    clipboard: createDeviceClipboard(),
    clock: systemClock,
    documentPicker: createDeviceDocumentPicker(),
    fileCache: createDeviceFileCache(),
    fileStore: createDeviceFileStore(),
    haptics: createDeviceHaptics(),
    idGenerator: createDeviceIdGenerator(),
    imageEncoder: createDeviceImageEncoder(),
    keyValueStore,
    linkOpener: createDeviceLinkOpener(),
    locator: createDeviceLocator(),
    networkMonitor: createDeviceNetworkMonitor(),
    notifier: createDeviceNotifier(systemClock, keyValueStore),
    obdTransport: createDeviceObdTransport(),
    pdfPrinter: createDevicePdfPrinter(),
    photoPicker: createDevicePhotoPicker(systemClock),
    shareSheet: createDeviceShareSheet(),
    smsComposer: createDeviceSmsComposer(),
    splashScreen: createDeviceSplashScreen(),
    tokenStore: createDeviceTokenStore(),
    wakeLock: createDeviceWakeLock(),
    MapView: hasGoogleMapsKey() ? DeviceMapView : null,
    WebView: DeviceWebView,
  };
}
