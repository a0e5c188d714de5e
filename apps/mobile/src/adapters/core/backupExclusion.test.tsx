import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { excludeDocumentsFromBackup } from './backupExclusion';

const mockMkdir = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  mkdir: (...parameters: unknown[]) => mockMkdir(...parameters),
}));

afterEach(() => {
  jest.restoreAllMocks();
  mockMkdir.mockClear();
});

test('excludes the document directory from iCloud backups', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await excludeDocumentsFromBackup();

  expect(mockMkdir).toHaveBeenCalledWith('/app/Documents', { NSURLIsExcludedFromBackupKey: true });
});

test('does nothing on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await excludeDocumentsFromBackup();

  expect(mockMkdir).not.toHaveBeenCalled();
});
