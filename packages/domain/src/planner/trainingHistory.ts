import { maxBy, median } from 'es-toolkit';

import { computePace } from '../routes';
import type { UnitSystem } from '../units';
import { isWorkingSet, type SetLog, type Workout, type WorkoutType } from '../workouts';

/** Older workouts no longer show what the user can do. */
export const TRAINING_HISTORY_DAYS = 90;
const BASELINE_WORKOUT_COUNT = 8;

export interface TrainingHistory {
  units: UnitSystem;
  /** The workouts of the last `TRAINING_HISTORY_DAYS`, newest first. */
  workouts: Workout[];
}

export interface EnduranceBaseline {
  durationSec: number;
  paceSecPerKm: number | null;
}

/** Returns the heaviest working set of the latest workout that has the exercise. */
export function findLastTopSet({ workouts }: TrainingHistory, exerciseId: string): SetLog | null {
  for (const workout of workouts) {
    const sets = workout.sets.filter((set) => set.exerciseId === exerciseId && isWorkingSet(set));
    const topSet = maxBy(sets, ({ weightKg }) => weightKg ?? 0);
    if (topSet) return topSet;
  }
  return null;
}

/** Returns the medians of the latest workouts of `type`, or `null` without any. */
export function computeEnduranceBaseline(
  { workouts }: TrainingHistory,
  type: WorkoutType,
): EnduranceBaseline | null {
  const latestWorkouts = workouts
    .filter((workout) => workout.type === type && workout.durationSec > 0)
    .slice(0, BASELINE_WORKOUT_COUNT);
  if (latestWorkouts.length === 0) return null;

  const paces = latestWorkouts.flatMap(
    ({ durationSec, distanceM }) => computePace(durationSec, distanceM) ?? [],
  );
  return {
    durationSec: median(latestWorkouts.map(({ durationSec }) => durationSec)),
    paceSecPerKm: paces.length > 0 ? median(paces) : null,
  };
}
