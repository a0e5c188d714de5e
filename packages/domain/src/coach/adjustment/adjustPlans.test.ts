import {
  buildPlannedWorkout,
  buildSetTarget,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { createExerciseCatalog } from '../../exercises';
import { createSets } from '../../plans';
import type { UnitSystem } from '../../units';
import type { SetLog, Workout } from '../../workouts';
import { adjustPlans, type PlanAdjustment } from './adjustPlans';

const CONTEXT = { ...createExerciseCatalog([]), units: 'metric' } as const;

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

/** By default the completed plan and one coming plan are both 3 × 5 at 80 kg. */
function adjustLiftPlans(
  workout: Workout,
  overrides: Partial<Parameters<typeof adjustPlans>[0]> = {},
) {
  const plans = { plan: buildLiftPlan(), comingPlans: [buildLiftPlan()] };
  return adjustPlans({ ...CONTEXT, ...plans, workout, ...overrides });
}

/** The workout meets 3 × 5 with `target`, which a coming plan also has. */
function adjustPlansAfterSuccess(target: Partial<SetLog>, units: UnitSystem = 'metric') {
  const plans = { plan: buildLiftPlan(target), comingPlans: [buildLiftPlan(target)] };
  return adjustLiftPlans(buildLifts([5, 5, 5], target), { ...plans, units });
}

function adjustRunPlans(run: Workout, comingPlans = [buildRunPlan()]) {
  return adjustPlans({ ...CONTEXT, workout: run, plan: buildRunPlan(), comingPlans });
}

function listDescriptions(adjustment: PlanAdjustment | null) {
  const descriptions = adjustment?.card?.updates.flatMap((update) => update.descriptions) ?? [];
  return descriptions.map((description) => description.replaceAll('\u00A0', ' '));
}

test('adds one plate increment when every target was met', () => {
  const adjustment = adjustLiftPlans(buildLifts([5, 5, 5]));

  expect(listDescriptions(adjustment)).toEqual(['Bench press: 80 kg → 82.5 kg']);
});

test('gives the reason in plain words', () => {
  const adjustment = adjustLiftPlans(buildLifts([5, 5, 5]));

  expect(adjustment?.card?.reason).toBe(
    'You hit every target on Bench press, so you’re ready for a little more.',
  );
});

test('progresses in pounds for an imperial user', () => {
  const adjustment = adjustPlansAfterSuccess({ weightKg: 185 * 0.45359237 }, 'imperial');

  expect(listDescriptions(adjustment)).toEqual(['Bench press: 185 lb → 190 lb']);
});

test('keeps the load after a near miss', () => {
  const adjustment = adjustLiftPlans(buildLifts([5, 5, 4]));

  expect(adjustment).toEqual({
    card: null,
    reason:
      'You came close on Bench press, so stay at the same target. Nothing in your plan needs to change.',
  });
});

test('reverts a planned increase after a near miss', () => {
  const adjustment = adjustLiftPlans(buildLifts([5, 5, 4]), {
    comingPlans: [buildLiftPlan({ weightKg: 82.5 })],
  });

  expect(listDescriptions(adjustment)).toEqual(['Bench press: 82.5 kg → 80 kg']);
});

test('reduces the load after a clear miss', () => {
  const adjustment = adjustLiftPlans(buildLifts([4, 3, 2]));

  expect(listDescriptions(adjustment)).toEqual(['Bench press: 80 kg → 70 kg']);
});

test('converts the new load for a session with more reps', () => {
  const comingPlan = buildLiftPlan({ weightKg: 67.5, reps: 10 });

  const adjustment = adjustLiftPlans(buildLifts([5, 5, 5]), { comingPlans: [comingPlan] });

  expect(listDescriptions(adjustment)).toEqual(['Bench press: 67.5 kg → 70 kg']);
});

test('adds a rep to a bodyweight exercise', () => {
  const adjustment = adjustPlansAfterSuccess({ exerciseId: 'push-up', weightKg: null });

  expect(listDescriptions(adjustment)).toEqual(['Push-up: 3 × 5 → 3 × 6']);
});

test('does not add assistance as progress', () => {
  const adjustment = adjustPlansAfterSuccess({ exerciseId: 'assisted-dip', weightKg: 25 });

  expect(listDescriptions(adjustment)).toEqual(['Assisted dip: 3 × 5 at 25 kg → 3 × 6 at 25 kg']);
});

test('makes no adjustment for a skipped exercise', () => {
  expect(adjustLiftPlans(buildLifts([5], { done: false }))).toBeNull();
});

test('does not change a workout that is already done', () => {
  const donePlan = { ...buildLiftPlan(), status: 'done' as const };

  expect(adjustLiftPlans(buildLifts([5, 5, 5]), { comingPlans: [donePlan] })?.card).toBeNull();
});

test('lengthens only the next run after a completed one', () => {
  const run = buildWorkout({ type: 'run', distanceM: 5010, durationSec: 1490 });

  const adjustment = adjustRunPlans(run, [buildRunPlan('2026-06-14'), buildRunPlan()]);

  expect(listDescriptions(adjustment)).toEqual(['Running: 5 km → 5.25 km']);
});

test('shortens the next run after one that was cut short', () => {
  const run = buildWorkout({ type: 'run', distanceM: 3000, durationSec: 950 });

  expect(listDescriptions(adjustRunPlans(run))).toEqual(['Running: 5 km → 4.5 km']);
});

test('keeps the distance after a run that missed its pace', () => {
  const run = buildWorkout({ type: 'run', distanceM: 5000, durationSec: 1700 });

  expect(adjustRunPlans(run)?.card).toBeNull();
});
