// Sets and steps have the shape of the tools' input, so that a model can edit and return them.
import { getWeekday } from '@workout-meal-log/domain/planner';
import {
  estimateDurationSec,
  getPlanState,
  type PlannedWorkout,
  type Step,
} from '@workout-meal-log/domain/plans';
import { toDisplayValue, UNITS, type UnitSystem } from '@workout-meal-log/domain/units';
import {
  groupSetsByExercise,
  type SetLog,
  type SetValues,
  type Workout,
} from '@workout-meal-log/domain/workouts';
import { isEqual, pick } from 'es-toolkit';

import type { UserLog } from '../../logTools';
import { createWorkoutHeaderView } from './entryViews';
import { formatDistance, formatPace, formatQuantity, formatWeight } from './quantities';

/** The `exercise` of a step in which the user only waits. */
export const REST_EXERCISE = 'rest';

function createSetView(set: SetValues, units: UnitSystem): object {
  return {
    kind: set.kind === 'normal' ? null : set.kind,
    reps: set.reps,
    weight: formatWeight(set.weightKg, units),
    durationSec: set.durationSec,
    // A 400 m repeat would come back as 402 m if it were rounded to miles.
    distance: Number.isInteger(set.distanceM)
      ? formatQuantity(set.distanceM, UNITS.metre)
      : formatDistance(set.distanceM, units),
  };
}

/** Replaces each run of equal sets with one that has a `count`. */
function mergeEqualSets(setViews: object[]): object[] {
  const runs: { count: number; view: object }[] = [];
  for (const view of setViews) {
    const lastRun = runs.at(-1);
    if (lastRun && isEqual(lastRun.view, view)) lastRun.count += 1;
    else runs.push({ count: 1, view });
  }
  return runs.map(({ count, view }) => ({ count, ...view }));
}

function createSetLogView(set: SetLog, units: UnitSystem): object {
  return {
    ...createSetView(set, units),
    rpe: set.rpe,
    notes: set.notes || null,
    skipped: set.done ? null : true,
  };
}

function createExerciseViews(setLogs: SetLog[], { getExercise, units }: UserLog): object[] {
  return groupSetsByExercise(setLogs).map(({ exerciseId, sets }) => ({
    exercise: getExercise(exerciseId).name,
    sets: mergeEqualSets(sets.map((set) => createSetLogView(set, units))),
  }));
}

export function createWorkoutView(workout: Workout, log: UserLog): object {
  return {
    ...createWorkoutHeaderView(workout, log),
    notes: workout.notes || null,
    exercises: workout.sets.length > 0 ? createExerciseViews(workout.sets, log) : null,
  };
}

function createStepView(step: Step, { getExercise, units }: UserLog): object {
  return {
    exercise: step.exerciseId === null ? REST_EXERCISE : getExercise(step.exerciseId).name,
    sets: mergeEqualSets(step.sets.map((set) => createSetView(set, units))),
    restSec: step.restSec,
    pace: formatPace(step.paceSecPerKm, units),
    effort: step.effort,
    alternatesWithNext: step.isLinkedToNext || null,
    notes: step.notes || null,
  };
}

export function createPlanHeaderView(plan: PlannedWorkout, { today }: UserLog): object {
  return {
    ...pick(plan, ['id', 'date', 'title', 'type']),
    weekday: getWeekday(plan.date),
    status: getPlanState(plan, today),
    estimatedMin: Math.round(toDisplayValue(estimateDurationSec(plan), UNITS.minute)),
  };
}

export function createPlanView(plan: PlannedWorkout, log: UserLog): object {
  return {
    ...createPlanHeaderView(plan, log),
    notes: plan.notes || null,
    steps: plan.steps.map((step) => createStepView(step, log)),
  };
}
