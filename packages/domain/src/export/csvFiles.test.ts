import { draftCompleteLog } from '@workout-meal-log/test/builders/completeLog';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { compact, difference, invariant } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { type EntityName, entityNameSchema, type Row } from '../changes';
import { createExerciseCatalog } from '../exercises';
import { EXPORT_TABLES, findExportTable } from './exportTables';
import { createCsvFormatter, formatCsvHeader } from './formatCsv';
import type { DateParser } from './parseCell';
import { readExportRows } from './readExportRows';

const SLED_PUSH = buildCustomExercise({ name: 'Sled push' });
const CONTEXT = { ...createExerciseCatalog([SLED_PUSH]), timeZone: 'America/Los_Angeles' };

function formatExportCsv(entity: EntityName, rows: Row[]): string {
  const table = EXPORT_TABLES.find((candidate) => candidate.entity === entity);
  invariant(table, `Entity ${entity} has no table`);
  return [formatCsvHeader(table), ...rows.map(createCsvFormatter(table, CONTEXT))].join('');
}

function parseRecords(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

function replaceCells(csv: string, cellsByName: Record<string, string>): string {
  return Papa.unparse(parseRecords(csv).map((record) => ({ ...record, ...cellsByName })));
}

function readExportCsv(csv: string, parseDate: DateParser = () => null) {
  const [header = [], ...lines] = Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;
  const table = findExportTable(header);
  invariant(table, `No table has the header ${header.join()}`);
  const rows = lines.map((cells, index) => ({ lineNumber: index + 2, cells }));
  const result = readExportRows(table, { header, rows, parseDate }).next();
  invariant(result.done, 'A small file is read in one step');
  const { drafts, skippedRows } = result.value;
  return { drafts, skippedRows, entries: drafts.map(({ after }) => after) };
}

test('has a file for every entity but the import batch', () => {
  const exportedEntities = EXPORT_TABLES.map(({ entity }) => entity);

  expect(difference(entityNameSchema.options, exportedEntities)).toEqual(['importBatch']);
});

test.for(EXPORT_TABLES)('reads $fileName back unchanged', ({ entity }) => {
  const drafts = draftCompleteLog().filter((draft) => draft.entity === entity);
  invariant(drafts.length > 0, `draftCompleteLog has no ${entity}`);

  const csv = formatExportCsv(entity, compact(drafts.map(({ after }) => after)));

  expect(readExportCsv(csv).drafts).toEqual(drafts);
});

test('writes one row for each set, with the name of its exercise', () => {
  const sets = [buildSet({ exerciseId: 'plank' }), buildSet({ exerciseId: SLED_PUSH.id })];

  const csv = formatExportCsv('workout', [buildWorkout({ sets })]);

  expect(parseRecords(csv)).toMatchObject([
    { set_number: '1', exercise_name: 'Plank' },
    { set_number: '2', exercise_name: 'Sled push' },
  ]);
});

test('writes the local date and time of an evening meal, not those in UTC', () => {
  const entry = buildFoodEntry({ date: '2026-06-10', eatenAt: '2026-06-11T03:30:00.000Z' });

  const csv = formatExportCsv('foodEntry', [entry]);

  expect(parseRecords(csv)).toMatchObject([{ date: '2026-06-10', local_time: '20:30' }]);
});

test('restores the order of sets after the rows were sorted', () => {
  const workout = buildWorkout({ sets: [buildSet({ reps: 8 }), buildSet({ reps: 6 })] });
  const records = parseRecords(formatExportCsv('workout', [workout]));

  expect(readExportCsv(Papa.unparse(records.reverse())).entries).toEqual([workout]);
});

test('reads a decimal comma', () => {
  const csv = replaceCells(formatExportCsv('foodEntry', [buildFoodEntry()]), { kcal: '210,5' });

  expect(readExportCsv(csv).entries).toMatchObject([{ kcal: 210.5 }]);
});

test('reads a date that a spreadsheet has reformatted with parseDate', () => {
  const csv = replaceCells(formatExportCsv('foodEntry', [buildFoodEntry()]), {
    date: '02.03.2026',
  });

  const { entries } = readExportCsv(csv, (text) => text.split('.').reverse().join('-'));

  expect(entries).toMatchObject([{ date: '2026-03-02' }]);
});

test('recognizes a header in upper case, in another order and with a further column', () => {
  const header = formatExportCsv('routine', []).trim().toUpperCase().split(',').reverse();

  expect(findExportTable([...header, 'Comment'])?.entity).toBe('routine');
});

test('does not recognize the file of another app', () => {
  expect(findExportTable(['workout_id', 'date', 'exercise_name', 'reps'])).toBeNull();
});

test('skips every row of a workout that has an unreadable cell', () => {
  const csv = formatExportCsv('workout', [buildWorkout({ sets: [buildSet(), buildSet()] })]);

  expect(readExportCsv(replaceCells(csv, { reps: 'many' })).skippedRows).toEqual([
    { lineNumber: 2, column: 'reps' },
    { lineNumber: 3, column: 'reps' },
  ]);
});

test.for(['food_entry_id', 'date', 'eaten_at', 'kcal', 'items'])(
  'names the column %s when its cell is unreadable',
  (column) => {
    const csv = replaceCells(formatExportCsv('foodEntry', [buildFoodEntry()]), { [column]: '{' });

    expect(readExportCsv(csv).skippedRows).toEqual([{ lineNumber: 2, column }]);
  },
);
