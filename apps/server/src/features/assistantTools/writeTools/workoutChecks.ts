// Nobody reviews an assistant's write, so these refuse its typical mistakes.
import { findLoggedWorkout } from '@workout-meal-log/domain/externalWorkouts';
import { computePace } from '@workout-meal-log/domain/routes';
import type { Workout } from '@workout-meal-log/domain/workouts';

import { ToolInputError, type UserLog } from '../../logTools';

// 120 km/h
const MIN_PACE_SEC_PER_KM = 30;

export function assertPlausibleWorkout(workout: Workout, { now, localTime }: UserLog): void {
  if (workout.startedAt > now) {
    throw new ToolInputError(
      `startTime must not be after the current time (${localTime}). Check date, or use create_plan.`,
    );
  }
  const paceSecPerKm = computePace(workout.durationSec, workout.distanceM);
  if (paceSecPerKm !== null && paceSecPerKm < MIN_PACE_SEC_PER_KM) {
    throw new ToolInputError(
      `durationSec ${workout.durationSec} is too short for distance. It is in seconds.`,
    );
  }
}

export function assertNotLogged(workout: Workout, sameDayWorkouts: Workout[]): void {
  const loggedWorkout = findLoggedWorkout(workout, sameDayWorkouts);
  if (!loggedWorkout) return;
  throw new ToolInputError(
    `The workout ${loggedWorkout.id} has the same type and time, so this one is already logged. Add to it with edit_entry, or give the startTime of a separate workout.`,
  );
}
