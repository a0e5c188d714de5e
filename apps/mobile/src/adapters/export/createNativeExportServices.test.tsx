import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportDownload } from '../../services/ExportServices';
import { createNativeExportServices } from './createNativeExportServices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { downloadExport, deleteExport } = createNativeExportServices();
const exportDirectory = new Directory(Paths.cache, 'export');

function buildDownload(overrides: Partial<ExportDownload> = {}): ExportDownload {
  return {
    url: 'https://api.example.com/export',
    headers: { Authorization: 'Bearer token' },
    fileName: 'log.zip',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

beforeEach(deleteExport);

test('sends the session token with the request', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  await downloadExport(buildDownload());

  expect(downloadFile.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer token' });
});

test('reports the received bytes', async () => {
  const onProgress = jest.fn();

  const file = await downloadExport(buildDownload({ onProgress }));

  expect(onProgress).toHaveBeenLastCalledWith(file.sizeBytes);
});

test('shares the file as a zip', async () => {
  const file = await downloadExport(buildDownload());

  await file.share();

  expect(shareAsync).toHaveBeenCalledWith(new File(exportDirectory, 'log.zip').uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

test('keeps only the latest export', async () => {
  await downloadExport(buildDownload({ fileName: 'first.zip' }));

  await downloadExport(buildDownload({ fileName: 'second.zip' }));

  expect(exportDirectory.list().map(({ name }) => name)).toEqual(['second.zip']);
});

test('deletes the export', async () => {
  await downloadExport(buildDownload());

  deleteExport();

  expect(exportDirectory.exists).toBe(false);
});
