import {
  createImportDrafts,
  type ExerciseMatches,
  type ImportOptions,
  type ImportPreview,
  type ImportSummary,
  listUsedUnmatchedExercises,
  previewImport,
  summarizeDrafts,
} from '@workout-meal-log/domain/import';
import { draftImportBatch, selectNewDrafts } from '@workout-meal-log/domain/importDrafts';

import { commitInSlices, rollBackInterruptedBatches } from '../../database/commitInSlices';
import { createImportLogReader } from '../../database/importLogReader';
import type { Log } from '../../database/Log';
import type { SliceOptions } from '../../database/processInSlices';
import { customExercises } from '../../database/tables/exercises';
import type { ParsedFile } from './readImportFile';
import { runImportTask } from './runImportTask';

/** The user's choices on how the rows are read. */
export type ImportSettings = Pick<ImportOptions, 'mapping' | 'answers'>;

/** A preview whose drafts and unmatched exercises are reduced to what is new to the log. */
export interface ImportPlan extends ImportPreview {
  file: ParsedFile;
  summary: ImportSummary;
  loggedCount: number;
}

export async function planImport(
  log: Log,
  file: ParsedFile,
  settings: ImportSettings,
  options?: SliceOptions,
): Promise<ImportPlan> {
  // The rows of an import that failed on a full disk must not count as already logged.
  await rollBackInterruptedBatches(log);

  const task = previewImport(file, {
    ...settings,
    timeZone: log.clock.getTimeZone(),
    customExercises: log.database.select().from(customExercises).all(),
  });
  const preview = await runImportTask(task, options);
  const reader = createImportLogReader(log.database);
  const { drafts, loggedCount } = await selectNewDrafts(preview.drafts, reader);
  return {
    ...preview,
    file,
    drafts,
    loggedCount,
    summary: summarizeDrafts(drafts),
    unmatchedExercises: listUsedUnmatchedExercises({ ...preview, drafts }),
  };
}

export function hasOpenQuestion({ questions }: ImportPlan): boolean {
  return questions.some(({ answer }) => answer === null);
}

/** Resolves to the id of the batch. */
export function commitImport(
  log: Log,
  plan: ImportPlan,
  exerciseMatches: ExerciseMatches,
  options?: SliceOptions,
): Promise<string> {
  const { name: fileName, rows } = plan.file;
  const drafts = [
    draftImportBatch({ id: log.createId(), fileName, rowCount: rows.length }),
    ...createImportDrafts(plan, exerciseMatches),
  ];
  return commitInSlices(log, drafts, 'import', options);
}
