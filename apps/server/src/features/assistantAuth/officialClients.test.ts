import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import {
  listAssistants,
  revokeAllAssistants,
} from '@workout-meal-log/test/support/assistant/assistantClient';
import {
  linkCurrentClient,
  linkLegacyClient,
} from '@workout-meal-log/test/support/assistant/mcpClients';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { grantTier } from '@workout-meal-log/test/support/entitlementsClient';
import { describe, expect } from 'vitest';

const OVERVIEW_CALL = { name: 'get_overview', arguments: {} };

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

    const result = await client.callTool(OVERVIEW_CALL);

    expect(result.isError).toBeFalsy();
  });

  test('fails at its next call after Revoke', async ({ subscriber }) => {
    const client = await linkClient(subscriber);

    await revokeAllAssistants(subscriber);

    await expect(client.callTool(OVERVIEW_CALL)).rejects.toThrow('Unauthorized');
  });

  test('gets the reason after the subscription ends', async ({ subscriber }) => {
    const client = await linkClient(subscriber);
    await grantTier(subscriber, 'free');

    const result = await client.callTool(OVERVIEW_CALL);

    expect(result.isError).toBe(true);
    expect(JSON.stringify(result.content)).toContain('subscription');
  });

  test('works without a new link after a renewal', async ({ subscriber }) => {
    const client = await linkClient(subscriber);
    await grantTier(subscriber, 'free');
    await client.callTool(OVERVIEW_CALL);
    await grantTier(subscriber, 'coach');

    const result = await client.callTool(OVERVIEW_CALL);

    expect(result.isError).toBeFalsy();
  });
});
