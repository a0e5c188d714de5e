import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import { buildCatalog, openCatalog } from '@workout-meal-log/food-catalog/builder';
import { afterAll } from 'vitest';

/**
 * Builds a food catalog that is deleted after the test file. Call it at the top level.
 * `csvTextByFileName` stands for a FoodData Central download.
 */
export async function buildTemporaryCatalog(
  csvTextByFileName?: Record<string, string>,
): Promise<{ database: CatalogDatabase; filePath: string }> {
  const directory = mkdtempSync(path.join(tmpdir(), 'food-catalog-'));
  for (const [fileName, csvText] of Object.entries(csvTextByFileName ?? {})) {
    writeFileSync(path.join(directory, fileName), csvText);
  }
  const filePath = path.join(directory, 'food-catalog.db');
  await buildCatalog({ outputPath: filePath, foodDataDirectory: csvTextByFileName && directory });
  const database = openCatalog(filePath);
  afterAll(() => {
    database.$client.close();
    rmSync(directory, { recursive: true });
  });
  return { database, filePath };
}
