import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfig } from '../services/CoreServices';

const appConfigSchema = z.object({
  apiUrl: z.string(),
  termsUrl: z.string(),
  privacyPolicyUrl: z.string(),
});

/** Reads the addresses that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
