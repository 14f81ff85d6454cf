import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Appearance } from './device/appearance';
import type { Billing } from './device/billing';
import type { Camera } from './device/camera';
import type { Clipboard } from './device/clipboard';
import type { Clock } from './device/clock';
import type { DocumentPicker } from './device/documentPicker';
import type { FileCache } from './device/fileCache';
import type { FileStore } from './device/fileStore';
import type { Haptics } from './device/haptics';
import type { IdGenerator } from './device/idGenerator';
import type { ImageEncoder } from './device/imageEncoder';
import type { KeyValueStore } from './device/keyValueStore';
import type { LinkOpener } from './device/linkOpener';
import type { Locator } from './device/locator';
import type { MapViewProps } from './device/mapView';
import type { NetworkMonitor } from './device/networkMonitor';
import type { Notifier } from './device/notifier';
import type { ObdTransport } from './device/obdTransport';
import type { PdfPrinter } from './device/pdfPrinter';
import type { PhotoPicker } from './device/photoPicker';
import type { ShareSheet } from './device/shareSheet';
import type { SmsComposer } from './device/smsComposer';
import type { SplashScreen } from './device/splashScreen';
import type { TokenStore } from './device/tokenStore';
import type { WakeLock } from './device/wakeLock';
import type { WebViewProps } from './device/webView';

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
  appearance: Appearance;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileCache: FileCache;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageEncoder: ImageEncoder;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  locator: Locator;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  obdTransport: ObdTransport;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  smsComposer: SmsComposer;
  splashScreen: SplashScreen;
  tokenStore: TokenStore;
  wakeLock: WakeLock;
  /** Null when the build has no Google Maps key, without which mounting the map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
}
