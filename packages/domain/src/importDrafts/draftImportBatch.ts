import { type ChangeDraft, draftCreate } from '../changes';
import { MAX_NAME_LENGTH, nameSchema } from '../fields';
import type { ImportBatch } from '../importBatches';

const FALLBACK_FILE_NAME = 'Unnamed file';

/** Returns the first draft of an import. A `fileName` that cannot be stored does not fail it. */
export function draftImportBatch(batch: ImportBatch): ChangeDraft {
  const fileName = nameSchema.safeParse(batch.fileName.slice(0, MAX_NAME_LENGTH)).data;
  return draftCreate('importBatch', { ...batch, fileName: fileName ?? FALLBACK_FILE_NAME });
}
