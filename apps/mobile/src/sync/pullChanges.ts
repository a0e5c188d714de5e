import { type PullResponse, pullResponseSchema } from '@workout-meal-log/domain/api';

import type { ApiClient } from '../api/createApiClient';
import type { Log } from '../database/Log';
import { applyPullResponse } from './applyServerResponse';
import { readSyncCursor } from './syncCursor';

function pullNextPage({ database }: Log, api: ApiClient): Promise<PullResponse> {
  const { cursor, cursorChangeId } = readSyncCursor(database);
  const idParameter = cursorChangeId === null ? '' : `cursorChangeId=${cursorChangeId}&`;
  return api.request(`GET /api/changes?${idParameter}cursor=${cursor}`, pullResponseSchema);
}

/** Pulls until the log is current. Between pages, `onProgress` receives a fraction from 0 to 1. */
export async function pullChanges(
  log: Log,
  api: ApiClient,
  onProgress?: (progress: number) => void,
): Promise<void> {
  let hasMorePages = true;
  while (hasMorePages) {
    const response = await pullNextPage(log, api);
    applyPullResponse(log, response);

    const { cursor } = readSyncCursor(log.database);
    hasMorePages = cursor < response.lastSequence;
    if (hasMorePages) onProgress?.(cursor / response.lastSequence);
  }
}
