import { randomUUID } from 'node:crypto';

import type { PullResponse } from '@workout-meal-log/domain/api';
import type { Change, ChangeDraft } from '@workout-meal-log/domain/changes';

export function buildChange(draft: ChangeDraft, overrides: Partial<Change> = {}): Change {
  return {
    ...draft,
    id: randomUUID(),
    batchId: randomUUID(),
    actor: 'user',
    createdAt: '2026-06-10T09:00:00.000Z',
    ...overrides,
  };
}

/** The last page of a pull, with one change for each draft. Its sequences follow `cursor`. */
export function buildPullResponse(drafts: ChangeDraft[], cursor = 0): PullResponse {
  return {
    changes: drafts.map((draft, index) => ({
      sequence: cursor + index + 1,
      change: buildChange(draft),
    })),
    lastSequence: cursor + drafts.length,
  };
}
