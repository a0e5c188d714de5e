import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { execa, type Options, type ResultPromise } from 'execa';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const PREVIEW_DIRECTORY = 'dev/preview';
const PREVIEW_ASSETS = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
  '@workout-meal-log/mobile/assets/icon.png',
  '@workout-meal-log/mobile/assets/generated/food-catalog.db',
];

// Without all four, the Expo CLI contacts other hosts or advertises itself over mDNS.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

export type ExpoOptions = Pick<Options, 'env' | 'stdio' | 'reject'>;

/** Runs the Expo CLI in `projectDirectory`, which is relative to the repository. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  options: ExpoOptions,
): ResultPromise {
  return execa('expo', args, {
    ...options,
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    // The repository has one tsconfig.json, so the CLI must not generate another.
    env: { ...OFFLINE_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1', ...options.env },
    preferLocal: true,
  });
}

/** Runs the Expo CLI for the browser preview, after copying the files that its page loads. */
export function runPreviewExpo(args: string[], options: ExpoOptions): ResultPromise {
  const require = createRequire(import.meta.url);
  const outputDirectory = path.join(ROOT_DIRECTORY, PREVIEW_DIRECTORY, 'public/generated');
  for (const asset of PREVIEW_ASSETS) {
    cpSync(require.resolve(asset), path.join(outputDirectory, path.basename(asset)));
  }
  return runExpo(PREVIEW_DIRECTORY, args, options);
}
