import { expect, test } from 'vitest';

import { createDefaultStep } from './createSteps';

test('adds a lift as three sets of ten without a weight', () => {
  const step = createDefaultStep({ id: 'bench-press', category: 'strength', measure: 'reps' });

  expect(step.sets).toMatchObject(Array(3).fill({ reps: 10, weightKg: null }));
});

test('adds a yoga pose as one hold with a count-in', () => {
  const step = createDefaultStep({ id: 'tree-pose', category: 'yoga', measure: 'time' });

  expect(step).toMatchObject({ kind: 'time', countIn: true, sets: [{ durationSec: 30 }] });
});

test('adds a run as 5 km', () => {
  const step = createDefaultStep({ id: 'running', category: 'run', measure: 'distance' });

  expect(step).toMatchObject({ kind: 'distance', sets: [{ distanceM: 5000 }] });
});
