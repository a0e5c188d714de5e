// Compact views of the log for a model. Quantities are text in the user's units, ready to repeat.
import {
  describeDistance,
  describeDuration,
  describeQuantity,
  describeSetTargets,
  describeWeight,
} from '@workout-meal-log/domain/coach';
import { type DateRange, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { type Nutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { getWeekday } from '@workout-meal-log/domain/planner';
import { isWorkStep } from '@workout-meal-log/domain/plans';
import {
  computeAsleepMin,
  hasSleepStages,
  selectOneNightPerDate,
} from '@workout-meal-log/domain/sleep';
import { DISPLAY_UNITS } from '@workout-meal-log/domain/units';
import {
  groupSetsByExercise,
  isWorkingSet,
  type SetValues,
} from '@workout-meal-log/domain/workouts';
import { groupBy, mapValues, pick } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import { describeAttribution } from '../attribution';
import { readRowsInRange, type WorkoutHeader } from '../logQueries';
import type { UserLog } from '../userLog';

const MAX_LABEL_LENGTH = 40;

function shortenLabel(text: string): string {
  return truncate(text, { length: MAX_LABEL_LENGTH });
}

export function roundNutrients(nutrients: Nutrients): Nutrients {
  return mapValues(nutrients, Math.round);
}

export interface SessionRow {
  date: string;
  weekday: string;
  title: string;
  duration?: string;
  distance?: string;
  attribution?: string;
}

export function createSessionRow({ date, title }: { date: string; title: string }): SessionRow {
  return { date, weekday: getWeekday(date), title: shortenLabel(title) };
}

export function createWorkoutSessionRow(workout: WorkoutHeader, { units }: UserLog): SessionRow {
  return {
    ...createSessionRow(workout),
    duration: describeDuration(workout.durationSec),
    distance: workout.distanceM ? describeDistance(workout.distanceM, units) : undefined,
    attribution: describeAttribution([workout]),
  };
}

function describeExercise(
  { exerciseId, sets }: { exerciseId: string; sets: SetValues[] },
  log: UserLog,
): string {
  return `${shortenLabel(log.getExercise(exerciseId).name)} ${describeSetTargets(sets, log.units)}`;
}

/** With an `exerciseId`, returns only the workouts and sets of that exercise. */
export async function readWorkoutRows(
  log: UserLog,
  range: DateRange,
  exerciseId: string | null,
): Promise<object[]> {
  const workouts = await readRowsInRange(log, 'workout', range);
  return workouts.flatMap((workout) => {
    const exercises = groupSetsByExercise(workout.sets.filter(isWorkingSet))
      .filter((group) => exerciseId === null || group.exerciseId === exerciseId)
      .map((group) => describeExercise(group, log));
    if (exerciseId !== null && exercises.length === 0) return [];
    return { ...createWorkoutSessionRow(workout, log), type: workout.type, exercises };
  });
}

export async function readPlanRows(log: UserLog, range: DateRange): Promise<object[]> {
  const plans = await readRowsInRange(log, 'plannedWorkout', range);
  return plans.reverse().map((plan) => ({
    ...createSessionRow(plan),
    type: plan.type,
    status: plan.status,
    exercises: plan.steps.filter(isWorkStep).map((step) => describeExercise(step, log)),
  }));
}

export async function readFoodRows(log: UserLog, range: DateRange): Promise<object[]> {
  const entriesByDate = groupBy(await readRowsInRange(log, 'foodEntry', range), ({ date }) => date);
  return Object.entries(entriesByDate).map(([date, entries]) => ({
    date,
    ...roundNutrients(sumNutrients(entries)),
    foods: entries.reverse().map(({ description }) => shortenLabel(description)),
  }));
}

export async function readSleepRows(
  log: UserLog,
  range: DateRange,
): Promise<{ date: string; asleep: string }[]> {
  const nights = selectOneNightPerDate(await readRowsInRange(log, 'sleepNight', range));
  return nights.reverse().map((night) => ({
    date: night.date,
    asleep: describeDuration(computeAsleepMin(night) * SECONDS_PER_MINUTE),
    ...(hasSleepStages(night) && pick(night, ['deepMin', 'remMin', 'awakeMin'])),
  }));
}

export async function readBodyRows(log: UserLog, range: DateRange): Promise<object[]> {
  const metrics = await readRowsInRange(log, 'bodyMetric', range);
  return metrics.map(({ date, weightKg, waistCm, bodyFatPct }) => ({
    date,
    ...(weightKg !== null && { weight: describeWeight(weightKg, log.units) }),
    ...(waistCm !== null && { waist: describeQuantity(waistCm, DISPLAY_UNITS[log.units].length) }),
    ...(bodyFatPct !== null && { bodyFatPct }),
  }));
}
