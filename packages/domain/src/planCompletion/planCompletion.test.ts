import { randomUUID } from 'node:crypto';

import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { describe, expect, test } from 'vitest';

import { draftWorkoutCreation, draftWorkoutDeletion } from './planCompletion';

describe('draftWorkoutCreation', () => {
  test('completes the open plan of the same date and type', () => {
    const plan = buildPlannedWorkout();

    expect(draftWorkoutCreation(buildWorkout(), [plan])).toMatchObject([
      { entity: 'workout', after: { plannedId: plan.id } },
      { entityId: plan.id, after: { status: 'done' } },
    ]);
  });

  test('prefers the plan that plannedId names', () => {
    const namedPlan = buildPlannedWorkout({ date: '2026-06-12' });
    const workout = buildWorkout({ plannedId: namedPlan.id });

    const drafts = draftWorkoutCreation(workout, [buildPlannedWorkout(), namedPlan]);

    expect(drafts.map(({ entityId }) => entityId)).toEqual([workout.id, namedPlan.id]);
  });

  test.each([
    { type: 'run' },
    { date: '2026-06-11' },
    { status: 'skipped' },
    { status: 'done' },
  ] as const)('does not complete a plan with %o', (overrides) => {
    const drafts = draftWorkoutCreation(buildWorkout(), [buildPlannedWorkout(overrides)]);

    expect(drafts).toMatchObject([{ entity: 'workout', after: { plannedId: null } }]);
  });

  test('clears a plannedId whose plan was deleted', () => {
    const drafts = draftWorkoutCreation(buildWorkout({ plannedId: randomUUID() }), []);

    expect(drafts).toMatchObject([{ after: { plannedId: null } }]);
  });
});

test('reopens the plan when its workout is deleted', () => {
  const plan = buildPlannedWorkout({ status: 'done' });

  expect(draftWorkoutDeletion(buildWorkout({ plannedId: plan.id }), plan)).toMatchObject([
    { entity: 'workout', operation: 'delete' },
    { entityId: plan.id, after: { status: 'planned' } },
  ]);
});
