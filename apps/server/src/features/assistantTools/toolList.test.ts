import { callTool } from '@workout-meal-log/test/support/assistant/callTool';
import {
  linkCurrentClient,
  linkLegacyClient,
} from '@workout-meal-log/test/support/assistant/mcpClients';
import { prepareToolCalls } from '@workout-meal-log/test/support/assistant/toolCalls';
import { test } from '@workout-meal-log/test/support/coachTest';
import { expect } from 'vitest';

test.for([
  ['2026-07-28', linkCurrentClient],
  ['2025-11-25', linkLegacyClient],
] as const)(
  'the official client of protocol %s reaches every tool',
  async ([, linkClient], { subscriber }) => {
    const client = await linkClient(subscriber);
    const inputsByName = await prepareToolCalls(subscriber);
    const { tools } = await client.listTools();

    const batchIds: string[] = [];
    for (const { name } of tools) {
      const input = name === 'undo' ? { batchId: batchIds.at(-1) } : inputsByName[name];
      const { batchId } = await callTool(client, name, input);
      if (batchId) batchIds.push(batchId);
    }

    expect(tools).toHaveLength(24);
    expect(batchIds).toHaveLength(12);
  },
);
