import { randomUUID } from 'node:crypto';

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
