import { draftCreate } from '@workout-meal-log/domain/changes';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import type { Log } from '@workout-meal-log/mobile/src/database/Log';

import { createTestLog } from './testLog';

/** A test log to which `workouts` were committed. */
export function createWorkoutLog(...workouts: Workout[]): Log {
  const log = createTestLog();
  const drafts = workouts.map((workout) => draftCreate('workout', workout));
  commitChanges(log, drafts);
  return log;
}
