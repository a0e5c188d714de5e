import type { ChangeDraft } from '@workout-meal-log/domain/changes';

import type { HealthAccess } from '../../../services/HealthServices';
import type { SyncRun } from '../syncRun';

export interface ReadRun extends SyncRun {
  access: HealthAccess;
  isGarminLinked: boolean;
  /** Commits to the run's batch, so that the run is one entry of the Activity log. */
  commitDrafts: (drafts: ChangeDraft[]) => void;
}
