import { expect, test } from '@jest/globals';
import { createSets, type Step } from '@workout-meal-log/domain/plans';
import { buildRoutine, buildSetTarget, buildStep } from '@workout-meal-log/test/builders/plans';

import { createQuantityFormatter, NO_BREAK_SPACE } from '../../formatting/quantityFormatter';
import { describeStep, describeTemplate } from './describePlan';

const formatter = createQuantityFormatter('en-GB', 'metric');

function normalizeSpaces(text: string) {
  return text.replaceAll(NO_BREAK_SPACE, ' ');
}

test.each<[string, Partial<Step>]>([
  ['3 × 8 · 40 kg', { sets: createSets(3, { reps: 8, weightKg: 40 }) }],
  ['3 sets', { sets: createSets(3, {}) }],
  [
    '2 sets · up to 82.5 kg',
    { sets: [buildSetTarget(), buildSetTarget({ reps: 3, weightKg: 82.5 })] },
  ],
  ['3 × 1:30', { kind: 'time', sets: createSets(3, { durationSec: 90 }) }],
  ['10 min · easy', { kind: 'time', sets: createSets(1, { durationSec: 600 }), effort: 'easy' }],
  [
    '6 × 400 m · 4:30 /km',
    { kind: 'distance', sets: createSets(6, { distanceM: 400 }), paceSecPerKm: 270 },
  ],
])('describes a step as "%s"', (expectedText, overrides) => {
  const text = describeStep(buildStep(overrides), 'run', { loadType: 'external' }, formatter);

  expect(normalizeSpaces(text)).toBe(expectedText);
});

test('describes the target of a ride as a speed', () => {
  const step = buildStep({
    kind: 'time',
    sets: createSets(1, { durationSec: 600 }),
    paceSecPerKm: 120,
  });

  expect(normalizeSpaces(describeStep(step, 'ride', null, formatter))).toBe('10 min · 30.0 km/h');
});

test('counts an exercise that has two steps once', () => {
  const routine = buildRoutine({ steps: [buildStep(), buildStep()] });

  expect(normalizeSpaces(describeTemplate(routine, formatter))).toBe('1 exercise · about 3 min');
});

test('describes a run by its repeated interval', () => {
  const steps = [
    buildStep({ kind: 'time', sets: createSets(1, { durationSec: 600 }) }),
    buildStep({ kind: 'distance', sets: createSets(6, { distanceM: 400 }) }),
  ];

  const text = describeTemplate(buildRoutine({ type: 'run', steps }), formatter);

  expect(normalizeSpaces(text)).toBe('6 × 400 m · about 35 min');
});
