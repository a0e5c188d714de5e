/**
 * Everything that the app's own configuration requests, in alphabetical order. Gradle later adds
 * the permissions in the manifests of libraries, which cannot be seen without the Android SDK.
 */
export const ALLOWED_PERMISSIONS = {
  usageDescriptions: ['NSCameraUsageDescription'],
  backgroundModes: [],
  entitlements: ['com.apple.developer.applesignin'],
  androidPermissions: [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ],
};
