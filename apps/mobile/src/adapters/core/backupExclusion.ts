import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * Apple forbids health data in iCloud. The log and the key-value store are in the document
 * directory, and the flag covers everything below it. The cache directory is not backed up either,
 * but iOS may empty it, which would lose unsynced changes. Android has `allowBackup: false`.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // For an existing directory, `mkdir` only sets the flag.
  await mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });
}
