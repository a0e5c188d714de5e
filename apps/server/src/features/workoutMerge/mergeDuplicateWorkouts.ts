import { randomUUID } from 'node:crypto';

import {
  type Change,
  type ChangeDraft,
  isChangeOf,
  listDraftedRows,
} from '@workout-meal-log/domain/changes';
import {
  draftWorkoutMerge,
  type DuplicateWorkouts,
  findDuplicateWorkouts,
} from '@workout-meal-log/domain/externalWorkouts';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { partition } from 'es-toolkit';

import { commitChanges, type CommitServices } from '../../database/commitChanges';
import type { QueryExecutor } from '../../database/connection';
import { readNearbyWorkouts, readPlan, readSamples } from '../../database/workoutQueries';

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

/** An import, also one by an assistant, has its own check for workouts that are already logged. */
function isWorkoutCreation(change: Change): boolean {
  if (!isChangeOf(change, 'workout') || change.operation !== 'create') return false;
  return change.actor !== 'import' && change.after?.source !== 'import';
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
  const readCandidates = async (): Promise<Workout[]> =>
    (await readNearbyWorkouts(database, userId, dates)).filter(({ id }) => !restoredIds.has(id));

  let candidates = await readCandidates();
  for (const { entityId, createdAt } of creations) {
    const newWorkout = candidates.find(({ id }) => id === entityId);
    const duplicates = newWorkout && findDuplicateWorkouts(newWorkout, candidates);
    if (!duplicates) continue;

    const drafts = await draftMerge(database, userId, duplicates);
    const batch = { batchId: randomUUID(), actor: 'health', createdAt } as const;
    const mergeChanges = drafts.map((draft) => ({ ...draft, ...batch, id: randomUUID() }));
    await commitChanges(services, userId, mergeChanges);
    candidates = await readCandidates();
  }
}
