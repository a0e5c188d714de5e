import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { StoreServices } from '../../services/StoreServices';
import { requireVariablesTogether } from '../variableGroup';
import { type AppStoreConfig, createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier, type GooglePlayConfig } from './googlePlayVerifier';

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY_FILE: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE_FILES: z.string().min(1),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().min(1),
  GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: z.email(),
});

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

export const storeEnvironmentSchema = z
  .object({ ...appStoreSchema.shape, ...googlePlaySchema.shape })
  .partial()
  .superRefine(requireVariablesTogether(appStoreSchema))
  .superRefine(requireVariablesTogether(googlePlaySchema));

interface StoreEnvironment extends z.infer<typeof storeEnvironmentSchema> {
  APP_BUNDLE_ID: string;
  PUBLIC_URL: string;
}

function readAppStoreConfig(environment: StoreEnvironment): AppStoreConfig | null {
  const { data: variables } = appStoreSchema.safeParse(environment);
  if (!variables) return null;
  const certificatePaths = variables.APP_STORE_ROOT_CERTIFICATE_FILES.split(',');
  return {
    bundleId: environment.APP_BUNDLE_ID,
    appId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: readFileSync(variables.APP_STORE_PRIVATE_KEY_FILE, 'utf8'),
    rootCertificates: certificatePaths.map((filePath) => readFileSync(filePath)),
    checksRevocation: true,
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  };
}

function readGooglePlayConfig(environment: StoreEnvironment): GooglePlayConfig | null {
  const { data: variables } = googlePlaySchema.safeParse(environment);
  if (!variables) return null;
  const json = readFileSync(variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, 'utf8');
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(json));
  return {
    packageName: environment.APP_BUNDLE_ID,
    serviceAccountEmail: serviceAccount.client_email,
    privateKey: createPrivateKey(serviceAccount.private_key),
    pushAccountEmail: variables.GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL,
    // Pub/Sub's default audience is the push endpoint.
    pushAudience: new URL('/api/store-notifications/google', environment.PUBLIC_URL).href,
    apiUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  };
}

export function createStoreServices(environment: StoreEnvironment): StoreServices {
  const appStoreConfig = readAppStoreConfig(environment);
  const googlePlayConfig = readGooglePlayConfig(environment);
  return {
    storeVerifiers: {
      apple: appStoreConfig && createAppStoreVerifier(appStoreConfig),
      google: googlePlayConfig && createGooglePlayVerifier(googlePlayConfig),
    },
  };
}
