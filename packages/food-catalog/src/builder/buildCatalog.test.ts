import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';

import { buildCatalog, buildCatalogIfMissing } from './buildCatalog';
import { findReleaseError, readCatalogStatus } from './catalogFile';

const { filePath } = await buildTemporaryCatalog();
const directory = path.dirname(filePath);

function createOutdatedCatalog(): string {
  const outdatedPath = path.join(directory, 'outdated.db');
  copyFileSync(filePath, outdatedPath);
  new Database(outdatedPath).exec('PRAGMA user_version = 1').close();
  return outdatedPath;
}

test('keeps a current catalog', async () => {
  const { mtimeMs } = statSync(filePath);

  await buildCatalogIfMissing({ outputPath: filePath });

  expect(statSync(filePath).mtimeMs).toBe(mtimeMs);
});

test('rebuilds a catalog of another version', async () => {
  const outputPath = createOutdatedCatalog();

  await buildCatalogIfMissing({ outputPath });

  expect(readCatalogStatus(outputPath)?.isCurrent).toBe(true);
});

test('names the file that the data directory lacks', async () => {
  await expect(
    buildCatalog({ outputPath: filePath, foodDataDirectory: directory }),
  ).rejects.toThrow('has no food_nutrient.csv');
});

test('keeps the previous catalog when a build fails', async () => {
  const build = buildCatalog({ outputPath: filePath, foodDataDirectory: directory });
  await expect(build).rejects.toThrow();

  expect(readCatalogStatus(filePath)?.isCurrent).toBe(true);
});

test('refuses to release a catalog without barcodes', () => {
  expect(findReleaseError(filePath)).toBe('The food catalog has no barcodes.');
});

test('refuses to release without a catalog', () => {
  expect(findReleaseError(path.join(directory, 'missing.db'))).toBe('The food catalog is missing.');
});
