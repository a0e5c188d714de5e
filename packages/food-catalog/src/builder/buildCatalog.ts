import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { sortBy } from 'es-toolkit';

import { CATALOG_PATH, computeCatalogVersion, readCatalogStatus } from './catalogFile';
import type { ReportProgress, SourceFood } from './sourceFood';
import { readStandardReference } from './standardReference';
import { writeCatalog } from './writeCatalog';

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

export async function buildCatalog({ outputPath = CATALOG_PATH }: BuildOptions = {}): Promise<void> {
  const genericFoods = await Promise.resolve([...readStandardReference().values()]);
  writeCatalogFile(outputPath, sortBy(genericFoods, [(food) => food.name.length]));
}

/** Builds the catalog unless a current one exists. */
export async function buildCatalogIfMissing(options: BuildOptions = {}): Promise<void> {
  if (!readCatalogStatus(options.outputPath)?.isCurrent) await buildCatalog(options);
}
