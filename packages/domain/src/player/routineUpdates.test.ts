import {
  applyActions,
  buildLiftStep,
  buildPlayerState,
} from '@workout-meal-log/test/builders/player';
import { describe, expect, test } from 'vitest';

import { createSets } from '../plans';
import { listRoutineUpdates, updateRoutineSteps } from './routineUpdates';
import type { SetChanges } from './stepEditing';

const ROUTINE_STEPS = [buildLiftStep(1)];

function completeFirstSet(changes: SetChanges, steps = ROUTINE_STEPS) {
  return applyActions(
    buildPlayerState({ steps }),
    [0, { type: 'editSet', setId: 1, changes }],
    [0, { type: 'completeSet', setId: 1 }],
  );
}

test.each([
  { changes: {}, expectedUpdates: ['none'] },
  { changes: { weightKg: 85 }, expectedUpdates: ['none', 'weights'] },
  { changes: { reps: 3 }, expectedUpdates: ['none', 'all'] },
  { changes: { weightKg: 85, reps: 3 }, expectedUpdates: ['none', 'weights', 'all'] },
])('offers $expectedUpdates after the changes $changes', ({ changes, expectedUpdates }) => {
  expect(listRoutineUpdates(completeFirstSet(changes), ROUTINE_STEPS)).toEqual(expectedUpdates);
});

test('does not count a weight that the routine leaves open as a change', () => {
  const steps = [buildLiftStep(1, { sets: createSets(1, { reps: 5 }) })];

  expect(listRoutineUpdates(completeFirstSet({ weightKg: 85 }, steps), steps)).toEqual(['none']);
});

describe('an update of the weights', () => {
  test('keeps the target reps of a set that fell short', () => {
    const state = completeFirstSet({ weightKg: 85, reps: 3 });

    expect(updateRoutineSteps(state, ROUTINE_STEPS, 'weights')).toMatchObject([
      { sets: [{ weightKg: 85, reps: 5 }] },
    ]);
  });

  test('ignores a failed attempt', () => {
    const state = completeFirstSet({ weightKg: 100, reps: 0 });

    expect(updateRoutineSteps(state, ROUTINE_STEPS, 'weights')).toEqual(ROUTINE_STEPS);
  });

  test('keeps an exercise that was swapped', () => {
    const state = completeFirstSet({ weightKg: 30 }, [buildLiftStep(1, { exerciseId: 'dip' })]);

    expect(updateRoutineSteps(state, ROUTINE_STEPS, 'weights')).toEqual(ROUTINE_STEPS);
  });

  test('keeps two steps of one exercise apart', () => {
    const steps = [buildLiftStep(1), buildLiftStep(1)];

    const updatedSteps = updateRoutineSteps(
      completeFirstSet({ weightKg: 85 }, steps),
      steps,
      'weights',
    );

    expect(updatedSteps.map(({ sets }) => sets[0]?.weightKg)).toEqual([85, 80]);
  });
});
