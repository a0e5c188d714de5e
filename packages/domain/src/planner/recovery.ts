import { intersection } from 'es-toolkit';

import { addDays, SECONDS_PER_MINUTE } from '../dates';
import { type Muscle, resolveExercise } from '../exercises';
import {
  estimateDurationSec,
  isWorkStep,
  type PlannedWorkout,
  type WorkoutTemplate,
} from '../plans';
import { isWorkingSet, type Workout } from '../workouts';

// Smaller muscles recover within a day, and take part in most workouts.
const LEG_MUSCLES: Muscle[] = ['glutes', 'quadriceps', 'hamstrings'];
const LARGE_MUSCLES: Muscle[] = ['chest', 'lats', 'lowerBack', ...LEG_MUSCLES];
const LONG_RUN_DURATION_SEC = 50 * SECONDS_PER_MINUTE;

function listLargeMuscles(entries: { exerciseId: string }[]): Muscle[] {
  const muscles = entries.flatMap(
    ({ exerciseId }) => resolveExercise(exerciseId, null).primaryMuscles,
  );
  return intersection(LARGE_MUSCLES, muscles);
}

/** Returns the muscles that need a day to recover from a planned or logged `workout`. */
export function listLoadedMuscles(workout: WorkoutTemplate | Workout): Muscle[] {
  const isPlanned = 'steps' in workout;
  if (workout.type === 'strength') {
    return listLargeMuscles(
      isPlanned ? workout.steps.filter(isWorkStep) : workout.sets.filter(isWorkingSet),
    );
  }
  if (workout.type !== 'run' && workout.type !== 'ride') return [];

  const durationSec = isPlanned ? estimateDurationSec(workout) : workout.durationSec;
  const isLongRun = workout.type === 'run' && durationSec >= LONG_RUN_DURATION_SEC;
  const isFast = isPlanned && workout.steps.some(({ effort }) => effort && effort !== 'easy');
  return isLongRun || isFast ? LEG_MUSCLES : [];
}

/** Counts the pairs, with at least one of `plans`, that load a muscle without a day between. */
export function countRecoveryConflicts(
  plans: PlannedWorkout[],
  otherWorkouts: (PlannedWorkout | Workout)[],
): number {
  const conflicts = plans.flatMap((plan, index) => {
    const muscles = listLoadedMuscles(plan);
    const adjacentDates = [addDays(plan.date, -1), plan.date, addDays(plan.date, 1)];
    return [...plans.slice(index + 1), ...otherWorkouts]
      .filter(({ date }) => adjacentDates.includes(date))
      .filter((other) => intersection(muscles, listLoadedMuscles(other)).length > 0);
  });
  return conflicts.length;
}
