import { readBatchReferences } from '@workout-meal-log/mobile/src/database/changeLog';
import type { Log } from '@workout-meal-log/mobile/src/database/Log';
import type { SliceOptions } from '@workout-meal-log/mobile/src/database/processInSlices';
import { undoInSlices } from '@workout-meal-log/mobile/src/database/undoInSlices';
import { commitImport, planImport } from '@workout-meal-log/mobile/src/features/import/importPlan';
import { readImportFile } from '@workout-meal-log/mobile/src/features/import/readImportFile';

import { buildPickedFile } from '../builders/importFiles';

/** Imports a recognized export as the Import screen does. Resolves to the id of the batch. */
export async function importCsv(log: Log, text: string, options?: SliceOptions): Promise<string> {
  const file = await readImportFile(buildPickedFile(text));
  const plan = await planImport(log, file, { mapping: file.mapping, answers: {} });
  return commitImport(log, plan, {}, options);
}

export function undoBatch(log: Log, batchId: string, options?: SliceOptions) {
  return undoInSlices(log, readBatchReferences(log.database, batchId), options);
}
