import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createStepsFromWorkout } from './stepsFromWorkout';

test('makes one step of the sets of each exercise', () => {
  const sets = [
    buildSet({ kind: 'warmUp', weightKg: 40 }),
    buildSet({ exerciseId: 'barbell-row', weightKg: 60 }),
    buildSet({ weightKg: 80 }),
  ];

  expect(createStepsFromWorkout(buildWorkout({ sets }))).toMatchObject([
    { exerciseId: 'bench-press', sets: [{ kind: 'warmUp', weightKg: 40 }, { weightKg: 80 }] },
    { exerciseId: 'barbell-row', sets: [{ weightKg: 60 }] },
  ]);
});

test('links exercises whose sets alternate', () => {
  const exerciseIds = ['bench-press', 'barbell-row', 'bench-press', 'barbell-row', 'deadlift'];
  const sets = exerciseIds.map((exerciseId) => buildSet({ exerciseId }));

  const steps = createStepsFromWorkout(buildWorkout({ sets }));

  expect(steps.map(({ isLinkedToNext }) => isLinkedToNext)).toEqual([true, false, false]);
});

test('omits a set that was not performed', () => {
  const workout = buildWorkout({ sets: [buildSet({ done: false })] });

  expect(createStepsFromWorkout(workout)).toEqual([]);
});

test('makes a time step with a count-in of a hold', () => {
  const sets = [buildSet({ exerciseId: 'plank', reps: null, weightKg: null, durationSec: 45 })];

  expect(createStepsFromWorkout(buildWorkout({ sets }))).toMatchObject([
    { kind: 'time', countIn: true, sets: [{ durationSec: 45 }] },
  ]);
});

test('makes one distance step of a run', () => {
  expect(createStepsFromWorkout(buildWorkout({ type: 'run', distanceM: 5000 }))).toMatchObject([
    { kind: 'distance', exerciseId: 'running', sets: [{ distanceM: 5000 }] },
  ]);
});

test('makes one time step of a ride without a distance', () => {
  expect(createStepsFromWorkout(buildWorkout({ type: 'ride', durationSec: 1800 }))).toMatchObject([
    { kind: 'time', exerciseId: 'cycling', sets: [{ durationSec: 1800 }] },
  ]);
});

test('splits more sets than a step can hold', () => {
  const steps = createStepsFromWorkout(buildWorkout({ sets: range(101).map(() => buildSet()) }));

  expect(steps.map(({ sets }) => sets.length)).toEqual([100, 1]);
});

test('keeps the order of a yoga flow that returns to a pose', () => {
  const exerciseIds = ['plank', 'tree-pose', 'plank'];
  const sets = exerciseIds.map((exerciseId) =>
    buildSet({ exerciseId, reps: null, weightKg: null, durationSec: 30 }),
  );

  const steps = createStepsFromWorkout(buildWorkout({ type: 'yoga', sets }));

  expect(steps.map(({ exerciseId }) => exerciseId)).toEqual(['plank', 'tree-pose', 'plank']);
});
