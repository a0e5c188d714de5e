import { buildSet } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createQuantityFormatter, NO_BREAK_SPACE } from '../../formatting/quantityFormatter';
import { describeSet, describeSets } from './describeSets';

const formatter = createQuantityFormatter('en-GB', 'metric');
const emptySet = buildSet({ reps: null, weightKg: null });

test.each([
  ['80 × 5', 'external', { weightKg: 80, reps: 5 }],
  ['+10 × 8', 'bodyweight', { weightKg: 10, reps: 8 }],
  ['−20 × 8', 'assisted', { weightKg: 20, reps: 8 }],
  ['12 reps', 'bodyweight', { reps: 12 }],
  ['1:30', 'bodyweight', { durationSec: 90 }],
  ['5 km · 25:40', 'bodyweight', { distanceM: 5000, durationSec: 1540 }],
  ['–', 'external', {}],
] as const)('describes a set as %s', (expectedText, loadType, values) => {
  const text = describeSet({ ...emptySet, ...values }, { loadType }, formatter);

  expect(text.replaceAll(NO_BREAK_SPACE, ' ')).toBe(expectedText);
});

test.each([
  [
    '2 × 8 · 40 kg',
    [
      { weightKg: 40, reps: 8 },
      { weightKg: 40, reps: 8 },
    ],
  ],
  ['2 × 45 s', [{ durationSec: 45 }, { durationSec: 45 }]],
  ['10 min', [{ durationSec: 600 }]],
  [
    '2 sets · up to 82.5 kg',
    [
      { weightKg: 82.5, reps: 5 },
      { weightKg: 75, reps: 6 },
    ],
  ],
  ['2 sets · 22 reps', [{ reps: 12 }, { reps: 10 }]],
  ['2 sets', [{}, {}]],
])('describes the sets of an exercise as %s', (expectedText, setValues) => {
  const sets = setValues.map((values) => ({ ...emptySet, ...values }));

  const text = describeSets(sets, { loadType: 'external' }, formatter);

  expect(text.replaceAll(NO_BREAK_SPACE, ' ')).toBe(expectedText);
});
