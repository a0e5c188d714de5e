import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { z } from 'zod';

const DARK_BACKGROUND = '#0A0B0D';
const LIGHT_BACKGROUND = '#F3F4F6';
const CAMERA_PERMISSION_TEXT =
  'The camera scans the barcodes of your food and takes photos of your plate to estimate a meal.';

// Health Connect needs Android 8.
const MIN_ANDROID_SDK_VERSION = 26;
const HEALTH_CONNECT_PERMISSIONS = [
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
];

// A development build loads its code from `npm run dev:phone`, which supplies the addresses.
const DEVELOPMENT_DEFAULTS = {
  APP_BUNDLE_ID: 'com.example.workoutmeallog',
  APP_API_URL: 'https://example.com',
  APP_TERMS_URL: 'https://example.com/terms',
  APP_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  // Without any key, Android's map view crashes; with an invalid one it only shows no tiles.
  GOOGLE_MAPS_API_KEY: 'unset',
};

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  APP_BUNDLE_ID: z.string().min(1),
  APP_API_URL: httpsUrlSchema,
  APP_TERMS_URL: httpsUrlSchema,
  APP_PRIVACY_POLICY_URL: httpsUrlSchema,
  GOOGLE_MAPS_API_KEY: z.string().min(1),
  APPLE_TEAM_ID: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
});

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const { data: environment, error } = environmentSchema.safeParse({
  ...(isDevelopmentBuild && DEVELOPMENT_DEFAULTS),
  ...process.env,
});
if (error) throw new Error(`Invalid environment, see .env.example.\n${z.prettifyError(error)}`);

const config: ExpoConfig = {
  name: 'Workout Meal Log',
  slug: 'workout-meal-log',
  scheme: 'workoutmeallog',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: environment.APP_BUNDLE_ID,
    // Signs the Apple Watch target.
    appleTeamId: environment.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: environment.APP_BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // The log is health data, and a new phone restores it from the server.
    allowBackup: false,
    permissions: HEALTH_CONNECT_PERMISSIONS,
    // WRITE_EXTERNAL_STORAGE stays: below Android 10, expo-image-picker needs it for the camera.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    'expo-apple-authentication',
    'expo-background-task',
    'expo-iap',
    'expo-localization',
    'expo-sqlite',
    'expo-widgets',
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Your workouts with their routes and heart rate, your sleep and your weight are added to your log.',
        NSHealthUpdateUsageDescription:
          'The workouts, food and body measurements that you log are saved to Health.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission:
          'The coach estimates a meal from the photo of your plate that you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location gives the route, distance and pace of a run or ride while you record it.',
        // Recording starts in the foreground, so it continues without the "always" permission.
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/adaptive-icon.png',
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'notification_icon', path: './assets/adaptive-icon.png', type: 'small' }],
        },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: {
    apiUrl: new URL(environment.APP_API_URL).origin,
    termsUrl: environment.APP_TERMS_URL,
    privacyPolicyUrl: environment.APP_PRIVACY_POLICY_URL,
    eas: { projectId: environment.EAS_PROJECT_ID },
  },
};

/** expo-widgets always adds this entitlement, but the app sends only local notifications. */
function removePushEntitlement(appConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(appConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default removePushEntitlement(config);
