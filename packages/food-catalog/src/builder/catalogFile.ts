import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { count } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { type CatalogDatabase, foods } from '../schema';

export const CATALOG_PATH = path.resolve(
  import.meta.dirname,
  '../../../../apps/mobile/assets/generated/food-catalog.db',
);

// The files outside this directory that decide what the builder writes.
const SHARED_SOURCE_FILES = ['../barcode.ts', '../schema.ts', '../terms.ts'];

interface CatalogStatus {
  /** The file was written by the present builder, from the present table of common foods. */
  isCurrent: boolean;
  foodCount: number;
  barcodeCount: number;
}

/** Hashes the builder's source files to a `user_version`, so nobody has to increment one. */
export function computeCatalogVersion(): number {
  const fileNames = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' }).filter(
    (fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'),
  );
  const hash = createHash('sha256');
  for (const fileName of [...fileNames, ...SHARED_SOURCE_FILES].sort()) {
    hash.update(readFileSync(path.join(import.meta.dirname, fileName)));
  }
  return hash.digest().readInt32BE();
}

/** Opens a catalog file read-only. */
export function openCatalog(
  filePath = CATALOG_PATH,
): CatalogDatabase & { $client: Database.Database } {
  return drizzle(new Database(filePath, { readonly: true }), { casing: 'snake_case' });
}

/** Returns `null` when there is no file at `filePath`. */
export function readCatalogStatus(filePath = CATALOG_PATH): CatalogStatus | null {
  if (!existsSync(filePath)) return null;
  const database = openCatalog(filePath);
  try {
    const version = database.$client.pragma('user_version', { simple: true });
    const counts = database
      .select({ foodCount: count(), barcodeCount: count(foods.barcode) })
      .from(foods)
      .get();
    return counts ? { isCurrent: version === computeCatalogVersion(), ...counts } : null;
  } finally {
    database.$client.close();
  }
}

/** Returns why the catalog must not be released, or `null` when it may be. */
export function findReleaseError(filePath = CATALOG_PATH): string | null {
  const status = readCatalogStatus(filePath);
  if (status === null) return 'The food catalog is missing.';
  if (status.barcodeCount === 0) return 'The food catalog has no barcodes.';
  return status.isCurrent ? null : 'The food catalog is out of date.';
}
