import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import {
  HALF_MARATHON_M,
  MARATHON_M,
  MILE_M,
  type NewRecord,
  type RecordCandidate,
  type RecordCategory,
  type RecordMetric,
} from '@workout-meal-log/domain/records';
import { toDisplayValue, UNITS } from '@workout-meal-log/domain/units';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { lowerFirst, upperFirst } from 'es-toolkit';

import { NO_BREAK_SPACE, type QuantityFormatter } from '../../formatting/quantityFormatter';

type GetExercise = ExerciseCatalog['getExercise'];

export const RECORD_METRIC_LABELS: Record<RecordMetric, string> = {
  heaviest: 'Heaviest',
  fastest: 'Fastest',
  farthest: 'Farthest',
  longest: 'Longest',
};

const WORKOUT_NOUNS: Record<WorkoutType, string> = {
  strength: 'strength workout',
  run: 'run',
  ride: 'ride',
  yoga: 'yoga session',
  hold: 'hold workout',
  other: 'other workout',
};

const SEGMENT_NAMES = new Map([
  [MILE_M, '1 mile run'],
  [HALF_MARATHON_M, 'Half marathon'],
  [MARATHON_M, 'Marathon'],
]);

// A proper name, or an initialism as in "T-bar row", keeps its capital inside a sentence.
const ALWAYS_CAPITALIZED_PATTERN =
  /^(Arnold|Bulgarian|Copenhagen|Romanian|Russian|Smith|[A-Z][A-Z-])/;

/** `Bench press`, `5 km run` or `Yoga session` */
export function describeRecordSubject(category: RecordCategory, getExercise: GetExercise): string {
  const { exerciseId, workoutType, segmentM } = category;
  if (exerciseId !== null) return getExercise(exerciseId).name;

  const noun = WORKOUT_NOUNS[workoutType ?? 'other'];
  if (segmentM === null) return upperFirst(noun);
  // Race distances keep their metric names in both unit systems.
  const kilometres = toDisplayValue(segmentM, UNITS.kilometre);
  return SEGMENT_NAMES.get(segmentM) ?? `${kilometres}${NO_BREAK_SPACE}km ${noun}`;
}

/** `82.5 kg`, `25:40`, `12.4 km` or `1 h 15 min` */
export function formatRecordValue(
  { metric, exerciseId, value }: RecordCandidate,
  formatter: QuantityFormatter,
): string {
  if (metric === 'heaviest') return formatter.formatWeight(value);
  if (metric === 'farthest') return formatter.formatDistance(value);
  if (metric === 'longest' && exerciseId === null) return formatter.formatDuration(value);
  return formatter.formatStopwatch(value);
}

/** `up 2.5 kg` or `42 s faster` */
export function describeRecordGain(record: NewRecord, formatter: QuantityFormatter): string {
  const { metric, value, previousValue } = record;
  const difference = Math.abs(value - previousValue);
  const isTime = metric === 'fastest' || metric === 'longest';
  const amount =
    isTime && difference < SECONDS_PER_MINUTE
      ? formatter.formatDuration(difference)
      : formatRecordValue({ ...record, value: difference }, formatter);
  return metric === 'fastest' ? `${amount} faster` : `up ${amount}`;
}

/** `Heaviest bench press` or `Fastest 5 km run` */
export function describeRecordCategory(category: RecordCategory, getExercise: GetExercise): string {
  const subject = describeRecordSubject(category, getExercise);
  const subjectInSentence = ALWAYS_CAPITALIZED_PATTERN.test(subject)
    ? subject
    : lowerFirst(subject);
  return `${RECORD_METRIC_LABELS[category.metric]} ${subjectInSentence}`;
}
