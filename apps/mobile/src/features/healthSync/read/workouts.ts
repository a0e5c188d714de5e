import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { findLoggedWorkout, getExternalWorkoutId } from '@workout-meal-log/domain/externalWorkouts';
import {
  type HealthWorkout,
  type HealthWorkoutReference,
  isGarminCopy,
  toExternalWorkout,
} from '@workout-meal-log/domain/health';

import type { Log } from '../../../database/Log';
import { readRow } from '../../../database/rows';
import { activeWorkout } from '../../../database/tables/player';
import { draftWorkoutDeletion, readNearbyWorkouts } from '../../../database/workoutDrafts';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { isEditedInApp } from '../rowHistory';
import { draftHealthWorkout } from './draftHealthWorkout';
import type { ReadRun } from './ReadRun';
import { dequeueWorkouts, markWorkoutRead } from './workoutQueue';

/** Such a workout may be the session that Finish is about to log, so it waits in the queue. */
function overlapsActiveWorkout(database: SqliteDatabase, workout: HealthWorkout): boolean {
  const playerState = database.select().from(activeWorkout).get()?.state;
  if (playerState?.type !== workout.type) return false;
  const endMs = Date.parse(workout.startedAt) + workout.durationSec * MS_PER_SECOND;
  return endMs > playerState.startedAtMs;
}

/** The store keeps withholding a route that the user allowed once, but the log already has it. */
function isRouteHidden(database: SqliteDatabase, workout: HealthWorkout): boolean {
  if (!workout.needsRouteConsent) return false;
  const workoutId = getExternalWorkoutId({ source: 'health', externalId: workout.externalId });
  return !readRow(database, 'workoutSamples', workoutId)?.route.length;
}

function findLoggedWorkoutId({ database, clock }: Log, workout: HealthWorkout): string | null {
  const external = toExternalWorkout(workout, clock.getTimeZone());
  return findLoggedWorkout(external, readNearbyWorkouts(database, external.date))?.id ?? null;
}

/** Building a route and storing it are the longest steps of a sync, so the UI runs between them. */
async function commitWorkout(run: ReadRun, workout: HealthWorkout): Promise<void> {
  const drafts = draftHealthWorkout(run.log, workout);
  await run.checkInterruption();
  run.commitDrafts(drafts);
}

export async function updateWorkout(
  run: ReadRun,
  reference: HealthWorkoutReference,
): Promise<void> {
  const { database } = run.log;
  const workout = await run.healthStore.readWorkout(reference);
  await run.checkInterruption();
  if (workout && overlapsActiveWorkout(database, workout)) return;

  // While Garmin is linked, the server receives its workouts directly.
  const isSkipped = workout === null || (run.isGarminLinked && isGarminCopy(workout));
  if (!isSkipped) await commitWorkout(run, workout);
  markWorkoutRead(database, reference.externalId, {
    needsRouteConsent: !isSkipped && isRouteHidden(database, workout),
    loggedWorkoutId: isSkipped ? null : findLoggedWorkoutId(run.log, workout),
  });
}

function draftDeletion(database: SqliteDatabase, externalId: string): ChangeDraft[] {
  const entityId = getExternalWorkoutId({ source: 'health', externalId });
  const workout = readRow(database, 'workout', entityId);
  if (!workout || isEditedInApp(database, { entity: 'workout', entityId })) return [];
  return draftWorkoutDeletion(database, workout);
}

export function deleteWorkouts({ log, commitDrafts }: ReadRun, externalIds: string[]): void {
  commitDrafts(externalIds.flatMap((externalId) => draftDeletion(log.database, externalId)));
  dequeueWorkouts(log.database, externalIds);
}
