import { buildSetTarget, buildStep } from '@workout-meal-log/test/builders/plans';
import { expect, test } from 'vitest';

import { resizeWorkout } from './resizeWorkout';

test.for(['warmUp', 'drop', 'failure'] as const)('adds working sets after a %s set', (kind) => {
  const steps = [buildStep({ sets: [buildSetTarget({ kind })] })];

  const [step] = resizeWorkout({ type: 'strength', steps }, 30, 'metric');

  expect(step?.sets.at(-1)?.kind).toBe('normal');
});
