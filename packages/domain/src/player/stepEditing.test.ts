import {
  applyActions,
  buildLiftStep,
  buildPlayerState,
} from '@workout-meal-log/test/builders/player';
import { expect, test } from 'vitest';

import type { PlayerState } from './playerState';
import { getCurrentEntry, listPendingEntries } from './setOrder';

const PULL_UPS = buildLiftStep(2, { exerciseId: 'pull-up' });
const SQUATS = buildLiftStep(2, { exerciseId: 'back-squat' });
const SUPERSET = [
  buildLiftStep(3, { isLinkedToNext: true, restSec: 0 }),
  buildLiftStep(3, { exerciseId: 'pull-up' }),
];

function listSetCounts(state: PlayerState) {
  return state.steps.map(({ exerciseId, sets }) => [exerciseId, sets.length]);
}

function getCurrentExerciseId(state: PlayerState) {
  return getCurrentEntry(state)?.step.exerciseId;
}

test('selects the first exercise that is added to an empty workout', () => {
  const state = applyActions(buildPlayerState({ steps: [] }), [
    0,
    { type: 'addSteps', steps: [PULL_UPS] },
  ]);

  expect(getCurrentExerciseId(state)).toBe('pull-up');
});

test('selects the next exercise when the current exercise is removed', () => {
  const state = buildPlayerState({ steps: [buildLiftStep(3), PULL_UPS] });

  expect(getCurrentExerciseId(applyActions(state, [0, { type: 'removeStep', stepId: 1 }]))).toBe(
    'pull-up',
  );
});

test('does not pull the next exercise into a superset whose last step is removed', () => {
  const steps = [buildLiftStep(3, { isLinkedToNext: true }), PULL_UPS, buildLiftStep(1)];

  const state = applyActions(buildPlayerState({ steps }), [0, { type: 'removeStep', stepId: 2 }]);

  expect(state.steps[0]?.isLinkedToNext).toBe(false);
});

test('moves an exercise before its neighbour', () => {
  const steps = [buildLiftStep(3), PULL_UPS];

  const state = applyActions(buildPlayerState({ steps }), [
    0,
    { type: 'moveStep', stepId: 2, offset: -1 },
  ]);

  expect(listSetCounts(state)).toEqual([
    ['pull-up', 2],
    ['bench-press', 3],
  ]);
});

test('keeps the completed sets of an exercise that is swapped', () => {
  const state = applyActions(
    buildPlayerState(),
    [0, { type: 'completeSet', setId: 1 }],
    [0, { type: 'swapStep', stepId: 1, replacement: PULL_UPS }],
  );

  expect(listSetCounts(state)).toEqual([
    ['bench-press', 1],
    ['pull-up', 2],
  ]);
});

test('continues with the replacement of the current exercise', () => {
  const state = applyActions(buildPlayerState(), [
    0,
    { type: 'swapStep', stepId: 1, replacement: PULL_UPS },
  ]);

  expect(getCurrentExerciseId(state)).toBe('pull-up');
});

test('adds a pending copy of the last set to a finished exercise', () => {
  const state = applyActions(
    buildPlayerState({ steps: [buildLiftStep(1)] }),
    [0, { type: 'completeSet', setId: 1 }],
    [0, { type: 'addSet', stepId: 1 }],
  );

  expect(getCurrentEntry(state)?.set).toMatchObject({ status: 'pending', weightKg: 80, reps: 5 });
});

test('adds no set beyond the 100 that a routine can hold', () => {
  const state = applyActions(buildPlayerState({ steps: [buildLiftStep(100)] }), [
    0,
    { type: 'addSet', stepId: 1 },
  ]);

  expect(listSetCounts(state)).toEqual([['bench-press', 100]]);
});

test('removes an exercise with its only set', () => {
  const state = applyActions(buildPlayerState({ steps: [buildLiftStep(1)] }), [
    0,
    { type: 'removeSet', setId: 1 },
  ]);

  expect(state).toMatchObject({ steps: [], currentSetId: null });
});

test('moves a superset as a whole past the next exercise', () => {
  const steps = [...SUPERSET, SQUATS];

  const state = applyActions(buildPlayerState({ steps }), [
    0,
    { type: 'moveStep', stepId: 2, offset: 1 },
  ]);

  expect(state.steps).toMatchObject([
    { exerciseId: 'back-squat', isLinkedToNext: false },
    { exerciseId: 'bench-press', isLinkedToNext: true },
    { exerciseId: 'pull-up', isLinkedToNext: false },
  ]);
});

test('continues with the next exercise when the current one is moved later', () => {
  const steps = [buildLiftStep(3), PULL_UPS];

  const state = applyActions(buildPlayerState({ steps }), [
    0,
    { type: 'moveStep', stepId: 1, offset: 1 },
  ]);

  expect(getCurrentExerciseId(state)).toBe('pull-up');
});

test('does not rest between two exercises that were just linked', () => {
  const state = applyActions(
    buildPlayerState({ steps: [buildLiftStep(2), PULL_UPS] }),
    [0, { type: 'linkStep', stepId: 1, isLinkedToNext: true }],
    [30, { type: 'completeSet', setId: 1 }],
  );

  expect(state.timer).toBeNull();
});

test.each([
  { stepId: 1, expectedIds: ['back-squat', 'pull-up', 'back-squat', 'pull-up'] },
  { stepId: 2, expectedIds: ['bench-press', 'back-squat', 'bench-press', 'back-squat'] },
])(
  'keeps a superset alternating when step $stepId is swapped after a round',
  ({ stepId, expectedIds }) => {
    const state = applyActions(
      buildPlayerState({ steps: SUPERSET }),
      [0, { type: 'completeSet', setId: 1 }],
      [0, { type: 'completeSet', setId: 4 }],
      [0, { type: 'swapStep', stepId, replacement: SQUATS }],
    );

    expect(listPendingEntries(state).map(({ step }) => step.exerciseId)).toEqual(expectedIds);
  },
);

test('alternates at once when an exercise is linked after its first set', () => {
  const state = applyActions(
    buildPlayerState({ steps: [buildLiftStep(3), PULL_UPS] }),
    [0, { type: 'completeSet', setId: 1 }],
    [0, { type: 'linkStep', stepId: 1, isLinkedToNext: true }],
  );

  expect(listPendingEntries(state).map(({ step }) => step.exerciseId)).toEqual([
    'bench-press',
    'pull-up',
    'bench-press',
    'pull-up',
  ]);
});
