import { maxBy } from 'es-toolkit';

import type { Exercise } from '../exercises';
import { isWorkingSet, type SetLog } from '../workouts';
import { isBetterValue, type RecordCandidate } from './personalRecord';

const EXERCISE_RECORD_METRICS = ['heaviest', 'longest'] as const;

type ExerciseRecordMetric = (typeof EXERCISE_RECORD_METRICS)[number];

/** Kilograms for `heaviest` and seconds for `longest`; `null` until a set has that value. */
export type ExerciseBest = Record<ExerciseRecordMetric, number | null>;

export type ExerciseTraits = Pick<Exercise, 'loadType' | 'measure' | 'category'>;

interface RecordSet {
  metric: ExerciseRecordMetric;
  set: SetLog;
}

export function isHold({ measure, category }: ExerciseTraits): boolean {
  return measure === 'time' && category !== 'run' && category !== 'ride';
}

/** Returns the value with which `set` competes for `metric`, or 0 when it does not compete. */
export function getSetValue(
  set: SetLog,
  exercise: ExerciseTraits,
  metric: ExerciseRecordMetric,
): number {
  if (!isWorkingSet(set)) return 0;
  if (metric === 'longest') return isHold(exercise) ? (set.durationSec ?? 0) : 0;
  return exercise.loadType === 'assisted' ? 0 : (set.weightKg ?? 0);
}

/** Returns the first of the best `sets` for each metric in which one competes. */
function listTopSets(sets: SetLog[], exercise: ExerciseTraits): (RecordSet & { value: number })[] {
  return EXERCISE_RECORD_METRICS.flatMap((metric) => {
    const set = maxBy(sets, (candidate) => getSetValue(candidate, exercise, metric));
    const value = set ? getSetValue(set, exercise, metric) : 0;
    return set && value > 0 ? [{ metric, set, value }] : [];
  });
}

/** Returns the values with which one exercise's `sets` compete for its records. */
export function listExerciseCandidates(
  sets: SetLog[],
  exercise: ExerciseTraits,
): RecordCandidate[] {
  return listTopSets(sets, exercise).map(({ metric, set, value }) => ({
    metric,
    exerciseId: set.exerciseId,
    workoutType: null,
    segmentM: null,
    value,
  }));
}

/**
 * Returns those of one exercise's `sets` that earn a trophy: at most one for each metric. A tie
 * earns none, and neither does a first value.
 */
export function findRecordSets(
  sets: SetLog[],
  exercise: ExerciseTraits,
  best: ExerciseBest,
): RecordSet[] {
  return listTopSets(sets, exercise).filter(({ metric, value }) => {
    const bestValue = best[metric];
    return bestValue !== null && isBetterValue(metric, value, bestValue);
  });
}
