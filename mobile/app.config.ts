import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';
import path from 'node:path';

import { version } from './package.json';

const APPLICATION_ID = 'uk.co.tickover.app';

// Native resources are compiled before any JavaScript runs, so these repeat src/constants/theme.ts.
const SPLASH_BACKGROUND_COLOUR = '#0C1F5C';
const ACCENT_COLOUR = '#2563EB';

const USAGE_DESCRIPTIONS = {
  bluetooth: "Tickover uses Bluetooth to read your car's fault codes and live data from an OBD-II adapter.",
  camera: 'Tickover uses the camera to photograph receipts, accident damage and cars you are selling.',
  location:
    'Tickover uses your location to find garages, fuel and recovery near you, and to record where an incident happened.',
  photos: 'Tickover adds the photos you choose to your records, accident reports and listings.',
};

/** What the server stores about an account. The stores' privacy forms must list the same. */
const COLLECTED_DATA_TYPES = [
  'CoarseLocation', // A listing's postcode
  'Contacts', // Emergency contacts, witnesses and other drivers
  'EmailAddress',
  'EmailsOrTextMessages', // Enquiries to sellers
  'Name',
  'OtherFinancialInfo', // Running costs
  'OtherUserContent', // Vehicles, records, recordings, incidents and questions
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation', // An incident's position
  'PurchaseHistory',
  'UserID',
];

/** The reasons that the libraries declare, repeated because Apple does not read a static library's manifest. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** The last Android API level that needs each permission. */
const MAX_SDK_VERSIONS: Record<string, string> = {
  'android.permission.BLUETOOTH': '30',
  'android.permission.BLUETOOTH_ADMIN': '30',
  // expo-image-picker requires it to open the camera.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
};

/** Narrows what the libraries request. Applied before their plugins, so that it edits the manifest after them. */
function withMinimalAndroidPermissions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    // react-native-ble-plx repeats expo-location's permissions here, and Google Play rejects duplicates.
    delete manifest['uses-permission-sdk-23'];

    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const maxSdkVersion = MAX_SDK_VERSIONS[attributes['android:name']];
      if (maxSdkVersion === undefined) continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': maxSdkVersion,
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return modConfig;
  });
}

/** expo-notifications always adds the push entitlement, and reminders are local notifications. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves assets against projectRoot, which is dev/ for the development build.
  const getAssetPath = (fileName: string) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const buildNumber = process.env.BUILD_NUMBER || '1';

  const config: ExpoConfig = {
    name: 'Tickover',
    slug: 'tickover',
    scheme: 'tickover',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      privacyManifests: PRIVACY_MANIFEST,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'en-GB',
        // The Ionicons pod copies the file into the bundle; this entry registers it at launch.
        UIAppFonts: ['Ionicons.ttf'],
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground.png'),
        backgroundImage: getAssetPath('adaptive-icon-background.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      },
      // The Play Billing Library adds it during the Gradle build; listing it makes it visible to a prebuild.
      permissions: ['com.android.vending.BILLING'],
      // Declared by Expo's template or a library, and unused by the app.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    plugins: [
      'expo-background-task',
      [
        'expo-camera',
        {
          cameraPermission: USAGE_DESCRIPTIONS.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: USAGE_DESCRIPTIONS.camera,
          photosPermission: USAGE_DESCRIPTIONS.photos,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOUR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: SPLASH_BACKGROUND_COLOUR,
        },
      ],
      [
        'react-native-ble-plx',
        { bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth, neverForLocation: true },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    experiments: { reactCompiler: true },
    extra: {
      apiUrl: process.env.API_URL,
      privacyUrl: process.env.PRIVACY_URL,
      termsUrl: process.env.TERMS_URL,
      hasIosMapsKey: Boolean(iosGoogleMapsApiKey),
      hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
    },
  };
  return withoutPushEntitlement(withMinimalAndroidPermissions(config));
}
