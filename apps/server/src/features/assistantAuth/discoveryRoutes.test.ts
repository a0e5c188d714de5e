import { test } from '@workout-meal-log/test/support/serverTest';
import { expect } from 'vitest';

test.for(['oauth-protected-resource/mcp', 'oauth-protected-resource'])(
  'describes the MCP resource, with offline_access, at %s',
  async (documentPath, { server }) => {
    const response = await fetch(`${server.url}/.well-known/${documentPath}`);

    expect(await response.json()).toEqual({
      resource: `${server.url}/mcp`,
      resource_name: 'Workout Meal Log',
      authorization_servers: [server.url],
      bearer_methods_supported: ['header'],
      scopes_supported: ['log:read', 'log:write', 'offline_access'],
    });
  },
);

test('describes only the served endpoints, at the bare metadata path', async ({ server }) => {
  const authMethods = ['none', 'client_secret_basic', 'client_secret_post'];

  const response = await fetch(`${server.url}/.well-known/oauth-authorization-server`);

  expect(await response.json()).toEqual({
    issuer: server.url,
    authorization_endpoint: `${server.url}/oauth2/authorize`,
    token_endpoint: `${server.url}/oauth2/token`,
    registration_endpoint: `${server.url}/oauth2/register`,
    revocation_endpoint: `${server.url}/oauth2/revoke`,
    scopes_supported: ['log:read', 'log:write', 'offline_access'],
    response_types_supported: ['code'],
    response_modes_supported: ['query'],
    grant_types_supported: ['authorization_code', 'refresh_token'],
    code_challenge_methods_supported: ['S256'],
    authorization_response_iss_parameter_supported: true,
    token_endpoint_auth_methods_supported: authMethods,
    revocation_endpoint_auth_methods_supported: authMethods,
  });
});
