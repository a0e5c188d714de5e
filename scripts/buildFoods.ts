// Usage: npm run build:foods -- [--if-missing | --check-release]
import { parseArgs } from 'node:util';

import { devEnvironment } from '@workout-meal-log/dev/devEnvironment';
import {
  buildCatalog,
  buildCatalogIfMissing,
  findReleaseError,
} from '@workout-meal-log/food-catalog/builder';

import { runCommand } from './runCommand';

const RELEASE_INSTRUCTIONS = `Unzip the full CSV download from https://fdc.nal.usda.gov/download-datasets, then run:
  FOOD_DATA_DIRECTORY=<directory> npm run build:foods`;

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'if-missing': { type: 'boolean' }, 'check-release': { type: 'boolean' } },
  });
  if (flags['check-release']) {
    const releaseError = findReleaseError();
    if (releaseError !== null) throw new Error(`${releaseError} ${RELEASE_INSTRUCTIONS}`);
    return;
  }
  const runBuild = flags['if-missing'] ? buildCatalogIfMissing : buildCatalog;
  await runBuild({
    foodDataDirectory: devEnvironment.FOOD_DATA_DIRECTORY,
    reportProgress: console.log,
  });
}

await runCommand(main);
