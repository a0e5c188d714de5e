// Usage: npm run -s preview:import -- FILE [--weight-unit kg|lb] [--distance-unit km|mi]
// Prints the totals of an import as JSON, and the rows that it leaves out on stderr.
// docs/import-formats.md lists the other options.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import {
  assertImportFileSize,
  completeTask,
  type ImportAnswers,
  importAnswersSchema,
  type ImportFile,
  type ImportPreview,
  type ImportQuestion,
  isDraftOf,
  parseImportFile,
  previewImport,
  summarizeDrafts,
} from '@workout-meal-log/domain/import';
import { compact, kebabCase, partition, round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { runCommand } from './runCommand';

const USAGE = 'Usage: preview:import -- FILE [--weight-unit kg|lb] [--distance-unit km|mi]';
const UNKNOWN_FORMAT_MESSAGE = 'This is not a known export, so map its columns in the app.';
const QUESTION_IDS = importAnswersSchema.keyof().options;
const FRACTION_DIGIT_COUNT = 3;

function parseCommandLine(): { filePath: string; answers: ImportAnswers } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      QUESTION_IDS.map((id) => [kebabCase(id), { type: 'string' }] as const),
    ),
  });
  const [fileArgument, ...otherArguments] = positionals;
  if (fileArgument === undefined || otherArguments.length > 0) throw new Error(USAGE);

  const { data: answers, error } = importAnswersSchema.safeParse(
    Object.fromEntries(QUESTION_IDS.map((id) => [id, values[kebabCase(id)]])),
  );
  if (error) throw new Error(z.prettifyError(error));
  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  const workingDirectory = z.string().default('').parse(process.env.INIT_CWD);
  return { filePath: resolve(workingDirectory, fileArgument), answers };
}

function formatQuestion({ id, title, example, options }: ImportQuestion): string {
  const values = options.map(({ value }) => value).join('|');
  return `${title} (${example}) Pass --${kebabCase(id)} ${values}.`;
}

/** Nobody reviews a suggested mapping here, so it must use at least half of the columns. */
function checkSuggestedMapping({ formatName, mapping, columns }: ImportFile): void {
  if (formatName !== null || !mapping) return;
  const assignments = compact(
    mapping.fields.map((field, index) => field && `${columns[index]?.header ?? ''} = ${field}`),
  );
  if (assignments.length < columns.length / 2) {
    throw new Error(
      `${UNKNOWN_FORMAT_MESSAGE} Known columns: ${assignments.join(', ') || 'none'}.`,
    );
  }
  console.error(`Not a known export. Read as ${mapping.kind}: ${assignments.join(', ')}.`);
}

function assertReady({ mappingError, questions }: ImportPreview): void {
  if (mappingError !== null) {
    throw new Error(`${UNKNOWN_FORMAT_MESSAGE} ${mappingError}`);
  }
  const openQuestions = questions.filter(({ answer }) => answer === null);
  if (openQuestions.length > 0) throw new Error(openQuestions.map(formatQuestion).join('\n'));
}

function printOmissions({ problems, ignoredRows }: ImportPreview): void {
  for (const { lineNumber, cause, isRowSkipped } of problems) {
    console.error(`Line ${lineNumber}: ${cause} The ${isRowSkipped ? 'row' : 'value'} is skipped.`);
  }
  for (const { reason, rowCount } of ignoredRows) console.error(`${reason}: ${rowCount} skipped.`);
}

function listRows<Entity extends EntityName>(
  { drafts }: ImportPreview,
  entity: Entity,
): RowByEntity[Entity][] {
  return compact(drafts.map((draft) => (isDraftOf(draft, entity) ? draft.after : null)));
}

function printTotals(format: string | null, preview: ImportPreview): void {
  const [weightlessDrafts, countedDrafts] = partition(
    preview.drafts,
    (draft) => isDraftOf(draft, 'bodyMetric') && draft.after?.weightKg === null,
  );
  if (weightlessDrafts.length > 0) {
    console.error(
      `Body entries without a weight: ${weightlessDrafts.length} imported, not counted.`,
    );
  }
  const { countsByEntity, setCount, dateRange } = summarizeDrafts(countedDrafts);
  const sets = listRows(preview, 'workout').flatMap((workout) => workout.sets);
  const totalVolumeKg = sumBy(sets, ({ weightKg, reps }) => (weightKg ?? 0) * (reps ?? 0));
  const totalKcal = sumBy(listRows(preview, 'foodEntry'), ({ kcal }) => kcal);
  const ignoredRowCount = sumBy(preview.ignoredRows, ({ rowCount }) => rowCount);
  const totals = {
    format,
    workoutCount: countsByEntity.workout ?? 0,
    setCount,
    totalReps: sumBy(sets, ({ reps }) => reps ?? 0),
    totalVolumeKg: round(totalVolumeKg, FRACTION_DIGIT_COUNT),
    foodEntryCount: countsByEntity.foodEntry ?? 0,
    totalKcal: round(totalKcal, FRACTION_DIGIT_COUNT),
    bodyMetricCount: countsByEntity.bodyMetric ?? 0,
    sleepNightCount: countsByEntity.sleepNight ?? 0,
    firstDate: dateRange?.firstDate ?? null,
    lastDate: dateRange?.lastDate ?? null,
    skippedRowCount: preview.unreadableRowCount + ignoredRowCount,
  };
  console.log(JSON.stringify(totals));
}

function main(): void {
  const { filePath, answers } = parseCommandLine();
  assertImportFileSize(statSync(filePath).size);
  const file = completeTask(parseImportFile(readFileSync(filePath, 'utf8')));
  checkSuggestedMapping(file);
  // The fixed zone gives the same output on every machine.
  const options = { mapping: file.mapping, answers, timeZone: 'UTC', customExercises: [] };
  const preview = completeTask(previewImport(file, options));
  assertReady(preview);
  printOmissions(preview);
  if (preview.drafts.length === 0) throw new Error('No row of this file can be imported.');
  printTotals(file.formatName, preview);
}

await runCommand(main);
