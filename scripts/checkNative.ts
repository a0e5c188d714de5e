// Checks what can be checked of the production app without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_BUNDLE_ID } from '@workout-meal-log/dev/devAppConfig';
import { runExpo } from '@workout-meal-log/dev/expo';
import { z } from 'zod';

import { ALLOWED_PERMISSIONS } from './nativePermissions';

const APP_DIRECTORY = 'apps/mobile';
const PLATFORMS = ['ios', 'android'];
const DEV_ONLY_SOURCE =
  /^\/(dev|test)\/|\.test\.tsx?$|\/node_modules\/(canvaskit-wasm|react-native-web|sql\.js)\//;

// Each of these needs its native code as soon as it is imported, so it throws on the other platform.
const PLATFORM_ONLY_SOURCES = [
  { platform: 'ios', pattern: /\/@kingstinct\/react-native-healthkit\/.*\/modules\.[jt]s$/ },
  { platform: 'ios', pattern: /\/react-native-watch-connectivity\/.*\/NativeWatchConnectivity\./ },
  { platform: 'android', pattern: /\/react-native-health-connect\/.*\/NativeHealthConnect\./ },
];

const BUILD_ENVIRONMENT = {
  APP_BUNDLE_ID: DEV_BUNDLE_ID,
  APP_API_URL: 'https://api.example.com',
  APP_TERMS_URL: 'https://example.com/terms',
  APP_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  GOOGLE_MAPS_API_KEY: 'unset',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const androidPermissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const nativeFilesSchema = z.object({
  ios: z.object({
    infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()) }),
    entitlements: z.looseObject({}),
  }),
  android: z.object({
    manifest: z.object({
      manifest: z.object({ 'uses-permission': z.array(androidPermissionSchema) }),
    }),
  }),
});
const introspectionSchema = z.object({ _internal: z.object({ modResults: nativeFilesSchema }) });

async function runAppExpo(...args: string[]): Promise<string> {
  const { stdout } = await runExpo(APP_DIRECTORY, args, { env: BUILD_ENVIRONMENT });
  return z.string().parse(stdout);
}

function checkPlatformSources(bundlePlatform: string, sources: string[]): void {
  for (const { platform, pattern } of PLATFORM_ONLY_SOURCES) {
    assert.equal(
      sources.some((source) => pattern.test(source)),
      platform === bundlePlatform,
      `${String(pattern)} must be in the ${platform} bundle only, which fails for ${bundlePlatform}`,
    );
  }
}

async function checkBundle(platform: string): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'workout-meal-log-export-'));
  try {
    await runAppExpo(
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    );
    const sources = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
      .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);

    assert.ok(sources.includes('/apps/mobile/src/adapters/createNativeServices.ts'));
    assert.deepEqual(
      sources.filter((source) => DEV_ONLY_SOURCE.test(source)),
      [],
    );
    checkPlatformSources(platform, sources);
    console.log(`The ${platform} bundle has ${sources.length} modules and no fake.`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Generates the native projects, then restores the app directory. */
async function checkPrebuild(): Promise<void> {
  const packagePath = path.join(APP_DIRECTORY, 'package.json');
  const packageText = readFileSync(packagePath);
  const newDirectories = PLATFORMS.map((platform) => path.join(APP_DIRECTORY, platform)).filter(
    (directory) => !existsSync(directory),
  );
  try {
    await runAppExpo('prebuild', '--no-install');
    console.log('Prebuild generated both native projects.');
  } finally {
    writeFileSync(packagePath, packageText);
    for (const directory of newDirectories) rmSync(directory, { recursive: true, force: true });
  }
}

async function checkPermissions(): Promise<void> {
  const output = await runAppExpo('config', '--type', 'introspect', '--json');
  const { ios, android } = introspectionSchema.parse(JSON.parse(output))._internal.modResults;
  const usageDescriptions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  assert.deepEqual(
    {
      usageDescriptions: usageDescriptions.toSorted(),
      backgroundModes: ios.infoPlist.UIBackgroundModes.toSorted(),
      entitlements: Object.keys(ios.entitlements).toSorted(),
      androidPermissions: androidPermissions.toSorted(),
    },
    ALLOWED_PERMISSIONS,
  );
  console.log('The permissions match the allowlist.');
}

await checkPermissions();
await checkPrebuild();
for (const platform of PLATFORMS) await checkBundle(platform);
