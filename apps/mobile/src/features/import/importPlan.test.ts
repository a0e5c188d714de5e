import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { buildHevyCsv, buildHevyHistory } from '@workout-meal-log/test/builders/importFiles';
import {
  buildPlannedWorkout,
  buildRoutine,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { importCsv, undoBatch } from '@workout-meal-log/test/support/importLog';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { AbortError } from 'es-toolkit';
import { assert, expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import type { Log } from '../../database/Log';
import { undoInSlices } from '../../database/undoInSlices';
import { readExerciseBest, readExerciseRecords, readNewRecords, readRecords } from '../records';

const ONE_WORKOUT_CSV = buildHevyCsv([{ date: '2026-06-09' }]);
const CUSTOM_EXERCISE_CSV = buildHevyCsv([
  { date: '2026-06-08', exerciseNames: ['Kelso Shrug'] },
  { date: '2026-06-09', exerciseNames: ['Kelso Shrug'] },
]);

function logBenchPress(log: Log, date: string, weightKg: number): string {
  const workout = buildWorkout({ date, sets: [buildSet({ weightKg })] });
  commitChanges(log, [draftCreate('workout', workout)]);
  return workout.id;
}

function editFirstWorkout(log: Log): string {
  const [workout] = readAllRows(log, 'workout');
  assert(workout);
  commitChanges(log, [draftSave('workout', workout, { ...workout, notes: 'Felt strong' })]);
  return workout.id;
}

test('records the file as the first change of the batch', async () => {
  const log = createTestLog();

  const batchId = await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllChanges(log)).toMatchObject([
    { batchId, actor: 'import', after: { fileName: 'workouts.csv', rowCount: 20 } },
    { batchId, actor: 'import', entity: 'workout' },
  ]);
});

test('adds only the two new workouts of a later export', async () => {
  const log = createTestLog();
  await importCsv(log, buildHevyCsv(buildHevyHistory(52).slice(2)));

  await importCsv(log, buildHevyCsv(buildHevyHistory(52)));

  expect(readAllRows(log, 'workout')).toHaveLength(52);
});

test('keeps the workouts of the first export when a later one is undone', async () => {
  const log = createTestLog();
  await importCsv(log, buildHevyCsv(buildHevyHistory(52).slice(2)));
  const batchId = await importCsv(log, buildHevyCsv(buildHevyHistory(52)));

  await undoBatch(log, batchId);

  expect(readAllRows(log, 'workout')).toHaveLength(50);
});

test('imports a file again after its undo', async () => {
  const log = createTestLog();
  await undoBatch(log, await importCsv(log, CUSTOM_EXERCISE_CSV));

  await importCsv(log, CUSTOM_EXERCISE_CSV);

  expect(readAllRows(log, 'workout')).toHaveLength(2);
  expect(readAllRows(log, 'customExercise')).toMatchObject([{ name: 'Kelso Shrug' }]);
});

test('does not repeat a workout that was logged in the app', async () => {
  const log = createTestLog();
  const workout = buildWorkout({
    date: '2026-06-09',
    startedAt: '2026-06-09T16:05:00.000Z',
    sets: [buildSet()],
  });
  commitChanges(log, [draftCreate('workout', workout)]);

  await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllRows(log, 'workout')).toEqual([workout]);
});

test('completes the planned workout of an imported day', async () => {
  const log = createTestLog();
  commitChanges(log, [draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-09' }))]);

  await importCsv(log, ONE_WORKOUT_CSV);

  expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
});

test('sets a record with an imported set', async () => {
  const log = createTestLog();
  logBenchPress(log, '2026-06-01', 80);

  await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 180 }]));

  expect(readExerciseBest(log.database, 'bench-press').heaviest).toBe(180);
});

test('measures a new record against the best from before an undone import', async () => {
  const log = createTestLog();
  logBenchPress(log, '2026-06-01', 80);
  await undoBatch(log, await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 180 }])));

  const workoutId = logBenchPress(log, '2026-06-10', 82.5);

  expect(readNewRecords(log.database, workoutId)).toMatchObject([
    { value: 82.5, previousValue: 80 },
  ]);
});

test('takes an imported 102.06 kg for a tie with 225 lb', async () => {
  const log = createTestLog();
  const workoutId = logBenchPress(log, '2026-06-01', 102.058);

  await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 102.06 }]));

  expect(readExerciseRecords(log.database, 'bench-press')).toMatchObject([{ workoutId }]);
});

test('sets no longest record with a workout that was left running', async () => {
  const log = createTestLog();
  const text = [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,RPE',
    '2026-06-05 18:00:00,Push,48h 40m,Bench Press (Barbell),1,80,5,0,0,',
  ].join('\n');

  await importCsv(log, text);

  expect(readRecords(log.database)).toMatchObject([{ metric: 'heaviest', value: 80 }]);
});

test('undoes nothing when an imported workout was edited', async () => {
  const log = createTestLog();
  const batchId = await importCsv(log, buildHevyCsv(buildHevyHistory(3)));
  const editedId = editFirstWorkout(log);

  const { blockedChanges } = await undoBatch(log, batchId);

  expect(blockedChanges).toMatchObject([{ entityId: editedId }]);
  expect(readAllRows(log, 'workout')).toHaveLength(3);
});

test('keeps the custom exercise of an edited workout when the rest is undone', async () => {
  const log = createTestLog();
  const batchId = await importCsv(log, CUSTOM_EXERCISE_CSV);
  const editedId = editFirstWorkout(log);
  const { undoableChanges } = await undoBatch(log, batchId);

  await undoInSlices(log, undoableChanges);

  expect(readAllRows(log, 'workout')).toMatchObject([{ id: editedId }]);
  expect(readAllRows(log, 'customExercise')).toMatchObject([{ name: 'Kelso Shrug' }]);
});

test('blocks the undo of an imported exercise that a routine uses', async () => {
  const log = createTestLog();
  const batchId = await importCsv(log, CUSTOM_EXERCISE_CSV);
  const steps = readAllRows(log, 'customExercise').map(({ id }) => buildStep({ exerciseId: id }));
  commitChanges(log, [draftCreate('routine', buildRoutine({ steps }))]);

  const { blockedChanges } = await undoBatch(log, batchId);

  expect(blockedChanges).toMatchObject([{ after: { name: 'Kelso Shrug' } }]);
});

test('keeps every workout when an undo is cancelled after its first slice', async () => {
  const log = createTestLog();
  const batchId = await importCsv(log, buildHevyCsv(buildHevyHistory(600)));
  const controller = new AbortController();
  function abortWhileWriting(progress: number): void {
    if (progress > 0.5) controller.abort();
  }

  const undo = undoBatch(log, batchId, {
    signal: controller.signal,
    onProgress: abortWhileWriting,
  });

  await expect(undo).rejects.toThrow(AbortError);
  expect(readAllRows(log, 'workout')).toHaveLength(600);
});
