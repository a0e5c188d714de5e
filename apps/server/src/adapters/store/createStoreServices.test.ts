import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateCertificateChain } from '@workout-meal-log/test/support/stores/certificateChain';
import { createTemporaryDirectory } from '@workout-meal-log/test/support/temporaryDirectory';
import { expect, test } from 'vitest';

import { createStoreServices, storeEnvironmentSchema } from './createStoreServices';

// These verifiers have the stores' real addresses, so no test in this file may call one.

const ENVIRONMENT = { APP_BUNDLE_ID: 'com.example.app', PUBLIC_URL: 'https://api.example.com' };
const PRIVATE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

function writeTemporaryFile(content: string | Buffer): string {
  const filePath = path.join(createTemporaryDirectory(), 'credential');
  writeFileSync(filePath, content);
  return filePath;
}

test('creates no verifier without store variables', () => {
  expect(createStoreServices(ENVIRONMENT).storeVerifiers).toEqual({ apple: null, google: null });
});

test('configures the App Store alone', () => {
  const { storeVerifiers } = createStoreServices({
    ...ENVIRONMENT,
    APP_STORE_APP_ID: 1234,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY_FILE: writeTemporaryFile(PRIVATE_KEY),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeTemporaryFile(
      generateCertificateChain().rootCertificate,
    ),
  });

  expect(storeVerifiers.apple).not.toBeNull();
  expect(storeVerifiers.google).toBeNull();
});

test('configures Google Play alone', () => {
  const serviceAccount = { client_email: 'server@example.com', private_key: PRIVATE_KEY };

  const { storeVerifiers } = createStoreServices({
    ...ENVIRONMENT,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(serviceAccount)),
    GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: 'push@example.com',
  });

  expect(storeVerifiers.google).not.toBeNull();
  expect(storeVerifiers.apple).toBeNull();
});

test('names the missing variable of a partly configured store', () => {
  const { error } = storeEnvironmentSchema.safeParse({
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'key.json',
  });

  expect(error?.issues).toMatchObject([
    {
      path: ['GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL'],
      message: 'Required with GOOGLE_PLAY_SERVICE_ACCOUNT_FILE',
    },
  ]);
});
