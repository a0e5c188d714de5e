import { buildStep } from '@workout-meal-log/test/builders/plans';
import { expect, test } from 'vitest';

import { createSets } from './createSteps';
import { estimateDurationSec } from './estimateDuration';

test('counts the rests between sets but not after the last one', () => {
  const step = buildStep({ kind: 'time', sets: createSets(3, { durationSec: 45 }), restSec: 30 });

  expect(estimateDurationSec({ type: 'hold', steps: [step] })).toBe(195);
});

test('allows 30 seconds for a set and 4 for each rep', () => {
  const step = buildStep({ sets: createSets(1, { reps: 10 }) });

  expect(estimateDurationSec({ type: 'strength', steps: [step] })).toBe(70);
});

test.each([
  { type: 'run', paceSecPerKm: 300, expectedSec: 1500 },
  { type: 'run', paceSecPerKm: null, expectedSec: 1800 },
  { type: 'ride', paceSecPerKm: null, expectedSec: 750 },
] as const)(
  'estimates $expectedSec s for a 5 km $type with the pace $paceSecPerKm',
  ({ type, paceSecPerKm, expectedSec }) => {
    const sets = createSets(1, { distanceM: 5000 });
    const step = buildStep({ kind: 'distance', sets, paceSecPerKm });

    expect(estimateDurationSec({ type, steps: [step] })).toBe(expectedSec);
  },
);
