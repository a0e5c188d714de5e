import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../dates';
import { findBestSegmentDuration, getRouteDistance } from '../routes';
import { UNITS } from '../units';
import type { RoutePoint, Workout, WorkoutType } from '../workouts';
import type { RecordCandidate } from './personalRecord';

export const MILE_M = UNITS.mile.storedValuePerUnit;
export const HALF_MARATHON_M = 21_097.5;
export const MARATHON_M = 42_195;

// Distances are often rounded down when typed: 3.1 mi is 11 m short of 5 km.
const MIN_SEGMENT_COVERAGE = 0.997;

interface SegmentRule {
  lengthsM: number[];
  /** A faster segment is a typing or GPS error. */
  maxSpeedMPerSec: number;
}

const SEGMENT_RULES: Partial<Record<WorkoutType, SegmentRule>> = {
  run: { lengthsM: [1000, MILE_M, 5000, 10_000, HALF_MARATHON_M, MARATHON_M], maxSpeedMPerSec: 8 },
  ride: { lengthsM: [10_000, 20_000, 40_000], maxSpeedMPerSec: 25 },
};

const MAX_PLAUSIBLE_HOURS: Record<WorkoutType, number> = {
  strength: 6,
  yoga: 6,
  hold: 6,
  run: 24,
  ride: 24,
  other: 24,
};

type WorkoutTotals = Pick<Workout, 'type' | 'durationSec' | 'distanceM'>;

/** Returns `false` for a workout whose timer was evidently left running. */
export function hasPlausibleDuration(workout: Pick<Workout, 'type' | 'durationSec'>): boolean {
  const durationHours = workout.durationSec / SECONDS_PER_MINUTE / MINUTES_PER_HOUR;
  return durationHours <= MAX_PLAUSIBLE_HOURS[workout.type];
}

function listFastestCandidates(workout: WorkoutTotals, route: RoutePoint[]): RecordCandidate[] {
  const { type: workoutType, durationSec, distanceM } = workout;
  const rule = SEGMENT_RULES[workoutType];
  if (!rule || distanceM === null) return [];

  return rule.lengthsM
    .filter((segmentM) => distanceM >= segmentM * MIN_SEGMENT_COVERAGE)
    .flatMap((segmentM) => {
      const bestSegmentSec = findBestSegmentDuration(route, segmentM);
      const averageSec = hasPlausibleDuration(workout)
        ? (durationSec * segmentM) / distanceM
        : null;
      const value = [bestSegmentSec, averageSec]
        .filter((timeSec) => timeSec !== null)
        .find((timeSec) => timeSec >= segmentM / rule.maxSpeedMPerSec);
      if (value === undefined) return [];
      return [{ metric: 'fastest', exerciseId: null, workoutType, segmentM, value }];
    });
}

/** Returns the values with which `workout` competes for the records of its type. */
export function listWorkoutCandidates(
  workout: WorkoutTotals,
  route: RoutePoint[],
): RecordCandidate[] {
  const { type, durationSec } = workout;
  const distanceM = workout.distanceM ?? getRouteDistance(route);
  const category = { exerciseId: null, workoutType: type, segmentM: null };

  const candidates = listFastestCandidates({ type, durationSec, distanceM }, route);
  if (distanceM > 0) candidates.push({ metric: 'farthest', value: distanceM, ...category });
  if (durationSec > 0 && hasPlausibleDuration(workout)) {
    candidates.push({ metric: 'longest', value: durationSec, ...category });
  }
  return candidates;
}
