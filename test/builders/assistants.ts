import { randomUUID } from 'node:crypto';

import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';

export function buildLinkedAssistant(overrides: Partial<LinkedAssistant> = {}): LinkedAssistant {
  return {
    id: randomUUID(),
    name: 'Claude',
    redirectHosts: ['claude.ai'],
    linkedAt: '2026-06-01T10:00:00.000Z',
    lastUsedAt: null,
    ...overrides,
  };
}
