import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import { invariant } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDrizzleDatabase } from '../core/drizzleDatabase';

const DIRECTORY_NAME = 'food-catalog';

// expo-sqlite closes the connection on a reload. By default it first finalizes every statement,
// including those that FTS owns and then frees a second time.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/** Replaces the contents of `directory`, which are older catalogs, with a copy of `asset`. */
async function installCatalog(asset: Asset, directory: Directory, fileName: string): Promise<void> {
  if (directory.exists) directory.delete();
  directory.create();

  const { localUri } = await asset.downloadAsync();
  invariant(localUri, `Asset ${asset.name} has no localUri after downloadAsync`);
  const sourceFile = new File(localUri);
  // An interrupted copy must not be mistaken for the catalog, so it gets its name last.
  const temporaryFile = new File(directory, `${fileName}.partial`);
  await sourceFile.copy(temporaryFile);
  temporaryFile.rename(fileName);

  // On Android the source is a second copy, which expo-asset extracted from the app.
  if (sourceFile.uri.startsWith(Paths.cache.uri)) sourceFile.delete();
}

async function openCatalog(moduleId: number): Promise<CatalogDatabase> {
  const asset = Asset.fromModule(moduleId);
  invariant(asset.hash, `Asset ${asset.name} has no hash`);
  // The cache is not backed up. If the system clears it, the catalog is copied again.
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  const fileName = `${asset.hash}.db`;
  if (!new File(directory, fileName).exists) await installCatalog(asset, directory, fileName);

  const client = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory.uri);
  await client.execAsync('pragma query_only = on');
  return createDrizzleDatabase(client);
}

/** Callers share one connection. After a failure, the next call tries again. */
export function createCatalogOpener(moduleId: number): () => Promise<CatalogDatabase> {
  let catalogPromise: Promise<CatalogDatabase> | null = null;
  return () => {
    catalogPromise ??= openCatalog(moduleId).catch((error: unknown) => {
      catalogPromise = null;
      throw error;
    });
    return catalogPromise;
  };
}
