// Every permission of the release builds, with its reason. A feature that needs another adds it here.

export const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Offline detection
  'android.permission.ACCESS_WIFI_STATE', // Offline detection
  'android.permission.INTERNET', // The API
  'android.permission.POST_NOTIFICATIONS', // Reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders after a restart
  'android.permission.VIBRATE', // Haptics
];

export const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSLocalNetworkUsageDescription', // expo-dev-client, whose build phase removes it from a release
];

export const EXPECTED_IOS_BACKGROUND_MODES = [
  'fetch', // Always added by expo-task-manager
  'processing', // The reminder refresh task
];
