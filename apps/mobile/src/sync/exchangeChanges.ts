import { MAX_PAGE_CHANGE_COUNT } from '@workout-meal-log/domain/api';
import { eq } from 'drizzle-orm';

import { type ApiClient, getErrorCode } from '../api/createApiClient';
import { countChanges } from '../database/changeLog';
import type { Log } from '../database/Log';
import { changes, syncState } from '../database/tables/changes';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/** The rows stay as they are, because pending changes apply to them too. */
function requeueConfirmedChanges({ database }: Log): void {
  database.transaction(() => {
    database
      .update(changes)
      .set({ status: 'pending', sequence: null })
      .where(eq(changes.status, 'confirmed'))
      .run();
    database.update(syncState).set({ cursor: 0, cursorChangeId: null }).run();
  });
}

/** Pushes, then pulls. A server that was restored from a backup gets back what it has lost. */
export async function exchangeChanges(
  log: Log,
  api: ApiClient,
  onPullProgress: (progress: number) => void,
): Promise<void> {
  async function pushAndPull(): Promise<void> {
    // A pull confirms the pages that an interrupted push delivered, so they are not sent again.
    if (countChanges(log.database, 'pending') > MAX_PAGE_CHANGE_COUNT) {
      await pullChanges(log, api, onPullProgress);
    }
    await pushChanges(log, api);
    await pullChanges(log, api, onPullProgress);
  }

  try {
    await pushAndPull();
  } catch (error) {
    if (getErrorCode(error) !== 'staleCursor') throw error;
    requeueConfirmedChanges(log);
    // This pull confirms the changes that the server still has, so only the lost ones are pushed.
    await pullChanges(log, api, onPullProgress);
    await pushAndPull();
  }
}
