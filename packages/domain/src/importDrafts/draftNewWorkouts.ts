import { groupBy, sortBy } from 'es-toolkit';

import { type ChangeDraft, draftCreate, draftSave } from '../changes';
import { toEpochDay } from '../dates';
import { findLoggedWorkout } from '../externalWorkouts';
import { draftWorkoutCreation } from '../planCompletion';
import type { PlannedWorkout } from '../plans';
import type { Workout } from '../workouts';
import { getNearbyDateRange } from './getNearbyDateRange';
import type { ImportLogReader } from './ImportLogReader';

/** A watch or a health store records no sets, so skipping `workout` would lose them. */
function draftMissingSets(workout: Workout, loggedWorkout: Workout): ChangeDraft[] {
  if (workout.sets.length === 0 || loggedWorkout.sets.length > 0) return [];
  return [draftSave('workout', loggedWorkout, { ...loggedWorkout, sets: workout.sets })];
}

function draftWorkout(
  workout: Workout,
  nearbyWorkouts: Workout[],
  plannedWorkouts: PlannedWorkout[],
): ChangeDraft[] {
  const loggedWorkout = findLoggedWorkout(workout, nearbyWorkouts);
  if (loggedWorkout) return draftMissingSets(workout, loggedWorkout);
  // Only our own export names a plan or another source. It states which plan was completed, if any.
  const isOwnExport = workout.plannedId !== null || workout.source !== 'import';
  if (isOwnExport) return [draftCreate('workout', workout)];
  return draftWorkoutCreation(workout, plannedWorkouts);
}

/** Drafts those of `workouts` that no other source has logged, and completes their plans. */
export async function draftNewWorkouts(
  workouts: Workout[],
  reader: ImportLogReader,
): Promise<ChangeDraft[]> {
  if (workouts.length === 0) return [];

  const range = getNearbyDateRange(workouts);
  const storedByDay = groupBy(await reader.readWorkouts(range), ({ date }) => toEpochDay(date));
  const plansByDate = groupBy(await reader.readPlannedWorkouts(range), ({ date }) => date);
  // Two imported workouts must not both update one stored workout or plan.
  const updatedIds = new Set<string>();

  // In this order the earliest workout of a day completes its plan, and date indexes stay compact.
  return sortBy(workouts, ['startedAt']).flatMap((workout) => {
    const day = toEpochDay(workout.date);
    const nearbyWorkouts = [day - 1, day, day + 1].flatMap((key) => storedByDay[key] ?? []);
    const plannedWorkouts = plansByDate[workout.date] ?? [];
    const drafts = draftWorkout(
      workout,
      nearbyWorkouts.filter(({ id }) => !updatedIds.has(id)),
      plannedWorkouts.filter(({ id }) => !updatedIds.has(id)),
    );
    for (const { operation, entityId } of drafts) {
      if (operation === 'update') updatedIds.add(entityId);
    }
    return drafts;
  });
}
