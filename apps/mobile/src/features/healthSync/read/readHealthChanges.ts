import { chunk } from 'es-toolkit';

import { commitToBatch, createBatch } from '../../../database/commitChanges';
import { readConnection, updateConnection } from '../connectionQueries';
import { processQueue } from '../syncRun';
import { followFeed } from './followFeed';
import { readOutdatedNights, updateNights } from './nights';
import type { ReadRun } from './ReadRun';
import { deleteSleepRecords, saveSleepRecords } from './sleepRecords';
import { deleteWeighIns, saveWeighIns } from './weighIns';
import { queueWorkouts, queueWorkoutsNear, readOutdatedWorkouts } from './workoutQueue';
import { deleteWorkouts, updateWorkout } from './workouts';

const NIGHTS_PER_COMMIT = 3;

interface ReadOptions extends Omit<ReadRun, 'commitDrafts'> {
  /** Receives a value from 0 to 1, once the amount of work is known. */
  onProgress: (progress: number) => void;
}

async function followFeeds(run: ReadRun): Promise<void> {
  const { healthStore } = run;
  await followFeed(run, {
    feed: 'weighIns',
    readChanges: healthStore.readWeighInChanges,
    saveRecords: saveWeighIns,
    deleteRecords: deleteWeighIns,
  });
  await followFeed(run, {
    feed: 'sleep',
    readChanges: healthStore.readSleepChanges,
    saveRecords: saveSleepRecords,
    deleteRecords: deleteSleepRecords,
  });
  await followFeed(run, {
    feed: 'workouts',
    readChanges: healthStore.readWorkoutChanges,
    saveRecords: ({ log }, references) => queueWorkouts(log.database, references),
    deleteRecords: deleteWorkouts,
  });
}

async function updateOutdatedRows(run: ReadRun, { onProgress }: ReadOptions): Promise<void> {
  const nightChunks = chunk(readOutdatedNights(run.log.database), NIGHTS_PER_COMMIT);
  const canReadWorkouts = run.access.read.workouts !== 'denied';
  const workoutReferences = canReadWorkouts ? readOutdatedWorkouts(run.log.database) : [];
  let completedStepCount = 0;

  async function completeStep(): Promise<void> {
    completedStepCount += 1;
    onProgress(completedStepCount / (nightChunks.length + workoutReferences.length));
    await run.checkInterruption();
  }

  for (const nights of nightChunks) {
    updateNights(run, nights);
    await completeStep();
  }
  await processQueue(workoutReferences, async (reference) => {
    await updateWorkout(run, reference);
    await completeStep();
  });
}

/**
 * Follows the store's feeds to mark nights and workouts as outdated, then updates those in the log,
 * newest first. The cursors and the marks are stored, so an interrupted run loses no work.
 */
export async function readHealthChanges(options: ReadOptions): Promise<void> {
  const { log } = options;
  const { historyBatch, lastSyncedAt } = readConnection(log.database);
  const batch = { ...createBatch(log, 'health'), ...historyBatch };
  const run: ReadRun = {
    ...options,
    commitDrafts(drafts) {
      if (drafts.length > 0) commitToBatch(log, drafts, batch);
    },
  };

  await followFeeds(run);
  // No store reports a route or heart rate that arrives after its workout was read.
  if (lastSyncedAt !== null) queueWorkoutsNear(log.database, lastSyncedAt);
  await updateOutdatedRows(run, options);
  updateConnection(log.database, { historyBatch: null, lastSyncedAt: log.clock.getNow() });
}
