import { draftCreate } from '@workout-meal-log/domain/changes';
import { type PlannedWorkout, STARTER_ROUTINES } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout, buildRoutine } from '@workout-meal-log/test/builders/plans';
import { buildFix, buildStartRequest } from '@workout-meal-log/test/builders/player';
import { createTestLog, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { describe, expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { undoChanges } from '../../../database/undoChanges';
import { readActiveRoute, readActiveWorkout } from './activeWorkoutQueries';
import { discardWorkout, finishWorkout } from './endWorkout';
import { dispatchPlayerAction } from './playerStore';
import { startWorkout } from './startWorkout';

/** Starts a planned workout of three sets, and completes the first. */
function startPlan(overrides: Partial<PlannedWorkout> = {}) {
  const log = createTestLog();
  const plan = buildPlannedWorkout(overrides);
  commitChanges(log, [draftCreate('plannedWorkout', plan)]);
  startWorkout(log, buildStartRequest({ plannedId: plan.id }));
  dispatchPlayerAction(log, { type: 'completeSet', setId: 1 });
  return log;
}

/** Starts a routine of 80 kg, and completes its set with 85 kg. */
function startRoutine() {
  const log = createTestLog();
  const routine = buildRoutine();
  commitChanges(log, [draftCreate('routine', routine)]);
  startWorkout(log, { ...routine, routineId: routine.id });
  dispatchPlayerAction(log, { type: 'editSet', setId: 1, changes: { weightKg: 85 } });
  dispatchPlayerAction(log, { type: 'completeSet', setId: 1 });
  return log;
}

function recordRun() {
  const log = createTestLog();
  startWorkout(log, buildStartRequest({ type: 'run', steps: [] }));
  dispatchPlayerAction(log, { type: 'play' });
  dispatchPlayerAction(log, { type: 'recordFix', fix: buildFix(0, 0) });
  dispatchPlayerAction(log, { type: 'recordFix', fix: buildFix(30, 100) });
  return log;
}

describe('finishWorkout', () => {
  test('logs the sets that were not completed as not done', () => {
    const log = startPlan();

    finishWorkout(log);

    expect(readAllRows(log, 'workout')[0]?.sets).toMatchObject([
      { done: true },
      { done: false },
      { done: false },
    ]);
  });

  test('completes a planned workout of another date', () => {
    const log = startPlan({ date: '2026-06-12' });

    finishWorkout(log);

    expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
  });

  test('logs one workout when it is called twice', () => {
    const log = startPlan();
    finishWorkout(log);

    finishWorkout(log);

    expect(readAllRows(log, 'workout')).toHaveLength(1);
  });

  test('logs a workout on its start date when it is finished after midnight', () => {
    const log = createTestLog({ now: '2026-06-10T23:40:00.000Z', timeZone: 'UTC' });
    startWorkout(log, buildStartRequest());
    const laterLog = createTestLog({
      database: log.database,
      now: '2026-06-11T00:25:00.000Z',
      timeZone: 'UTC',
    });

    finishWorkout(laterLog);

    expect(readAllRows(log, 'workout')).toMatchObject([{ date: '2026-06-10', durationSec: 2700 }]);
  });

  test('logs a run that was opened the evening before on the date of Start run', () => {
    const log = createTestLog({ now: '2026-06-10T21:00:00.000Z', timeZone: 'UTC' });
    startWorkout(log, buildStartRequest({ type: 'run', steps: [] }));
    const morningLog = createTestLog({
      database: log.database,
      now: '2026-06-11T06:00:00.000Z',
      timeZone: 'UTC',
    });
    dispatchPlayerAction(morningLog, { type: 'play' });

    finishWorkout(morningLog);

    expect(readAllRows(log, 'workout')).toMatchObject([{ date: '2026-06-11' }]);
  });

  test('logs the workout after its plan has been undone', () => {
    const log = startPlan();
    undoChanges(log, readAllChanges(log));

    finishWorkout(log);

    expect(readAllRows(log, 'workout')).toMatchObject([{ title: 'Upper body', plannedId: null }]);
  });

  test('stores the route with the workout', () => {
    const log = recordRun();

    finishWorkout(log);

    expect(readAllRows(log, 'workoutSamples')).toMatchObject([
      { route: [{ offsetSec: 0 }, { offsetSec: 30 }] },
    ]);
  });

  test.each([
    { routineUpdate: 'weights', expectedKg: 85 },
    { routineUpdate: 'none', expectedKg: 80 },
  ] as const)(
    'leaves $expectedKg kg in the routine when routineUpdate is $routineUpdate',
    ({ routineUpdate, expectedKg }) => {
      const log = startRoutine();

      finishWorkout(log, { routineUpdate });

      expect(readAllRows(log, 'routine')[0]?.steps[0]?.sets).toMatchObject([
        { weightKg: expectedKg },
      ]);
    },
  );

  test('saves a changed starter routine as a routine of the user', () => {
    const log = createTestLog();
    const routineId = STARTER_ROUTINES[0]?.id;
    startWorkout(log, buildStartRequest({ routineId }));

    finishWorkout(log, { routineUpdate: 'all' });

    expect(readAllRows(log, 'routine')).toMatchObject([
      { id: routineId, steps: [{ exerciseId: 'bench-press' }] },
    ]);
  });

  test('keeps the workout in progress when the commit is refused', () => {
    const log = recordRun();

    expect(() => finishWorkout(log, { manualDistanceM: -1 })).toThrow('distanceM');

    expect(readActiveWorkout(log.database)).not.toBeNull();
  });
});

describe('discardWorkout', () => {
  test('marks the planned workout as discarded', () => {
    const log = startPlan();

    discardWorkout(log);

    expect(readAllRows(log, 'plannedWorkout')).toMatchObject([{ status: 'discarded' }]);
  });

  test('logs no workout', () => {
    const log = recordRun();

    discardWorkout(log);

    expect(readAllRows(log, 'workout')).toEqual([]);
  });

  test('deletes the recorded route', () => {
    const log = recordRun();

    discardWorkout(log);

    expect(readActiveRoute(log.database)).toEqual([]);
  });
});
