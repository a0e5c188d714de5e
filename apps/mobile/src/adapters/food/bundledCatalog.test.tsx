import { beforeEach, expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createCatalogOpener } from './bundledCatalog';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn(), prepareSync: jest.fn() })),
}));

const MODULE_ID = 1;
const catalogDirectory = new Directory(Paths.cache, 'food-catalog');

/** Returns the spy of `downloadAsync`, which extracts the asset to the cache as Android does. */
function mockBundledAsset(hash: string) {
  const asset = new Asset({ name: 'food-catalog', type: 'db', hash, uri: 'food_catalog' });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  return jest.spyOn(asset, 'downloadAsync').mockImplementation(async () => {
    const extractedFile = new File(Paths.cache, `ExponentAsset-${hash}.db`);
    extractedFile.write(hash);
    asset.localUri = extractedFile.uri;
    return asset;
  });
}

function openCatalogAtLaunch() {
  const openCatalog = createCatalogOpener(MODULE_ID);
  return openCatalog();
}

function listNames(directory: Directory) {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest.mocked(openDatabaseAsync).mockClear();
});

test('opens a copy that is named by the hash of the asset', async () => {
  mockBundledAsset('first');

  await openCatalogAtLaunch();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'first.db',
    { finalizeUnusedStatementsBeforeClosing: false },
    catalogDirectory.uri,
  );
});

test('opens one connection for simultaneous callers', async () => {
  mockBundledAsset('first');
  const openCatalog = createCatalogOpener(MODULE_ID);

  await Promise.all([openCatalog(), openCatalog()]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('does not copy the asset again on the next launch', async () => {
  const downloadAsset = mockBundledAsset('first');
  await openCatalogAtLaunch();

  await openCatalogAtLaunch();

  expect(downloadAsset).toHaveBeenCalledTimes(1);
});

test('keeps only the new copy after an update', async () => {
  mockBundledAsset('first');
  await openCatalogAtLaunch();
  mockBundledAsset('second');

  await openCatalogAtLaunch();

  expect(listNames(catalogDirectory)).toEqual(['second.db']);
});

test('deletes the extracted asset after copying it', async () => {
  mockBundledAsset('first');

  await openCatalogAtLaunch();

  expect(listNames(Paths.cache)).toEqual(['food-catalog']);
});

test('copies the asset on the next call after a failure', async () => {
  mockBundledAsset('first').mockRejectedValueOnce(new Error('ENOSPC'));
  const openCatalog = createCatalogOpener(MODULE_ID);
  await expect(openCatalog()).rejects.toThrow('ENOSPC');

  await openCatalog();

  expect(listNames(catalogDirectory)).toEqual(['first.db']);
});
