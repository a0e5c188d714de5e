/**
 * Everything that the app's own configuration requests, in alphabetical order. Gradle later adds
 * the permissions in the manifests of libraries, which cannot be seen without the Android SDK.
 */
export const ALLOWED_PERMISSIONS = {
  usageDescriptions: [
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    // For the development client.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  // Only Android runs a background task, but expo-background-task adds `processing` on iOS.
  backgroundModes: ['audio', 'fetch', 'location', 'processing'],
  entitlements: [
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.background-delivery',
    'com.apple.security.application-groups',
  ],
  androidPermissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
    'android.permission.health.READ_DISTANCE',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_EXERCISE_ROUTES',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
    'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_WEIGHT',
    'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
    'android.permission.health.WRITE_BODY_FAT',
    'android.permission.health.WRITE_DISTANCE',
    'android.permission.health.WRITE_EXERCISE',
    'android.permission.health.WRITE_NUTRITION',
    'android.permission.health.WRITE_WEIGHT',
    'com.android.vending.BILLING',
  ],
};
