import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { buildHevyCsv, buildHevyHistory } from '@workout-meal-log/test/builders/importFiles';
import { buildRoutine, buildStep } from '@workout-meal-log/test/builders/plans';
import { importCsv, undoBatch } from '@workout-meal-log/test/support/importLog';
import { createTestLog, readAllRows } from '@workout-meal-log/test/support/testLog';
import { AbortError } from 'es-toolkit';
import { assert, expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import type { Log } from '../../database/Log';
import { undoInSlices } from '../../database/undoInSlices';

const CUSTOM_EXERCISE_CSV = buildHevyCsv([
  { date: '2026-06-08', exerciseNames: ['Kelso Shrug'] },
  { date: '2026-06-09', exerciseNames: ['Kelso Shrug'] },
]);

function editFirstWorkout(log: Log): string {
  const [workout] = readAllRows(log, 'workout');
  assert(workout);
  commitChanges(log, [draftSave('workout', workout, { ...workout, notes: 'Felt strong' })]);
  return workout.id;
}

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
