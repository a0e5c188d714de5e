import { pullResponseSchema } from '@workout-meal-log/domain/api';

import type { ApiClient } from '../api/createApiClient';
import type { Log } from '../database/Log';
import { applyPullResponse } from './applyServerResponse';
import { readSyncCursor } from './syncCursor';

/** Pulls until the log is current. Between pages, `onProgress` receives a fraction from 0 to 1. */
export async function pullChanges(
  log: Log,
  api: ApiClient,
  onProgress?: (progress: number) => void,
): Promise<void> {
  let { cursor } = readSyncCursor(log.database);
  let hasMorePages = true;
  while (hasMorePages) {
    const response = await api.request(`GET /api/changes?cursor=${cursor}`, pullResponseSchema);
    applyPullResponse(log, response);

    cursor = readSyncCursor(log.database).cursor;
    hasMorePages = cursor < response.lastSequence;
    if (hasMorePages) onProgress?.(cursor / response.lastSequence);
  }
}
