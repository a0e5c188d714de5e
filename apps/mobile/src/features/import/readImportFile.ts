import {
  assertImportFileSize,
  type ImportFile,
  parseImportFile,
} from '@workout-meal-log/domain/import';

import type { SliceOptions } from '../../database/processInSlices';
import type { PickedFile } from '../../services/ImportServices';
import { runImportTask } from './runImportTask';

export type ParsedFile = ImportFile & Pick<PickedFile, 'name' | 'sizeBytes'>;

/** Reads, parses and releases `file`. Throws an `ImportFileError` for one that cannot be imported. */
export async function readImportFile(
  file: PickedFile,
  options?: SliceOptions,
): Promise<ParsedFile> {
  const { name, sizeBytes } = file;
  try {
    assertImportFileSize(sizeBytes);
    const content = await runImportTask(parseImportFile(await file.readText()), options);
    return { ...content, name, sizeBytes };
  } finally {
    file.release();
  }
}
