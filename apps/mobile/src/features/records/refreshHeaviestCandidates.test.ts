import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import { readExerciseRecords, readNewRecords } from './recordQueries';

const firstWorkout = buildLiftWorkout('2026-06-01', 80);
const recordWorkout = buildLiftWorkout('2026-06-03', 100);
const lighterWorkout = buildLiftWorkout('2026-06-05', 90);

test('passes the record to a later, lighter workout when its workout is deleted', () => {
  const log = createWorkoutLog(firstWorkout, recordWorkout, lighterWorkout);

  commitChanges(log, [draftDelete('workout', recordWorkout)]);

  expect(readExerciseRecords(log.database, 'bench-press')).toMatchObject([
    { value: 90, workoutId: lighterWorkout.id },
  ]);
});

test('withdraws a new record when a heavier workout is logged before it', () => {
  const log = createWorkoutLog(firstWorkout, lighterWorkout);

  commitChanges(log, [draftCreate('workout', recordWorkout)]);

  expect(readNewRecords(log.database, lighterWorkout.id)).toEqual([]);
});

test('reports a new record when the heavier workout before it moves to a later date', () => {
  const log = createWorkoutLog(firstWorkout, recordWorkout, lighterWorkout);
  const movedWorkout = { ...buildLiftWorkout('2026-06-08', 100), id: recordWorkout.id };

  commitChanges(log, [draftSave('workout', recordWorkout, movedWorkout)]);

  expect(readNewRecords(log.database, lighterWorkout.id)).toMatchObject([
    { value: 90, previousValue: 80 },
  ]);
});

test('reports a later record once when an earlier workout is logged', () => {
  const log = createWorkoutLog(recordWorkout);

  commitChanges(log, [draftCreate('workout', firstWorkout)]);

  expect(readNewRecords(log.database, recordWorkout.id)).toMatchObject([
    { value: 100, previousValue: 80 },
  ]);
});
