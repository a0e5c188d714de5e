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

function listNames(directory: Directory) {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest.mocked(openDatabaseAsync).mockClear();
});

test('opens one connection to a copy that is named by the hash of the asset', async () => {
  mockBundledAsset('first');
  const openCatalog = createCatalogOpener(MODULE_ID);

  await Promise.all([openCatalog(), openCatalog()]);

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
    ['first.db', { finalizeUnusedStatementsBeforeClosing: false }, catalogDirectory.uri],
  ]);
});

test('does not copy the asset again on the next launch', async () => {
  const downloadAsset = mockBundledAsset('first');
  await createCatalogOpener(MODULE_ID)();

  await createCatalogOpener(MODULE_ID)();

  expect(downloadAsset).toHaveBeenCalledTimes(1);
});

test('keeps only the new copy after an update', async () => {
  mockBundledAsset('first');
  await createCatalogOpener(MODULE_ID)();
  mockBundledAsset('second');

  await createCatalogOpener(MODULE_ID)();

  expect(listNames(catalogDirectory)).toEqual(['second.db']);
  expect(listNames(Paths.cache)).toEqual(['food-catalog']);
});

test('tries again after a failure', async () => {
  mockBundledAsset('first').mockRejectedValueOnce(new Error('ENOSPC'));
  const openCatalog = createCatalogOpener(MODULE_ID);
  await expect(openCatalog()).rejects.toThrow('ENOSPC');

  await openCatalog();

  expect(listNames(catalogDirectory)).toEqual(['first.db']);
});
