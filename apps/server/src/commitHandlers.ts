import type { CommitHandler } from './database/commitChanges';
import { updateRecordCandidates } from './features/assistantTools';
import { queueGarminSync } from './features/garmin';
import { mergeDuplicateWorkouts } from './features/workoutMerge';

export const COMMIT_HANDLERS: CommitHandler[] = [
  queueGarminSync,
  updateRecordCandidates,
  // Last, because it commits further changes, which the others must see after the first ones.
  (transaction, userId, changes) =>
    mergeDuplicateWorkouts(
      { database: transaction, commitHandlers: COMMIT_HANDLERS },
      userId,
      changes,
    ),
];
