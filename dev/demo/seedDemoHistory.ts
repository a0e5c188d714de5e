import { readLastSequence } from '@workout-meal-log/server/src/database/changeLog';
import {
  commitChanges,
  type CommitServices,
} from '@workout-meal-log/server/src/database/commitChanges';

import { buildBodyHistory } from './bodyHistory';
import { buildHistoryChanges } from './buildHistoryChanges';
import type { DemoClock } from './DemoContext';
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

/** Writes six months of history to an account that has no changes yet. */
export async function seedDemoHistory(
  services: CommitServices,
  userId: string,
  clock: DemoClock,
): Promise<void> {
  if ((await readLastSequence(services.database, userId)) > 0) return;

  await commitChanges(services, userId, buildHistoryChanges(HISTORY_BUILDERS, clock));
}
