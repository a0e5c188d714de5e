import { randomUUID } from 'node:crypto';

import type { DevSessionRequest } from '@workout-meal-log/dev/server/createDevServer';
import {
  pullResponseSchema,
  pushResponseSchema,
  type Session,
  sessionSchema,
} from '@workout-meal-log/domain/api';
import {
  type Change,
  type ChangeDraft,
  draftCreate,
  type EntityName,
  type RowByEntity,
} from '@workout-meal-log/domain/changes';
import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';
import { z } from 'zod';

import { buildChange } from '../builders/changes';

export type TestUser = ReturnType<typeof connectTestUser>;

export function createTestEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a client of the server at `apiUrl` that is signed in with `session`. */
export function connectTestUser(apiUrl: string, session: Session) {
  const api = createApiClient({ config: { apiUrl }, fetch }, session.token);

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

/** Creates an account on a test server, and returns a client that is signed in to it. */
export async function createTestUser(apiUrl: string, request: Partial<DevSessionRequest> = {}) {
  const api = createApiClient({ config: { apiUrl }, fetch });
  const body = { email: createTestEmail(), ...request };
  return connectTestUser(apiUrl, await api.request('POST /dev/sessions', sessionSchema, body));
}

export async function pushDrafts(user: TestUser, drafts: ChangeDraft[]): Promise<void> {
  await user.pushChanges(drafts.map((draft) => buildChange(draft)));
}

export function pushRows<Entity extends EntityName>(
  user: TestUser,
  entity: Entity,
  rows: RowByEntity[Entity][],
): Promise<void> {
  const drafts = rows.map((row) => draftCreate(entity, row));
  return pushDrafts(user, drafts);
}

export async function requestSignOut({ api }: TestUser): Promise<void> {
  await api.request('DELETE /api/session', z.unknown());
}

/** Unlike `user.api`, resolves to the response whatever its status. */
export function fetchAsUser(
  { apiUrl, session }: TestUser,
  path: string,
  options?: Pick<RequestInit, 'method' | 'body'>,
): Promise<Response> {
  const headers = { Authorization: `Bearer ${session.token}` };
  return fetch(`${apiUrl}${path}`, { ...options, headers });
}
