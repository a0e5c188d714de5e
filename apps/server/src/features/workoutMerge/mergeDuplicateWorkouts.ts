import { type Change, type ChangeDraft, listDraftedRows } from '@workout-meal-log/domain/changes';
import {
  draftWorkoutMerge,
  type DuplicateWorkouts,
  findDuplicateWorkouts,
} from '@workout-meal-log/domain/externalWorkouts';
import { partition, unionBy, without } from 'es-toolkit';

import type { CommitServices } from '../../database/commitChanges';
import type { QueryExecutor } from '../../database/connection';
import { readNearbyWorkouts, readPlan, readSamples } from '../../database/workoutQueries';
import { commitMergeBatch } from './mergeBatch';

async function draftMerge(
  executor: QueryExecutor,
  userId: string,
  { workout, recording }: DuplicateWorkouts,
): Promise<ChangeDraft[]> {
  const { plannedId } = recording;
  return draftWorkoutMerge({
    workout,
    workoutSamples: await readSamples(executor, userId, workout.id),
    recording,
    recordingSamples: await readSamples(executor, userId, recording.id),
    recordingPlan: plannedId === null ? null : await readPlan(executor, userId, plannedId),
  });
}

/** The phone's import has its own check for workouts that are already logged. */
function isWorkoutCreation({ entity, operation, actor }: Change): boolean {
  return entity === 'workout' && operation === 'create' && actor !== 'import';
}

/**
 * Merges each workout that `changes` create with the row of the same session that its writer could
 * not see, such as Garmin's copy of a run that an offline phone logged. Runs in their transaction.
 */
export async function mergeDuplicateWorkouts(
  services: CommitServices,
  userId: string,
  changes: Change[],
): Promise<void> {
  const { database } = services;
  const [creations, restorations] = partition(
    changes.filter(isWorkoutCreation),
    ({ undoesChangeId }) => undoesChangeId === null,
  );
  if (creations.length === 0) return;

  const dates = listDraftedRows(creations, 'workout').map(({ date }) => date);
  // Undoing a merge is how the user keeps two workouts apart.
  const restoredIds = new Set(restorations.map(({ entityId }) => entityId));
  const nearbyWorkouts = await readNearbyWorkouts(database, userId, dates);
  let candidates = nearbyWorkouts.filter(({ id }) => !restoredIds.has(id));

  for (const creation of creations) {
    const newWorkout = candidates.find(({ id }) => id === creation.entityId);
    const duplicates = newWorkout && findDuplicateWorkouts(newWorkout, candidates);
    if (!duplicates) continue;

    const drafts = await draftMerge(database, userId, duplicates);
    await commitMergeBatch(services, userId, creation, drafts);
    const remainingWorkouts = without(candidates, duplicates.recording);
    candidates = unionBy(listDraftedRows(drafts, 'workout'), remainingWorkouts, ({ id }) => id);
  }
}
