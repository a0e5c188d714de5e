import type { Instant, LocalDate } from '../dates';
import type { WorkoutType } from '../workouts';

export const RECORD_METRICS = ['heaviest', 'fastest', 'farthest', 'longest'] as const;

export type RecordMetric = (typeof RECORD_METRICS)[number];

/** Values that differ by no more than this are a tie, so that unit rounding sets no record. */
export const TIE_TOLERANCES: Record<RecordMetric, number> = {
  heaviest: 0.01,
  fastest: 0.5,
  farthest: 5,
  longest: 0.5,
};

/** What a record is kept for. Exactly one of `exerciseId` and `workoutType` is set. */
export interface RecordCategory {
  metric: RecordMetric;
  exerciseId: string | null;
  workoutType: WorkoutType | null;
  /** The distance that a `fastest` time covers. */
  segmentM: number | null;
}

/** The best value of one workout in one category. */
export interface RecordCandidate extends RecordCategory {
  /** Kilograms for `heaviest`, metres for `farthest`, seconds for `fastest` and `longest`. */
  value: number;
}

export interface PersonalRecord extends RecordCandidate {
  workoutId: string;
  date: LocalDate;
  /** The start of the workout. */
  achievedAt: Instant;
}

/** A record that beat an earlier one. */
export interface NewRecord extends PersonalRecord {
  previousValue: number;
}

export function getCategoryKey(category: RecordCategory): string {
  const { metric, exerciseId, workoutType, segmentM } = category;
  return [metric, exerciseId, workoutType, segmentM].join('/');
}

/** Maps a value so that ascending order is best first, whatever the metric. */
export function toSortValue(metric: RecordMetric, value: number): number {
  return metric === 'fastest' ? value : -value;
}

export function isBetterValue(metric: RecordMetric, value: number, bestValue: number): boolean {
  return toSortValue(metric, value) + TIE_TOLERANCES[metric] < toSortValue(metric, bestValue);
}

/** Sorts newest first; within one workout by metric, then exercises and longer segments first. */
export function compareRecords(first: PersonalRecord, second: PersonalRecord): number {
  if (first.achievedAt !== second.achievedAt) return first.achievedAt > second.achievedAt ? -1 : 1;
  if (first.metric !== second.metric) {
    return RECORD_METRICS.indexOf(first.metric) - RECORD_METRICS.indexOf(second.metric);
  }
  if (first.segmentM !== second.segmentM) return (second.segmentM ?? 0) - (first.segmentM ?? 0);
  return Number(first.exerciseId === null) - Number(second.exerciseId === null);
}
