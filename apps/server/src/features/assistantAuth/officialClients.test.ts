import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import {
  listAssistants,
  revokeAllAssistants,
} from '@workout-meal-log/test/support/assistant/assistantClient';
import { callTool } from '@workout-meal-log/test/support/assistant/callTool';
import {
  linkCurrentClient,
  linkLegacyClient,
} from '@workout-meal-log/test/support/assistant/mcpClients';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { grantTier } from '@workout-meal-log/test/support/entitlementsClient';
import { describe, expect } from 'vitest';

describe.for([
  { protocol: '2025-11-25', linkClient: linkLegacyClient },
  { protocol: '2026-07-28', linkClient: linkCurrentClient },
])('the official client of protocol $protocol', ({ linkClient }) => {
  test.for(['none', 'client_secret_basic', 'client_secret_post'])(
    'links with the authentication method %s',
    async (authMethod, { subscriber }) => {
      await linkClient(subscriber, authMethod);

      expect(await listAssistants(subscriber)).toMatchObject([{ name: 'Test assistant' }]);
    },
  );

  test('refreshes an expired access token by itself', async ({ subscriber }) => {
    const client = await linkClient(subscriber);
    advanceDate(MS_PER_DAY);

    const result = await callTool(client, 'list_workouts');

    expect(result).toEqual({ workouts: [] });
  });

  test('fails at its next call after Revoke', async ({ subscriber }) => {
    const client = await linkClient(subscriber);

    await revokeAllAssistants(subscriber);

    await expect(callTool(client, 'list_workouts')).rejects.toThrow('Unauthorized');
  });

  test('gets the reason after the subscription ends', async ({ subscriber }) => {
    const client = await linkClient(subscriber);

    await grantTier(subscriber, 'free');

    await expect(callTool(client, 'list_workouts')).rejects.toThrow('subscription has ended');
  });

  test('works without a new link after a renewal', async ({ subscriber }) => {
    const client = await linkClient(subscriber);
    await grantTier(subscriber, 'free');
    await expect(callTool(client, 'list_workouts')).rejects.toThrow();
    await grantTier(subscriber, 'coach');

    const result = await callTool(client, 'list_workouts');

    expect(result).toEqual({ workouts: [] });
  });
});
