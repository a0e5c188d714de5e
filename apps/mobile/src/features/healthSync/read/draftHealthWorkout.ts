import { type ChangeDraft } from '@workout-meal-log/domain/changes';
import {
  createWorkoutRow,
  draftExternalSamples,
  type ExternalWorkout,
  findLoggedWorkout,
} from '@workout-meal-log/domain/externalWorkouts';
import {
  getWatchWorkoutId,
  type HealthWorkout,
  toExternalWorkout,
} from '@workout-meal-log/domain/health';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { isEqual } from 'es-toolkit';

import { hasRowHistory } from '../../../database/changeLog';
import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import {
  draftNewWorkout,
  draftWorkoutUpdate,
  readNearbyWorkouts,
} from '../../../database/workoutDrafts';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { isEditedInApp, isUndoneInApp } from '../rowHistory';

function draftSamples(
  database: SqliteDatabase,
  external: ExternalWorkout,
  workout: Workout,
): ChangeDraft[] {
  const reference = { entity: 'workoutSamples', entityId: workout.id } as const;
  if (isUndoneInApp(database, reference)) return [];
  return draftExternalSamples(external, workout, readRow(database, 'workoutSamples', workout.id));
}

function draftUpdate(database: SqliteDatabase, stored: Workout, received: Workout): ChangeDraft[] {
  if (isEditedInApp(database, { entity: 'workout', entityId: stored.id })) return [];
  // The stored date stays when only the phone's time zone has changed.
  const { date } = stored.startedAt === received.startedAt ? stored : received;
  const updated = { ...received, date, plannedId: stored.plannedId };
  return isEqual(stored, updated) ? [] : draftWorkoutUpdate(database, stored, updated);
}

/** Drafts what the log lacks of `healthWorkout`, so reading it again drafts nothing. */
export function draftHealthWorkout(
  { database, clock }: Log,
  healthWorkout: HealthWorkout,
): ChangeDraft[] {
  const external = toExternalWorkout(healthWorkout, clock.getTimeZone());

  const watchWorkoutId = getWatchWorkoutId(healthWorkout);
  if (watchWorkoutId !== null) {
    const watchWorkout = readRow(database, 'workout', watchWorkoutId);
    return watchWorkout ? draftSamples(database, external, watchWorkout) : [];
  }

  const received = createWorkoutRow(external);
  const stored = readRow(database, 'workout', received.id);
  if (stored) {
    return [
      ...draftUpdate(database, stored, received),
      ...draftSamples(database, external, stored),
    ];
  }

  const loggedWorkout = findLoggedWorkout(external, readNearbyWorkouts(database, external.date));
  if (loggedWorkout) return draftSamples(database, external, loggedWorkout);

  const wasDeleted = hasRowHistory(database, { entity: 'workout', entityId: received.id });
  if (wasDeleted) return [];
  return [...draftNewWorkout(database, received), ...draftSamples(database, external, received)];
}
