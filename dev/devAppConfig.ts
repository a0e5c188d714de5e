import type { AppConfig } from '@workout-meal-log/mobile/src/services/CoreServices';

export function createDevAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
  };
}
