import type { CommitHandler } from './database/commitChanges';
import { updateRecordCandidates } from './features/assistantTools';
import { queueGarminSync } from './features/garmin';
import { mergeDuplicateWorkouts, undoDependentMerges } from './features/workoutMerge';

export const COMMIT_HANDLERS: CommitHandler[] = [
  queueGarminSync,
  updateRecordCandidates,
  // Last, because it commits further changes, which the others must see after the first ones.
  async (transaction, userId, changes) => {
    const services = { database: transaction, commitHandlers: COMMIT_HANDLERS };
    await undoDependentMerges(services, userId, changes);
    await mergeDuplicateWorkouts(services, userId, changes);
  },
];
