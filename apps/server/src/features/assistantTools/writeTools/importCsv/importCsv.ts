import { randomUUID } from 'node:crypto';

import {
  type ColumnMapping,
  createImportDrafts,
  type ExerciseMatches,
  type ImportFile,
  type ImportPreview,
  listUsedUnmatchedExercises,
  summarizeDrafts,
} from '@workout-meal-log/domain/import';
import { draftImportBatch, selectNewDrafts } from '@workout-meal-log/domain/importDrafts';

import type { UserLog } from '../../../logTools';
import { defineWriteTool } from '../../assistantTool';
import { resolveExerciseName } from '../../inputs/exerciseInput';
import { createImportLogReader } from './createImportLogReader';
import { type ImportInput, importInputSchema } from './importInput';
import { readImportFile } from './readImportFile';

const MAX_LISTED_PROBLEM_COUNT = 20;
const MAX_LISTED_EXERCISE_COUNT = 60;

function resolveExerciseMatches(
  { exerciseMatches = {} }: ImportInput,
  { unmatchedExercises }: ImportPreview,
  log: UserLog,
): ExerciseMatches {
  const matches: ExerciseMatches = {};
  for (const [importedName, catalogName] of Object.entries(exerciseMatches)) {
    const { id } = resolveExerciseName(catalogName, log, 'exerciseMatches');
    // The parts of a split file can share one list, so a name may be absent from this part.
    const unmatched = unmatchedExercises.find(({ exercise }) => exercise.name === importedName);
    if (unmatched) matches[unmatched.exercise.id] = id;
  }
  return matches;
}

function createMappingView({ columns }: ImportFile, { kind, fields }: ColumnMapping): object {
  const fieldEntries = columns.map(({ header }, index) => [header, fields[index]] as const);
  return { rowKind: kind, columns: Object.fromEntries(fieldEntries) };
}

function createPreviewView(preview: ImportPreview, matches: ExerciseMatches): object {
  const { countsByEntity, setCount, dateRange } = summarizeDrafts(preview.drafts);
  const newExercises = listUsedUnmatchedExercises(preview)
    .filter(({ exercise }) => !(exercise.id in matches))
    .slice(0, MAX_LISTED_EXERCISE_COUNT);
  return {
    newEntryCounts: countsByEntity,
    setCount: setCount || null,
    ...dateRange,
    newExercises: newExercises.map(({ exercise, suggestions }) => ({
      name: exercise.name,
      similar: suggestions.map(({ name }) => name),
    })),
    unreadableRowCount: preview.unreadableRowCount,
    problems: preview.problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    ignoredRows: preview.ignoredRows,
  };
}

export const importCsvTool = defineWriteTool({
  name: 'import_csv',
  title: 'Import history from CSV',
  description:
    'Imports up to 4 MB of CSV with workouts, food, body measurements or sleep as one batch, and skips entries that are already logged. Exports of Strong, Hevy, FitNotes, Fitbod, Garmin, Strava, MyFitnessPal, Cronometer, Lose It, Withings, Fitbit, Whoop, Oura and this app need only csv. For history in another form, write CSV with ISO dates and units in the headers, such as "Date,Exercise,Weight (kg),Reps" or "Date,Weight (lb)". If the file leaves something open, nothing is saved and the error names the argument to add.',
  // It can replace an imported night, and add sets to a logged workout.
  isDestructive: true,
  inputSchema: importInputSchema,
  async draft(input, log) {
    const { file, mapping, preview } = await readImportFile(log, input);
    const matches = resolveExerciseMatches(input, preview, log);
    const { drafts, loggedCount } = await selectNewDrafts(
      preview.drafts,
      createImportLogReader(log),
    );
    const newEntries = { ...preview, drafts };
    const result = {
      format: file.formatName,
      ...(mapping && createMappingView(file, mapping)),
      ...createPreviewView(newEntries, matches),
      alreadyLoggedCount: loggedCount,
    };
    if (input.previewOnly || drafts.length === 0) return { drafts: [], result };

    const batch = { id: randomUUID(), fileName: input.fileName, rowCount: file.rows.length };
    return {
      drafts: [draftImportBatch(batch), ...createImportDrafts(newEntries, matches)],
      result,
    };
  },
});
