import { draftCreate } from '@workout-meal-log/domain/changes';
import { createSets } from '@workout-meal-log/domain/plans';
import { getCurrentEntry } from '@workout-meal-log/domain/player';
import {
  buildFix,
  buildLiftStep,
  buildStartRequest,
  START_MS,
} from '@workout-meal-log/test/builders/player';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createTestLog, disableWrites } from '@workout-meal-log/test/support/testLog';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { readActiveRoute, readActiveWorkout } from './activeWorkoutQueries';
import { dispatchPlayerAction, getPlayerStore } from './playerStore';
import { startWorkout } from './startWorkout';

test('stores the current set, its edited weight and the start time on every action', () => {
  const log = createTestLog();
  startWorkout(log, buildStartRequest({ steps: [buildLiftStep(5)] }));

  for (const setId of [1, 2, 3]) dispatchPlayerAction(log, { type: 'completeSet', setId });
  dispatchPlayerAction(log, { type: 'editSet', setId: 4, changes: { weightKg: 62.5 } });

  const storedState = readActiveWorkout(log.database);
  expect(storedState?.startedAtMs).toBe(START_MS);
  expect(storedState && getCurrentEntry(storedState)).toMatchObject({
    setIndex: 3,
    set: { weightKg: 62.5 },
  });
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

test('keeps a completed set in memory when the disk refuses it', () => {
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

test('prefills an open weight from the last workout', () => {
  const log = createTestLog();
  commitChanges(log, [
    draftCreate('workout', buildWorkout({ sets: [buildSet({ weightKg: 72.5 })] })),
  ]);

  startWorkout(
    log,
    buildStartRequest({ steps: [buildLiftStep(1, { sets: createSets(1, { reps: 8 }) })] }),
  );

  expect(readActiveWorkout(log.database)?.steps[0]?.sets).toMatchObject([{ weightKg: 72.5 }]);
});
