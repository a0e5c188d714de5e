import {
  linkAssistant,
  postMcpRequest,
} from '@workout-meal-log/test/support/assistant/linkAssistant';
import { advanceDate, test } from '@workout-meal-log/test/support/assistant/subscriberTest';
import { expect } from 'vitest';

import { createServer } from '../../createServer';

test.for(['POST', 'GET', 'DELETE'])(
  'challenges a %s without a token, and names no error',
  async (method, { server }) => {
    const response = await fetch(`${server.url}/mcp`, { method });

    expect(response.status).toBe(401);
    expect(response.headers.get('WWW-Authenticate')).toBe(
      `Bearer resource_metadata="${server.url}/.well-known/oauth-protected-resource/mcp"`,
    );
  },
);

test('names invalid_token in the challenge for an unknown token', async ({ server }) => {
  const response = await postMcpRequest(server.url, 'unknown');

  expect(response.headers.get('WWW-Authenticate')).toContain('error="invalid_token"');
});

test.for([
  { origin: 'https://claude.ai', expectedStatus: 200 },
  { origin: 'https://other.test', expectedStatus: 403 },
  { origin: 'null', expectedStatus: 403 },
])(
  'answers $expectedStatus to the Origin $origin',
  async ({ origin, expectedStatus }, { server, subscriber }) => {
    const { accessToken } = await linkAssistant(subscriber);

    const response = await postMcpRequest(server.url, accessToken, { headers: { Origin: origin } });

    expect(response.status).toBe(expectedStatus);
  },
);

test('answers a body that is not JSON with a parse error', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);

  const response = await postMcpRequest(server.url, accessToken, { body: '{' });

  expect(await response.json()).toMatchObject({ error: { code: -32700 } });
});

test('refuses an oversized request by its Content-Length', async ({ server, subscriber }) => {
  const { accessToken } = await linkAssistant(subscriber);

  const response = await createServer(server.services).request('/mcp', {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Length': '8000001' },
    body: '{}',
  });

  expect(await response.json()).toEqual({
    code: 'payloadTooLarge',
    message: 'Request body must be at most 8000000 bytes',
  });
});

test('shares the limit of 300 requests among a user’s assistants', async ({
  server,
  subscriber,
}) => {
  const firstLink = await linkAssistant(subscriber);
  const secondLink = await linkAssistant(subscriber);
  // Stops the clock, so that all requests fall into one window.
  advanceDate(0);
  for (let requestCount = 0; requestCount < 300; requestCount += 1) {
    await postMcpRequest(server.url, firstLink.accessToken, { body: '{}' });
  }

  const response = await postMcpRequest(server.url, secondLink.accessToken);

  expect(response.status).toBe(429);
});
