import {
  buildPlannedWorkout,
  buildSetTarget,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../../exercises';
import { createSets, type PlannedWorkout } from '../../plans';
import type { UnitSystem } from '../../units';
import type { SetLog, Workout } from '../../workouts';
import { adjustPlans, type PlanAdjustment } from './adjustPlans';

const { getExercise } = createExerciseCatalog([]);

function buildLiftPlan({ exerciseId = 'bench-press', ...target }: Partial<SetLog> = {}) {
  return buildPlannedWorkout({
    steps: [buildStep({ exerciseId, sets: createSets(3, buildSetTarget(target)) })],
  });
}

function buildLifts(repCounts: number[], values: Partial<SetLog> = {}) {
  return buildWorkout({ sets: repCounts.map((reps) => buildSet({ reps, ...values })) });
}

function buildRunPlan(date = '2026-06-12') {
  const sets = createSets(1, { distanceM: 5000 });
  const step = buildStep({ kind: 'distance', exerciseId: 'running', sets, paceSecPerKm: 300 });
  return buildPlannedWorkout({ type: 'run', date, steps: [step] });
}

function adjustAfter(
  workout: Workout,
  plan: PlannedWorkout,
  comingPlans: PlannedWorkout[],
  units: UnitSystem = 'metric',
) {
  return adjustPlans({ workout, plan, comingPlans, units, getExercise });
}

function listChanges(adjustment: PlanAdjustment | null) {
  const descriptions = adjustment?.card?.updates.flatMap((update) => update.descriptions) ?? [];
  return descriptions.map((description) => description.replaceAll('\u00A0', ' '));
}

test('adds one plate increment when every target was met', () => {
  const adjustment = adjustAfter(buildLifts([5, 5, 5]), buildLiftPlan(), [buildLiftPlan()]);

  expect(listChanges(adjustment)).toEqual(['Bench press: 80 kg → 82.5 kg']);
});

test('gives the reason in plain words', () => {
  const adjustment = adjustAfter(buildLifts([5, 5, 5]), buildLiftPlan(), [buildLiftPlan()]);

  expect(adjustment?.card?.reason).toBe(
    'You hit every target on Bench press, so you’re ready for a little more.',
  );
});

test('progresses in pounds for an imperial user', () => {
  const load = { weightKg: 185 * 0.45359237 };

  const adjustment = adjustAfter(
    buildLifts([5, 5, 5], load),
    buildLiftPlan(load),
    [buildLiftPlan(load)],
    'imperial',
  );

  expect(listChanges(adjustment)).toEqual(['Bench press: 185 lb → 190 lb']);
});

test('holds the load after a near miss', () => {
  const adjustment = adjustAfter(buildLifts([5, 5, 4]), buildLiftPlan(), [buildLiftPlan()]);

  expect(adjustment).toEqual({
    card: null,
    reason:
      'You came close on Bench press, so stay at the same target. Nothing in your plan needs to change.',
  });
});

test('takes back a planned increase after a near miss', () => {
  const adjustment = adjustAfter(buildLifts([5, 5, 4]), buildLiftPlan(), [
    buildLiftPlan({ weightKg: 82.5 }),
  ]);

  expect(listChanges(adjustment)).toEqual(['Bench press: 82.5 kg → 80 kg']);
});

test('reduces the load after a clear miss', () => {
  const adjustment = adjustAfter(buildLifts([4, 3, 2]), buildLiftPlan(), [buildLiftPlan()]);

  expect(listChanges(adjustment)).toEqual(['Bench press: 80 kg → 70 kg']);
});

test('converts the new load for a session with more reps', () => {
  const comingPlan = buildLiftPlan({ weightKg: 67.5, reps: 10 });

  const adjustment = adjustAfter(buildLifts([5, 5, 5]), buildLiftPlan(), [comingPlan]);

  expect(listChanges(adjustment)).toEqual(['Bench press: 67.5 kg → 70 kg']);
});

test('adds a rep to a bodyweight exercise', () => {
  const pushUp = { exerciseId: 'push-up', weightKg: null };

  const adjustment = adjustAfter(buildLifts([5, 5, 5], pushUp), buildLiftPlan(pushUp), [
    buildLiftPlan(pushUp),
  ]);

  expect(listChanges(adjustment)).toEqual(['Push-up: 3 × 5 → 3 × 6']);
});

test('does not add assistance as progress', () => {
  const dip = { exerciseId: 'assisted-dip', weightKg: 25 };

  const adjustment = adjustAfter(buildLifts([5, 5, 5], dip), buildLiftPlan(dip), [
    buildLiftPlan(dip),
  ]);

  expect(listChanges(adjustment)).toEqual(['Assisted dip: 3 × 5 at 25 kg → 3 × 6 at 25 kg']);
});

test('draws no conclusion from a skipped exercise', () => {
  expect(
    adjustAfter(buildLifts([5], { done: false }), buildLiftPlan(), [buildLiftPlan()]),
  ).toBeNull();
});

test('leaves a workout that is already done', () => {
  const donePlan = { ...buildLiftPlan(), status: 'done' as const };

  expect(adjustAfter(buildLifts([5, 5, 5]), buildLiftPlan(), [donePlan])?.card).toBeNull();
});

test('lengthens only the next run after a completed one', () => {
  const run = buildWorkout({ type: 'run', distanceM: 5010, durationSec: 1490 });

  const adjustment = adjustAfter(run, buildRunPlan(), [buildRunPlan('2026-06-14'), buildRunPlan()]);

  expect(listChanges(adjustment)).toEqual(['Running: 5 km → 5.25 km']);
});

test('shortens the next run after one that was cut short', () => {
  const run = buildWorkout({ type: 'run', distanceM: 3000, durationSec: 950 });

  expect(listChanges(adjustAfter(run, buildRunPlan(), [buildRunPlan()]))).toEqual([
    'Running: 5 km → 4.5 km',
  ]);
});

test('holds the distance after a run that missed its pace', () => {
  const run = buildWorkout({ type: 'run', distanceM: 5000, durationSec: 1700 });

  expect(adjustAfter(run, buildRunPlan(), [buildRunPlan()])?.card).toBeNull();
});
