import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  estimateDurationSec,
  type Step,
  type WorkoutTemplate,
} from '@workout-meal-log/domain/plans';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { compact, sumBy, uniq } from 'es-toolkit';

import { describeIntensity } from '../../formatting/intensity';
import { joinDetails } from '../../formatting/joinDetails';
import type { QuantityFormatter } from '../../formatting/quantityFormatter';
import { describeSets } from '../workouts';

type TemplateContent = Pick<WorkoutTemplate, 'type' | 'steps'>;

/** Passed to `describeSets` for rests, runs and rides, whose sets have no weight. */
const UNLOADED_EXERCISE = { loadType: 'bodyweight' } as const;

const COARSE_ESTIMATE_FROM_SEC = 900;
const COARSE_ESTIMATE_STEP_SEC = 300;

/** The name of a group of linked steps in a workout of `type`. */
export function getGroupLabel(type: WorkoutType): string {
  if (isEnduranceType(type)) return 'Intervals';
  return type === 'strength' ? 'Superset' : 'Circuit';
}

function listExerciseIds(steps: Step[]): string[] {
  return uniq(compact(steps.map(({ exerciseId }) => exerciseId)));
}

/** Rounds to a minute, and to five minutes from a quarter of an hour. */
export function formatEstimate(template: TemplateContent, formatter: QuantityFormatter): string {
  const durationSec = estimateDurationSec(template);
  const stepSec =
    durationSec < COARSE_ESTIMATE_FROM_SEC ? SECONDS_PER_MINUTE : COARSE_ESTIMATE_STEP_SEC;
  return formatter.formatDuration(Math.max(1, Math.round(durationSec / stepSec)) * stepSec);
}

/** `3 × 8 · 40 kg` or `6 × 400 m · 4:30 /km` */
export function describeStep(
  step: Step,
  type: WorkoutType,
  exercise: Pick<Exercise, 'loadType'> | null,
  formatter: QuantityFormatter,
): string {
  return joinDetails([
    describeSets(step.sets, exercise ?? UNLOADED_EXERCISE, formatter),
    describeIntensity(step, type, formatter),
  ]);
}

/** The first repeated interval of a run or ride, or its distance when every step has one. */
export function describeMainSet(steps: Step[], formatter: QuantityFormatter): string | null {
  const activeSteps = steps.filter(({ kind }) => kind !== 'rest');
  const interval = activeSteps.find(({ sets }) => sets.length > 1);
  if (interval) return describeSets(interval.sets, UNLOADED_EXERCISE, formatter);

  const sets = activeSteps.flatMap((step) => step.sets);
  if (sets.length === 0 || sets.some(({ distanceM }) => !distanceM)) return null;
  return formatter.formatDistance(sumBy(sets, ({ distanceM }) => distanceM ?? 0));
}

function describeContent({ type, steps }: TemplateContent, formatter: QuantityFormatter): string {
  if (isEnduranceType(type)) {
    return describeMainSet(steps, formatter) ?? formatter.formatCount(steps.length, 'step');
  }
  return formatter.formatCount(
    listExerciseIds(steps).length,
    type === 'yoga' ? 'pose' : 'exercise',
  );
}

/** `5 exercises · about 45 min` or `6 × 400 m · about 35 min` */
export function describeTemplate(template: TemplateContent, formatter: QuantityFormatter): string {
  if (template.steps.length === 0) return 'No steps';
  return joinDetails([
    describeContent(template, formatter),
    `about ${formatEstimate(template, formatter)}`,
  ]);
}
