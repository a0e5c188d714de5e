import { buildSetTarget, buildStep } from '@workout-meal-log/test/builders/plans';
import {
  applyActions,
  buildLiftStep,
  buildPlayerState,
} from '@workout-meal-log/test/builders/player';
import { expect, test } from 'vitest';

import type { PlayerState } from './playerState';
import { listSetEntries } from './setOrder';

function listWeights(state: PlayerState) {
  return listSetEntries(state.steps).map(({ set }) => set.weightKg);
}

function completeFirstSet(plannedWeightsKg: (number | null)[], weightKg: number) {
  const sets = plannedWeightsKg.map((plannedKg) => buildSetTarget({ weightKg: plannedKg }));
  return applyActions(
    buildPlayerState({ steps: [buildStep({ sets })] }),
    [0, { type: 'editSet', setId: 1, changes: { weightKg } }],
    [0, { type: 'completeSet', setId: 1 }],
  );
}

test('alternates the sets of linked steps', () => {
  const state = buildPlayerState({
    steps: [
      buildLiftStep(3, { isLinkedToNext: true }),
      buildLiftStep(2, { exerciseId: 'pull-up' }),
    ],
  });

  expect(listSetEntries(state.steps).map(({ step }) => step.exerciseId)).toEqual([
    'bench-press',
    'pull-up',
    'bench-press',
    'pull-up',
    'bench-press',
  ]);
});

test('carries a changed weight to the later sets that shared it', () => {
  expect(listWeights(completeFirstSet([80, 80, 70], 82.5))).toEqual([82.5, 82.5, 70]);
});

test('fills the later sets that have no weight', () => {
  expect(listWeights(completeFirstSet([null, null], 60))).toEqual([60, 60]);
});

test('corrects a mistyped weight in the later sets that took it over', () => {
  const state = applyActions(completeFirstSet([80, 80, 70], 825), [
    10,
    { type: 'editSet', setId: 1, changes: { weightKg: 82.5 } },
  ]);

  expect(listWeights(state)).toEqual([82.5, 82.5, 70]);
});

test('does not correct a later set that is done', () => {
  const state = applyActions(
    completeFirstSet([80, 80], 80),
    [90, { type: 'completeSet', setId: 2 }],
    [100, { type: 'editSet', setId: 1, changes: { weightKg: 75 } }],
  );

  expect(listWeights(state)).toEqual([75, 80]);
});

test('ignores a second completion of the same set', () => {
  const state = applyActions(buildPlayerState(), [0, { type: 'completeSet', setId: 1 }]);

  expect(applyActions(state, [1, { type: 'completeSet', setId: 1 }])).toBe(state);
});

test('skips a set without a rest', () => {
  const state = applyActions(buildPlayerState(), [0, { type: 'skipSet' }]);

  expect(state).toMatchObject({ currentSetId: 2, timer: null });
});

test('returns to an exercise that was left for later', () => {
  const state = applyActions(
    buildPlayerState({ steps: [buildLiftStep(1), buildLiftStep(1, { exerciseId: 'pull-up' })] }),
    [0, { type: 'selectSet', setId: 2 }],
    [0, { type: 'completeSet', setId: 2 }],
  );

  expect(state.currentSetId).toBe(1);
});

test('cancels the rest when a completed set is reopened', () => {
  const state = applyActions(
    buildPlayerState(),
    [0, { type: 'completeSet', setId: 1 }],
    [5, { type: 'reopenSet', setId: 1 }],
  );

  expect(state).toMatchObject({ currentSetId: 1, timer: null });
});
