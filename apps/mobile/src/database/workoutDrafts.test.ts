import { draftCreate } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { describe, expect, test } from 'vitest';

import { commitChanges } from './commitChanges';
import { draftWorkoutUpdate } from './workoutDrafts';

const completedPlan = buildPlannedWorkout({ status: 'done' });
const workout = buildWorkout({ plannedId: completedPlan.id });

function draftEdit(editedFields: Partial<Workout>, otherPlans: PlannedWorkout[] = []) {
  const log = createTestLog();
  commitChanges(log, [
    draftCreate('workout', workout),
    ...[completedPlan, ...otherPlans].map((plan) => draftCreate('plannedWorkout', plan)),
  ]);
  return draftWorkoutUpdate(log.database, workout, { ...workout, ...editedFields });
}

describe.each([{ date: '2026-06-09' }, { type: 'run' }] as const)(
  'a change to %o',
  (editedFields) => {
    test('reopens the plan that the workout completed', () => {
      expect(draftEdit(editedFields)).toMatchObject([
        { entityId: workout.id, operation: 'update', after: { plannedId: null } },
        { entityId: completedPlan.id, after: { status: 'planned' } },
      ]);
    });

    test('completes the open plan that now matches', () => {
      const matchingPlan = buildPlannedWorkout(editedFields);

      expect(draftEdit(editedFields, [matchingPlan])).toMatchObject([
        { entityId: workout.id, after: { plannedId: matchingPlan.id } },
        { entityId: matchingPlan.id, after: { status: 'done' } },
        { entityId: completedPlan.id },
      ]);
    });
  },
);

test('keeps the plan when only the notes change', () => {
  expect(draftEdit({ notes: 'Felt strong' }, [buildPlannedWorkout()])).toMatchObject([
    { entityId: workout.id, after: { plannedId: completedPlan.id } },
  ]);
});

test("keeps the plan when a workout done early moves to the plan's date", () => {
  const log = createTestLog();
  const earlyWorkout = { ...workout, date: '2026-06-09' };
  commitChanges(log, [
    draftCreate('workout', earlyWorkout),
    draftCreate('plannedWorkout', completedPlan),
  ]);

  expect(draftWorkoutUpdate(log.database, earlyWorkout, workout)).toMatchObject([
    { entityId: workout.id, after: { plannedId: completedPlan.id } },
  ]);
});

test('completes no second plan when a move is saved twice', () => {
  const log = createTestLog();
  const movedWorkout = { ...workout, date: '2026-06-09' };
  commitChanges(log, [
    draftCreate('workout', workout),
    draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-09' })),
    draftCreate('plannedWorkout', buildPlannedWorkout({ date: '2026-06-09' })),
  ]);
  commitChanges(log, draftWorkoutUpdate(log.database, workout, movedWorkout));

  const changes = commitChanges(log, draftWorkoutUpdate(log.database, workout, movedWorkout));

  expect(changes).toEqual([]);
});
