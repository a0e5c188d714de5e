import { createSets } from '@workout-meal-log/domain/plans';
import {
  buildFix,
  buildLiftStep,
  buildStartRequest,
  START_MS,
} from '@workout-meal-log/test/builders/player';
import { buildLiftWorkout } from '@workout-meal-log/test/builders/records';
import { createTestLog, disableWrites } from '@workout-meal-log/test/support/testLog';
import { createWorkoutLog } from '@workout-meal-log/test/support/workoutLog';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { readActiveRoute, readActiveWorkout } from './activeWorkoutQueries';
import { dispatchPlayerAction, getPlayerStore } from './playerStore';
import { startWorkout } from './startWorkout';

test('stores the start time', () => {
  const log = createTestLog();

  startWorkout(log, buildStartRequest());

  expect(readActiveWorkout(log.database)?.startedAtMs).toBe(START_MS);
});

test('stores the next set as the current one after a set is completed', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest());

  dispatchPlayerAction(log, { type: 'completeSet', setId: 1 });

  expect(readActiveWorkout(log.database)?.currentSetId).toBe(2);
});

test('stores an edited weight before its set is completed', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest({ steps: [buildLiftStep(1)] }));

  dispatchPlayerAction(log, { type: 'editSet', setId: 1, changes: { weightKg: 62.5 } });

  expect(readActiveWorkout(log.database)?.steps[0]?.sets).toMatchObject([{ weightKg: 62.5 }]);
});

test('appends route points instead of storing the route in the state', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest({ type: 'run', steps: [] }));
  dispatchPlayerAction(log, { type: 'play' });

  for (const index of range(100)) {
    dispatchPlayerAction(log, { type: 'recordFix', fix: buildFix(index * 3, index * 10) });
  }

  expect(readActiveRoute(log.database)).toHaveLength(100);
  expect(readActiveWorkout(log.database)?.recentRoute).toHaveLength(32);
});

test('keeps a completed set in memory when the write fails', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest());
  disableWrites(log);

  expect(() => dispatchPlayerAction(log, { type: 'completeSet', setId: 1 })).toThrow('readonly');

  expect(getPlayerStore(log.database).getState()?.currentSetId).toBe(2);
});

test('does not replace the workout in progress with another', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest({ title: 'Upper body' }));

  startWorkout(log, buildStartRequest({ title: 'Legs' }));

  expect(readActiveWorkout(log.database)?.title).toBe('Upper body');
});

test('prefills a missing weight from the last workout', () => {
  const log = createWorkoutLog(buildLiftWorkout('2026-06-08', 72.5));
  const steps = [buildLiftStep(1, { sets: createSets(1, { reps: 8 }) })];

  startWorkout(log, buildStartRequest({ steps }));

  expect(readActiveWorkout(log.database)?.steps[0]?.sets).toMatchObject([{ weightKg: 72.5 }]);
});
