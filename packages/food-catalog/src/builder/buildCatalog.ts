import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { noop, sortBy } from 'es-toolkit';

import { CATALOG_PATH, computeCatalogVersion, readCatalogStatus } from './catalogFile';
import { readFoodDataCentral } from './foodDataCentral/readFoodDataCentral';
import { resolveCommonFoods } from './resolveCommonFoods';
import type { ReportProgress, SourceFood } from './sourceFood';
import { readStandardReference } from './standardReference';
import { writeCatalog } from './writeCatalog';

const INFANT_FOOD_NAME = /^(?:Babyfood|Baby Toddler|Infant formula)/;

interface BuildOptions {
  outputPath?: string;
  /** The unzipped CSV download of USDA FoodData Central. */
  foodDataDirectory?: string;
  reportProgress?: ReportProgress;
}

/** Renames a finished temporary file, so that a reader never opens a partial catalog. */
function writeCatalogFile(outputPath: string, sourceFoods: SourceFood[]): void {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  const client = new Database(temporaryPath);
  try {
    writeCatalog(client, sourceFoods);
    client.pragma(`user_version = ${computeCatalogVersion()}`);
    client.close();
    renameSync(temporaryPath, outputPath);
  } finally {
    if (client.open) client.close();
    rmSync(temporaryPath, { force: true });
  }
}

/** Among foods that match a query, the one with the shortest name is usually the plainest. */
function sortByRelevance(sourceFoods: SourceFood[]): SourceFood[] {
  return sortBy(sourceFoods, [
    (food) => INFANT_FOOD_NAME.test(food.name),
    (food) => food.name.length,
    'name',
    (food) => food.brand ?? '',
    (food) => food.portions[0]?.weightG ?? 0,
  ]);
}

export async function buildCatalog({
  outputPath = CATALOG_PATH,
  foodDataDirectory,
  reportProgress = noop,
}: BuildOptions = {}): Promise<void> {
  const referenceFoodById = readStandardReference();
  const commonFoods = resolveCommonFoods(referenceFoodById);
  const { surveyFoods, brandedFoods } = foodDataDirectory
    ? await readFoodDataCentral({ directory: foodDataDirectory, reportProgress })
    : { surveyFoods: [], brandedFoods: [] };
  const sourceFoods = [
    ...commonFoods,
    ...sortByRelevance([...surveyFoods, ...referenceFoodById.values()]),
    ...sortByRelevance(brandedFoods),
  ];
  reportProgress(`Indexing ${sourceFoods.length} foods, ${brandedFoods.length} with a barcode`);
  writeCatalogFile(outputPath, sourceFoods);
  reportProgress(`Wrote ${outputPath}`);
}

/** Builds the catalog unless a current one exists. */
export async function buildCatalogIfMissing(options: BuildOptions = {}): Promise<void> {
  if (!readCatalogStatus(options.outputPath)?.isCurrent) await buildCatalog(options);
}
