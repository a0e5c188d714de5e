import { buildSetTarget, buildStep } from '@workout-meal-log/test/builders/plans';
import { expect, test } from 'vitest';

import { createSets } from '../plans';
import { createAddedStep, prefillStep } from './prefill';

const PREVIOUS_SETS = [
  buildSetTarget({ kind: 'warmUp', weightKg: 40 }),
  buildSetTarget({ weightKg: 70 }),
  buildSetTarget({ weightKg: 75 }),
];

test('fills open weights from the previous working sets, and repeats the last', () => {
  const step = prefillStep(buildStep({ sets: createSets(3, { reps: 8 }) }), PREVIOUS_SETS);

  expect(step.sets.map(({ weightKg }) => weightKg)).toEqual([70, 75, 75]);
});

test('keeps the targets of the plan', () => {
  const sets = createSets(1, { reps: 8, weightKg: 80 });

  expect(prefillStep(buildStep({ sets }), PREVIOUS_SETS).sets).toMatchObject([
    { reps: 8, weightKg: 80 },
  ]);
});

test('repeats the previous sets of an exercise that is added', () => {
  const exercise = { id: 'bench-press', category: 'strength', measure: 'reps' } as const;

  expect(createAddedStep(exercise, PREVIOUS_SETS).sets).toEqual(PREVIOUS_SETS);
});

test('does not take a weight from a failed attempt', () => {
  const previousSets = [
    buildSetTarget({ weightKg: 100 }),
    buildSetTarget({ weightKg: 110, reps: 0 }),
  ];

  const step = prefillStep(buildStep({ sets: createSets(2, { reps: 5 }) }), previousSets);

  expect(step.sets.map(({ weightKg }) => weightKg)).toEqual([100, 100]);
});
