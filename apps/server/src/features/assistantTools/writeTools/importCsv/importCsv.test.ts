import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { expect } from 'vitest';

const LIFTS_CSV = `Date,Exercise,Weight (kg),Reps
2026-05-01,Bench Press,80,5
2026-05-03,Atlas Stone,60,3`;
const UNITLESS_CSV = 'Date,Weight\n03/04/2026,176';
const UNKNOWN_HEADERS_CSV = 'Alpha,Beta\n2026-05-01,80\n2026-05-02,81';

test('starts its batch with the record of the file', async ({ callTool, subscriber }) => {
  const { batchId } = await callTool('import_csv', { csv: LIFTS_CSV, fileName: 'lifts.csv' });

  const { changes } = await subscriber.pullPage();
  expect(changes.filter(({ change }) => change.batchId === batchId)).toMatchObject([
    { change: { actor: 'assistant', after: { fileName: 'lifts.csv', rowCount: 2 } } },
    { change: { entity: 'customExercise' } },
    { change: { entity: 'workout' } },
    { change: { entity: 'workout' } },
  ]);
});

test('skips the entries of a file that was imported before', async ({ callTool }) => {
  await callTool('import_csv', { csv: LIFTS_CSV });

  expect(await callTool('import_csv', { csv: LIFTS_CSV })).toMatchObject({
    note: 'Nothing changed.',
    alreadyLoggedCount: 2,
  });
});

test('reports a preview without saving it', async ({ callTool, log }) => {
  const result = await callTool('import_csv', { csv: LIFTS_CSV, previewOnly: true });

  expect(result).toMatchObject({
    newEntryCounts: { workout: 2 },
    newExercises: [{ name: 'Atlas Stone' }],
  });
  expect(await log.readRows('workout')).toEqual([]);
});

test('creates no custom exercise for a matched name', async ({ callTool, log }) => {
  await callTool('import_csv', { csv: LIFTS_CSV, exerciseMatches: { 'Atlas Stone': 'Deadlift' } });

  expect(await log.readRows('customExercise')).toEqual([]);
});

test.for([
  'answers.weightUnit is required: "kg" or "lb"',
  'answers.dateOrder is required: "dayFirst" or "monthFirst"',
])('reports the open question %s', async (expectedMessage, { callTool }) => {
  await expect(callTool('import_csv', { csv: UNITLESS_CSV })).rejects.toThrow(expectedMessage);
});

test('applies the answers', async ({ callTool, log }) => {
  const answers = { weightUnit: 'kg', dateOrder: 'monthFirst' };

  await callTool('import_csv', { csv: UNITLESS_CSV, answers });

  expect(await log.readRows('bodyMetric')).toMatchObject([{ date: '2026-03-04', weightKg: 176 }]);
});

test('asks for the columns of unknown headers', async ({ callTool }) => {
  await expect(callTool('import_csv', { csv: UNKNOWN_HEADERS_CSV })).rejects.toThrow(
    /rowKind and columns are required.*\["Alpha","Beta"\]/,
  );
});

test('reads unknown headers by the given columns', async ({ callTool, log }) => {
  await callTool('import_csv', {
    csv: UNKNOWN_HEADERS_CSV,
    rowKind: 'body',
    columns: { Alpha: 'date', Beta: 'weight' },
    answers: { weightUnit: 'kg' },
  });

  expect(await log.readRows('bodyMetric')).toHaveLength(2);
});

test('refuses text that is not CSV', async ({ callTool }) => {
  await expect(callTool('import_csv', { csv: 'I lifted on Monday' })).rejects.toThrow(/^csv: /);
});

test('refuses more than 4 MB', async ({ callTool }) => {
  await expect(callTool('import_csv', { csv: 'a,b,'.repeat(1_100_000) })).rejects.toThrow(
    'csv: Expected at most 4 MB',
  );
});

test('keeps an imported exercise on undo when another workout uses it', async ({
  callTool,
  log,
}) => {
  const { batchId } = await callTool('import_csv', { csv: LIFTS_CSV });
  const exercises = [{ exercise: 'Atlas Stone', sets: [{ reps: 3 }] }];
  await callTool('log_workout', { title: 'Strongman', type: 'strength', exercises });

  await callTool('undo', { batchId });

  expect(await log.readRows('workout')).toMatchObject([{ title: 'Strongman' }]);
  expect(await log.readRows('customExercise')).toMatchObject([{ name: 'Atlas Stone' }]);
});
