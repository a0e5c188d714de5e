import type { Client } from '@modelcontextprotocol/client';
import { type EntityName, type RowByEntity } from '@workout-meal-log/domain/changes';
import type { Profile } from '@workout-meal-log/domain/profile';

import { draftProfileEdit } from '../../builders/profile';
import { test as coachTest } from '../coachTest';
import { readServerRows } from '../testServer';
import { pushDrafts, pushRows } from '../testUser';
import { callTool, type ToolOutput } from './callTool';
import { connectAssistant } from './mcpClients';

/** The subscriber's log, written as their phone writes it. */
interface TestLog {
  addRows: <Entity extends EntityName>(
    entity: Entity,
    rows: RowByEntity[Entity][],
  ) => Promise<void>;
  readRows: <Entity extends EntityName>(entity: Entity) => Promise<RowByEntity[Entity][]>;
  updateProfile: (fields: Partial<Profile>) => Promise<void>;
}

interface ToolFixtures {
  client: Client;
  callTool: (name: string, input?: Record<string, unknown>) => Promise<ToolOutput>;
  log: TestLog;
}

/** Links an assistant to `subscriber`, for whom it is Thursday 2026-06-11 at 05:30 in Berlin. */
export const test = coachTest.extend<ToolFixtures>({
  client: async ({ subscriber }, provide) => {
    const client = await connectAssistant(subscriber);
    await provide(client);
    await client.close();
  },
  callTool: ({ client }, provide) => provide((name, input) => callTool(client, name, input)),
  log: ({ server, subscriber }, provide) =>
    provide({
      addRows: (entity, rows) => pushRows(subscriber, entity, rows),
      readRows: (entity) => readServerRows(server, subscriber, entity),
      updateProfile: (fields) => pushDrafts(subscriber, [draftProfileEdit(fields)]),
    }),
});
