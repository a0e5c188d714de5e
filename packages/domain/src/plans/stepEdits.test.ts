import { buildSetTarget, buildStep } from '@workout-meal-log/test/builders/plans';
import { expect, test } from 'vitest';

import { createRestStep, createSets } from './createSteps';
import { changeStepExercise, countEqualSets, resizeSets, setStepLink } from './stepEdits';

test('appends a working set after a warm-up', () => {
  expect(resizeSets([buildSetTarget({ kind: 'warmUp', reps: 10 })], 2)).toMatchObject([
    { kind: 'warmUp', reps: 10 },
    { kind: 'normal', reps: 10 },
  ]);
});

test('counts equal sets only up to the first different one', () => {
  const sets = [80, 80, 85, 80].map((weightKg) => buildSetTarget({ weightKg }));

  expect(countEqualSets(sets, 0, 'weightKg')).toBe(2);
});

test('keeps the reps and clears the weight when a lift is swapped', () => {
  const step = changeStepExercise(buildStep(), {
    id: 'dip',
    category: 'strength',
    measure: 'reps',
  });

  expect(step).toMatchObject({ exerciseId: 'dip', sets: [{ reps: 5, weightKg: null }] });
});

test('replaces reps with a duration when a lift is swapped for a hold', () => {
  const step = changeStepExercise(buildStep(), { id: 'plank', category: 'hold', measure: 'time' });

  expect(step).toMatchObject({ kind: 'time', sets: [{ reps: null, durationSec: 30 }] });
});

test('repeats a rest as often as the interval to which it is linked', () => {
  const steps = [buildStep({ sets: createSets(6, { reps: 5 }) }), createRestStep(90)];

  expect(setStepLink(steps, 0, true).map(({ sets }) => sets.length)).toEqual([6, 6]);
});

test('reduces a rest to one set when it is unlinked', () => {
  const steps = [
    buildStep({ sets: createSets(6, { reps: 5 }), isLinkedToNext: true }),
    { ...createRestStep(90), sets: createSets(6, { durationSec: 90 }) },
  ];

  expect(setStepLink(steps, 0, false).map(({ sets }) => sets.length)).toEqual([6, 1]);
});

test('rests only after the last exercise of a new superset', () => {
  const steps = setStepLink([buildStep({ restSec: 120 }), buildStep({ restSec: 60 })], 0, true);

  expect(steps.map(({ restSec }) => restSec)).toEqual([0, 60]);
});

test('gives a lift a rest when it leaves a superset', () => {
  const steps = [buildStep({ restSec: 0, isLinkedToNext: true }), buildStep()];

  expect(setStepLink(steps, 0, false)[0]?.restSec).toBe(90);
});
