/**
 * Everything that the app's own configuration requests, in alphabetical order. Gradle later adds
 * the permissions in the manifests of libraries, which cannot be seen without the Android SDK.
 */
export const ALLOWED_PERMISSIONS = {
  usageDescriptions: [
    'NSCameraUsageDescription',
    // For the development client.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  backgroundModes: ['audio', 'fetch', 'location'],
  entitlements: ['com.apple.developer.applesignin', 'com.apple.security.application-groups'],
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
    'com.android.vending.BILLING',
  ],
};
