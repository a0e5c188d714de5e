import { beforeEach, expect, jest, test } from '@jest/globals';

import { pickFile } from './pickFile';

const mockGetDocument = jest.fn<() => Promise<{ assets: object[] | null }>>();
const mockReadText = jest.fn<(uri: string) => Promise<string>>();
const mockDeleteFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    size: 18_000,
    text: () => mockReadText(uri),
    delete: () => mockDeleteFile(uri),
  })),
}));

beforeEach(() => {
  mockReadText.mockReset().mockImplementation(async (uri) => `content of ${uri}`);
  mockGetDocument.mockResolvedValue({ assets: [{ name: 'workouts.csv', uri: 'cache/copy.csv' }] });
});

test('returns the name and size without reading the file', async () => {
  expect(await pickFile()).toMatchObject({ name: 'workouts.csv', sizeBytes: 18_000 });
  expect(mockReadText).not.toHaveBeenCalled();
});

test('reads the text of the cached copy', async () => {
  const file = await pickFile();

  expect(await file?.readText()).toBe('content of cache/copy.csv');
});

test('deletes the cached copy on release', async () => {
  const file = await pickFile();

  file?.release();

  expect(mockDeleteFile).toHaveBeenCalledWith('cache/copy.csv');
});

test('returns null when the picker is cancelled', async () => {
  mockGetDocument.mockResolvedValue({ assets: null });

  expect(await pickFile()).toBeNull();
});
