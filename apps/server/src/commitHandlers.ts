import type { CommitHandler } from './database/commitChanges';
import { updateRecordCandidates } from './features/assistantTools';
import { queueGarminSync } from './features/garmin';

export const COMMIT_HANDLERS: CommitHandler[] = [queueGarminSync, updateRecordCandidates];
