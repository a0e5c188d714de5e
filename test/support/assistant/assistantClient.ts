import {
  connectCodeResponseSchema,
  type LinkedAssistant,
  linkedAssistantsResponseSchema,
} from '@workout-meal-log/domain/assistant';
import { z } from 'zod';

import type { TestUser } from '../testUser';

export async function requestConnectCode({ api }: TestUser): Promise<string> {
  const { code } = await api.request(
    'POST /api/assistants/connect-codes',
    connectCodeResponseSchema,
  );
  return code;
}

export async function listAssistants({ api }: TestUser): Promise<LinkedAssistant[]> {
  const { assistants } = await api.request('GET /api/assistants', linkedAssistantsResponseSchema);
  return assistants;
}

export async function revokeAssistant({ api }: TestUser, assistantId: string): Promise<void> {
  await api.request(`DELETE /api/assistants/${assistantId}`, z.unknown());
}

export async function revokeAllAssistants(user: TestUser): Promise<void> {
  for (const { id } of await listAssistants(user)) await revokeAssistant(user, id);
}
