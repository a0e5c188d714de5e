import type { CommitHandler } from './database/commitChanges';
import { queueGarminSync } from './features/garmin';

export const COMMIT_HANDLERS: CommitHandler[] = [queueGarminSync];
