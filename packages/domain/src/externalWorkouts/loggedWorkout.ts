import { minBy } from 'es-toolkit';

import { addDays, type LocalDate, MS_PER_MINUTE, MS_PER_SECOND } from '../dates';
import type { Workout } from '../workouts';

const MAX_START_DIFFERENCE_MS = 10 * MS_PER_MINUTE;
const MIN_OVERLAP_FRACTION = 0.8;

type WorkoutSpan = Pick<Workout, 'type' | 'startedAt' | 'durationSec'>;
type SourcedWorkoutSpan = WorkoutSpan & Pick<Workout, 'source' | 'sourceName'>;

function getStartDifferenceMs(first: WorkoutSpan, second: WorkoutSpan): number {
  return Math.abs(Date.parse(first.startedAt) - Date.parse(second.startedAt));
}

function getEndMs({ startedAt, durationSec }: WorkoutSpan): number {
  return Date.parse(startedAt) + durationSec * MS_PER_SECOND;
}

function getOverlapSec(first: WorkoutSpan, second: WorkoutSpan): number {
  const startMs = Math.max(Date.parse(first.startedAt), Date.parse(second.startedAt));
  return (Math.min(getEndMs(first), getEndMs(second)) - startMs) / MS_PER_SECOND;
}

/** The types match, and the two start within 10 minutes or overlap for 80% of the shorter one. */
function isSameWorkout(first: WorkoutSpan, second: WorkoutSpan): boolean {
  if (first.type !== second.type) return false;
  if (getStartDifferenceMs(first, second) <= MAX_START_DIFFERENCE_MS) return true;

  const overlapSec = getOverlapSec(first, second);
  const shorterDurationSec = Math.min(first.durationSec, second.durationSec);
  return overlapSec > 0 && overlapSec >= MIN_OVERLAP_FRACTION * shorterDurationSec;
}

/** The dates on which another source may have logged a session of `date`. */
export function listNearbyDates(date: LocalDate): LocalDate[] {
  return [addDays(date, -1), date, addDays(date, 1)];
}

/**
 * Returns the stored workout from another source or device that is the same session as `workout`.
 * One device never records a session twice, so its warm-up and its main run stay separate.
 */
export function findLoggedWorkout<Stored extends SourcedWorkoutSpan>(
  workout: SourcedWorkoutSpan,
  storedWorkouts: Stored[],
): Stored | null {
  const matches = storedWorkouts
    .filter(
      ({ source, sourceName }) => source !== workout.source || sourceName !== workout.sourceName,
    )
    .filter((stored) => isSameWorkout(stored, workout));
  return minBy(matches, (stored) => getStartDifferenceMs(stored, workout)) ?? null;
}
