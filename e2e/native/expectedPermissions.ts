// Every permission of the release builds, with its reason. A feature that needs another adds it here.

export const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION', // Nearby services
  'android.permission.ACCESS_FINE_LOCATION', // An incident's position, and Bluetooth scans up to Android 11
  'android.permission.ACCESS_NETWORK_STATE', // Offline detection
  'android.permission.ACCESS_WIFI_STATE', // Offline detection
  'android.permission.BLUETOOTH', // The OBD-II adapter, up to Android 11
  'android.permission.BLUETOOTH_ADMIN', // The OBD-II adapter, up to Android 11
  'android.permission.BLUETOOTH_CONNECT', // The OBD-II adapter
  'android.permission.BLUETOOTH_SCAN', // The OBD-II adapter
  'android.permission.CAMERA', // Photos of receipts, accidents and listings
  'android.permission.INTERNET', // The API
  'android.permission.POST_NOTIFICATIONS', // Reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders after a restart
  'android.permission.VIBRATE', // Haptics
  'android.permission.WRITE_EXTERNAL_STORAGE', // The system camera, up to Android 9
  'com.android.vending.BILLING', // Checks and subscriptions
];

export const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription', // The OBD-II adapter
  'NSCameraUsageDescription', // Photos of receipts, accidents and listings
  'NSLocalNetworkUsageDescription', // expo-dev-client, whose build phase removes it from a release
  'NSLocationWhenInUseUsageDescription', // Nearby services and an incident's position
  'NSPhotoLibraryUsageDescription', // App Store review requires it of an app that links expo-image-picker
];

export const EXPECTED_IOS_BACKGROUND_MODES = [
  'fetch', // Always added by expo-task-manager
  'processing', // The reminder refresh task
];
