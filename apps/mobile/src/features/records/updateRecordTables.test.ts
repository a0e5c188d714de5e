import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { buildPullResponse } from '@workout-meal-log/test/builders/changes';
import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { createTestLog, readAllChanges } from '@workout-meal-log/test/support/testLog';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import type { Log } from '../../database/Log';
import { undoChanges } from '../../database/undoChanges';
import { applyPullResponse } from '../../sync/applyServerResponse';
import { readExerciseBest, readExerciseRecords, readRecords } from './recordQueries';

function readHeaviest({ database }: Log, exerciseId = 'bench-press') {
  return readExerciseBest(database, exerciseId).heaviest;
}

test('stores a first value as the best', () => {
  expect(readHeaviest(createWorkoutLog(buildLiftWorkout('2026-06-01', 80)))).toBe(80);
});

test.each([102.058, 102.06])('leaves 102.058 kg the record after a later %d kg', (weightKg) => {
  const { database } = createWorkoutLog(
    buildLiftWorkout('2026-06-08', weightKg),
    buildLiftWorkout('2026-06-01', 102.058),
  );

  expect(readExerciseRecords(database, 'bench-press')).toMatchObject([{ date: '2026-06-01' }]);
});

test('lowers the record when its workout is corrected', () => {
  const workout = buildLiftWorkout('2026-06-01', 800);
  const log = createWorkoutLog(workout);
  const { sets } = buildLiftWorkout('2026-06-01', 80);

  commitChanges(log, [draftSave('workout', workout, { ...workout, sets })]);

  expect(readHeaviest(log)).toBe(80);
});

test('removes the records of the only workout when it is deleted', () => {
  const workout = buildLiftWorkout('2026-06-01', 80);
  const log = createWorkoutLog(workout);

  commitChanges(log, [draftDelete('workout', workout)]);

  expect(readRecords(log.database)).toEqual([]);
});

test('restores the previous best when an import is undone', () => {
  const log = createWorkoutLog(buildLiftWorkout('2026-06-01', 80));
  const drafts = [draftCreate('workout', buildLiftWorkout('2026-06-02', 180))];
  commitChanges(log, drafts, 'import');
  const importedChanges = readAllChanges(log).filter(({ actor }) => actor === 'import');

  undoChanges(log, importedChanges);

  expect(readHeaviest(log)).toBe(80);
});

test('sets a record from a workout that is pulled from the server', () => {
  const log = createTestLog();
  const draft = draftCreate('workout', buildLiftWorkout('2026-06-01', 85));

  applyPullResponse(log, buildPullResponse([draft]));

  expect(readHeaviest(log)).toBe(85);
});

test('improves a fastest time when the route arrives after the run', () => {
  const run = buildWorkout({ type: 'run', distanceM: 2000, durationSec: 600 });
  const log = createWorkoutLog(run);
  const samples = buildWorkoutSamples({ id: run.id, route: buildRoute([330, 270]) });

  commitChanges(log, [draftCreate('workoutSamples', samples)]);

  expect(readRecords(log.database).find(({ segmentM }) => segmentM === 1000)?.value).toBe(270);
});

test('sets the record of a custom exercise that arrives after its workout', () => {
  const exercise = buildCustomExercise();
  const log = createWorkoutLog(buildLiftWorkout('2026-06-01', 40, exercise.id));

  commitChanges(log, [draftCreate('customExercise', exercise)]);

  expect(readHeaviest(log, exercise.id)).toBe(40);
});

test('removes the record of a custom exercise that becomes assisted', () => {
  const exercise = buildCustomExercise({ loadType: 'external' });
  const log = createWorkoutLog(buildLiftWorkout('2026-06-01', 40, exercise.id));
  commitChanges(log, [draftCreate('customExercise', exercise)]);

  commitChanges(log, [
    draftSave('customExercise', exercise, { ...exercise, loadType: 'assisted' }),
  ]);

  expect(readHeaviest(log, exercise.id)).toBeNull();
});

test('moves a record with a workout that is moved twice in one commit', () => {
  const workout = buildLiftWorkout('2026-06-01', 80);
  const log = createWorkoutLog(workout);
  const movedWorkout = { ...buildLiftWorkout('2026-06-02', 80), id: workout.id };
  const finalWorkout = { ...buildLiftWorkout('2026-06-03', 80), id: workout.id };

  commitChanges(log, [
    draftSave('workout', workout, movedWorkout),
    draftSave('workout', movedWorkout, finalWorkout),
  ]);

  expect(readExerciseRecords(log.database, 'bench-press')).toMatchObject([{ date: '2026-06-03' }]);
});
