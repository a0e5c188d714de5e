import { act } from '@testing-library/react-native';
import { type ChangeDraft } from '@workout-meal-log/domain/changes';
import type { Profile } from '@workout-meal-log/domain/profile';
import type { Log } from '@workout-meal-log/mobile/src/database/Log';
import { applyPullResponse } from '@workout-meal-log/mobile/src/sync/applyServerResponse';
import { readSyncCursor } from '@workout-meal-log/mobile/src/sync/syncCursor';

import { buildPullResponse } from '../../builders/changes';
import { draftProfileEdit } from '../../builders/profile';

/** Applies `draft` to a rendered app as if it had been pulled from the server. */
export async function pullDraft(log: Log, draft: ChangeDraft): Promise<void> {
  const response = buildPullResponse([draft], readSyncCursor(log.database).cursor);
  await act(async () => applyPullResponse(log, response));
}

/** Pulls an edit of the default test profile. */
export function pullProfileEdit(log: Log, fields: Partial<Profile>): Promise<void> {
  return pullDraft(log, draftProfileEdit(fields));
}
