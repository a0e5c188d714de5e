import { randomUUID } from 'node:crypto';

import type { DevSessionRequest } from '@workout-meal-log/dev/server/createDevServer';
import {
  pullResponseSchema,
  pushResponseSchema,
  sessionSchema,
} from '@workout-meal-log/domain/api';
import type { Change, EntityName } from '@workout-meal-log/domain/changes';
import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account on a test server, and returns a client that is signed in to it. */
export async function createTestUser(apiUrl: string, request: Partial<DevSessionRequest> = {}) {
  const connection = { config: { apiUrl }, fetch };
  const session = await createApiClient(connection).request('POST /dev/sessions', sessionSchema, {
    email: createTestEmail(),
    ...request,
  });
  const api = createApiClient(connection, session.token);

  function pushChanges(changes: unknown[]) {
    return api.request('POST /api/changes', pushResponseSchema, { changes });
  }

  function pullPage(cursor = 0) {
    return api.request(`GET /api/changes?cursor=${cursor}`, pullResponseSchema);
  }

  /** Returns the changes of `entity` among the first page of changes. */
  async function pullChangesOf(entity: EntityName): Promise<Change[]> {
    const { changes } = await pullPage();
    return changes.map(({ change }) => change).filter((change) => change.entity === entity);
  }

  return { apiUrl, session, api, pushChanges, pullPage, pullChangesOf };
}
