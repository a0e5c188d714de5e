import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { createSets, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { UnitSystem } from '@workout-meal-log/domain/units';
import {
  buildPlannedWorkout,
  buildSetTarget,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { describe, expect, test } from 'vitest';

import { convertWorkout } from './convertWorkout';

function convertSteps(plan: Partial<PlannedWorkout>, units: UnitSystem = 'metric') {
  const context = { ...createExerciseCatalog([]), units };
  return convertWorkout(buildPlannedWorkout(plan), context).segments[0].steps;
}

test('sends a single set as one step with its exercise, reps and weight', () => {
  expect(convertSteps({ steps: [buildStep()] })).toEqual([
    {
      type: 'WorkoutStep',
      stepOrder: 1,
      description: 'Bench press',
      intensity: 'ACTIVE',
      durationType: 'REPS',
      durationValue: 5,
      targetType: 'OPEN',
      exerciseCategory: 'BENCH_PRESS',
      exerciseName: 'BARBELL_BENCH_PRESS',
      weightValue: 80,
      weightDisplayUnit: 'KILOGRAM',
    },
  ]);
});

test('marks the warm-up and the cool-down', () => {
  const steps = [buildStep({ notes: 'Warm up', restSec: 0 }), buildStep({ notes: 'Cool down' })];

  expect(convertSteps({ steps })).toMatchObject([
    { intensity: 'WARMUP' },
    { intensity: 'COOLDOWN' },
  ]);
});

test('keeps the weight in kilograms for a user who sees pounds', () => {
  expect(convertSteps({ steps: [buildStep()] }, 'imperial')).toMatchObject([
    { weightValue: 80, weightDisplayUnit: 'POUND' },
  ]);
});

describe('a warm-up set, three equal sets and another exercise', () => {
  const sets = [
    buildSetTarget({ kind: 'warmUp', weightKg: 40 }),
    ...createSets(3, { reps: 5, weightKg: 80 }),
  ];
  const steps = [buildStep({ sets }), buildStep()];

  test('repeats only the equal sets', () => {
    expect(convertSteps({ steps })).toMatchObject([
      { intensity: 'WARMUP', weightValue: 40 },
      { durationType: 'FIXED_REST', durationValue: 90 },
      { repeatValue: 3, skipLastRestStep: false },
      { durationType: 'REPS' },
    ]);
  });

  test('numbers the steps inside and outside the repeat consecutively', () => {
    expect(convertSteps({ steps })).toMatchObject([
      { stepOrder: 1 },
      { stepOrder: 2 },
      { stepOrder: 3, steps: [{ stepOrder: 4 }, { stepOrder: 5 }] },
      { stepOrder: 6 },
    ]);
  });
});

test('repeats linked intervals as a group', () => {
  const run = { exerciseId: 'running', restSec: 0 };
  const steps = [
    buildStep({
      ...run,
      kind: 'distance',
      sets: createSets(6, { distanceM: 400 }),
      isLinkedToNext: true,
    }),
    buildStep({ ...run, kind: 'time', sets: createSets(6, { durationSec: 90 }), effort: 'easy' }),
  ];

  expect(convertSteps({ type: 'run', steps })).toMatchObject([
    {
      repeatValue: 6,
      steps: [
        { durationType: 'DISTANCE', durationValue: 400, durationValueType: 'METER' },
        { durationType: 'TIME', durationValue: 90, description: 'Running. Easy effort' },
      ],
    },
  ]);
});

test.for([
  ['run', 'PACE'],
  ['ride', 'SPEED'],
] as const)('sends the pace of a %s as a %s range in metres per second', ([type, targetType]) => {
  expect(convertSteps({ type, steps: [buildStep({ paceSecPerKm: 250 })] })).toMatchObject([
    { targetType, targetValueLow: 3.84, targetValueHigh: 4.16 },
  ]);
});

test('names an exercise that Garmin may not know only in the description', () => {
  const [step] = convertSteps({ steps: [buildStep({ exerciseId: 'face-pull' })] });

  expect(step).toHaveProperty('description', 'Face pull');
  expect(step).not.toHaveProperty('exerciseName');
});

test('does not send assistance as a load', () => {
  const [step] = convertSteps({ steps: [buildStep({ exerciseId: 'assisted-pull-up' })] });

  expect(step).not.toHaveProperty('weightValue');
});

test('shortens long notes to the 512 characters of a step', () => {
  const [step] = convertSteps({ steps: [buildStep({ notes: 'x'.repeat(4000) })] });

  expect(step).toHaveProperty('description.length', 512);
});

test('sends a plan without steps as one open step', () => {
  expect(convertSteps({ steps: [] })).toMatchObject([{ stepOrder: 1, durationType: 'OPEN' }]);
});
