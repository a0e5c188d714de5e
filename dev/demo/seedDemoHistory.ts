import { randomUUID } from 'node:crypto';

import { type Change, changeSchema } from '@workout-meal-log/domain/changes';
import { readLastSequence } from '@workout-meal-log/server/src/database/changeLog';
import {
  commitChanges,
  type CommitServices,
} from '@workout-meal-log/server/src/database/commitChanges';
import { sortBy } from 'es-toolkit';

import { buildBodyHistory } from './bodyHistory';
import { createDemoContext, type DemoBatch, type DemoClock } from './DemoContext';
import { buildFoodHistory } from './foodHistory';
import { buildPlanHistory } from './planHistory';
import { buildSleepHistory } from './sleepHistory';
import { buildWorkoutHistory } from './workoutHistory';

const HISTORY_BUILDERS = [
  buildBodyHistory,
  buildFoodHistory,
  buildSleepHistory,
  buildWorkoutHistory,
  buildPlanHistory,
];

function createChanges({ drafts, ...batch }: DemoBatch): Change[] {
  const batchId = randomUUID();
  return drafts.map((draft) =>
    changeSchema.parse({ ...draft, ...batch, batchId, id: randomUUID() }),
  );
}

/** Writes six months of history to an account that has no changes yet. */
export async function seedDemoHistory(
  services: CommitServices,
  userId: string,
  clock: DemoClock,
): Promise<void> {
  if ((await readLastSequence(services.database, userId)) > 0) return;

  const batches = HISTORY_BUILDERS.flatMap((buildHistory) =>
    buildHistory(createDemoContext(clock)),
  );
  const pastBatches = batches.filter(({ createdAt }) => createdAt <= clock.now);
  await commitChanges(services, userId, sortBy(pastBatches, ['createdAt']).flatMap(createChanges));
}
