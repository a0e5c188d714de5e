import type { AppConfig } from '@workout-meal-log/mobile/src/services/CoreServices';

export const DEV_BUNDLE_ID = 'com.example.workoutmeallog';

export function createDevAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
  };
}
