import {
  applyActions,
  buildHoldStep,
  buildLiftStep,
  buildPlayerState,
  toTimeMs,
} from '@workout-meal-log/test/builders/player';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRestStep } from '../plans';
import { workoutSchema } from '../workouts';
import type { PlayerAction } from './applyPlayerAction';
import { createFinishedWorkout } from './results';
import { countSets, getCurrentEntry } from './setOrder';

const ACTION_INTERVAL_SEC = 20;
const MAX_ACTION_COUNT = 30;

const idArbitrary = fc.integer({ min: 1, max: 8 });
const actionArbitrary: fc.Arbitrary<PlayerAction> = fc.oneof(
  fc.record({ type: fc.constantFrom('tick', 'play', 'pause', 'skipSet', 'skipRest') }),
  fc.record({
    type: fc.constantFrom('completeSet', 'reopenSet', 'selectSet', 'removeSet'),
    setId: idArbitrary,
  }),
  fc.record({ type: fc.constantFrom('addSet', 'removeStep'), stepId: idArbitrary }),
  fc.record({ type: fc.constant('moveStep'), stepId: idArbitrary, offset: fc.constantFrom(1, -1) }),
  fc.record({ type: fc.constant('linkStep'), stepId: idArbitrary, isLinkedToNext: fc.boolean() }),
  fc.record({
    type: fc.constant('swapStep'),
    stepId: idArbitrary,
    replacement: fc.constant(buildHoldStep(1)),
  }),
);

const stateArbitrary = fc
  .array(actionArbitrary, { maxLength: MAX_ACTION_COUNT, size: 'max' })
  .map((actions) => {
    const steps = [
      buildLiftStep(2, { isLinkedToNext: true }),
      buildHoldStep(2),
      createRestStep(30),
      buildHoldStep(2),
    ];
    return actions.reduce(
      (state, action, index) => applyActions(state, [index * ACTION_INTERVAL_SEC, action]),
      buildPlayerState({ steps }),
    );
  });

test('has a current exercise while a set is pending, after any actions', () => {
  const property = fc.property(stateArbitrary, (state) => {
    fc.pre(countSets(state, 'pending') > 0);
    expect(getCurrentEntry(state)?.step.exerciseId).toEqual(expect.any(String));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('can be finished as a valid workout, after any actions', () => {
  const property = fc.property(stateArbitrary, (state) => {
    const workout = createFinishedWorkout(state, toTimeMs(MAX_ACTION_COUNT * ACTION_INTERVAL_SEC));
    expect(workoutSchema.safeParse(workout).error).toBeUndefined();
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
