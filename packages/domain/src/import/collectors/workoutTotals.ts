import { sumBy, uniq } from 'es-toolkit';

import type { ExerciseCatalog } from '../../exercises';
import {
  DISTANCE_RANGE_M,
  DURATION_RANGE_SEC,
  type Workout,
  type WorkoutType,
} from '../../workouts';

function inferWorkoutType(categories: WorkoutType[]): WorkoutType {
  if (categories.includes('strength')) return 'strength';
  const [category = 'other', ...otherCategories] = uniq(categories);
  return otherCategories.length === 0 ? category : 'other';
}

/**
 * Sets the type, distance and duration. The timer of a strength app also runs between sets, so a
 * workout with a distance takes its duration from its sets.
 */
export function deriveTotalsFromSets(workout: Workout, { getExercise }: ExerciseCatalog): Workout {
  const type = inferWorkoutType(workout.sets.map((set) => getExercise(set.exerciseId).category));
  if (type === 'strength') return { ...workout, type };

  const distanceM = sumBy(workout.sets, (set) => set.distanceM ?? 0);
  const setDurationSec = sumBy(workout.sets, (set) => set.durationSec ?? 0);
  const usesSetDuration = setDurationSec > 0 && (distanceM > 0 || workout.durationSec === 0);
  const durationSec = usesSetDuration ? setDurationSec : workout.durationSec;
  return {
    ...workout,
    type,
    durationSec: Math.min(durationSec, DURATION_RANGE_SEC.max),
    distanceM: distanceM > 0 && distanceM <= DISTANCE_RANGE_M.max ? distanceM : null,
  };
}
