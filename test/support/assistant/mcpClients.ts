import { EventEmitter, once } from 'node:events';

import {
  Client,
  type OAuthClientProvider,
  type OAuthDiscoveryState,
  type StoredOAuthClientInformation,
  type StoredOAuthTokens,
  StreamableHTTPClientTransport,
  UnauthorizedError,
} from '@modelcontextprotocol/client';
import { UnauthorizedError as LegacyUnauthorizedError } from '@modelcontextprotocol/sdk/client/auth.js';
import { Client as LegacyClient } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport as LegacyTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';

import type { TestUser } from '../testUser';
import { grantConsent, linkAssistant, type LinkOptions } from './linkAssistant';
import { getRedirectUrl, REDIRECT_URI } from './oauthRequests';

const CLIENT_INFO = { name: 'test-assistant', version: '1.0.0' };

function createClient(): Client {
  return new Client(CLIENT_INFO, { versionNegotiation: { mode: { pin: '2026-07-28' } } });
}

/** Stores an SDK client's credentials, and acts as its user on the consent page. */
function createAuthProvider(user: TestUser, authMethod: string) {
  let clientInformation: StoredOAuthClientInformation | undefined;
  let tokens: StoredOAuthTokens | undefined;
  let discoveryState: OAuthDiscoveryState | undefined;
  let codeVerifier = '';
  let callbackParameters = new URLSearchParams();

  const authProvider = {
    redirectUrl: REDIRECT_URI,
    clientMetadata: {
      client_name: 'Test assistant',
      redirect_uris: [REDIRECT_URI],
      token_endpoint_auth_method: authMethod,
    },
    clientInformation: () => clientInformation,
    tokens: () => tokens,
    codeVerifier: () => codeVerifier,
    discoveryState: () => discoveryState,
    saveDiscoveryState(value) {
      discoveryState = value;
    },
    saveClientInformation(value) {
      clientInformation = value;
    },
    saveTokens(value) {
      tokens = value;
    },
    invalidateCredentials() {
      tokens = undefined;
    },
    saveCodeVerifier(value) {
      codeVerifier = value;
    },
    async redirectToAuthorization(authorizationUrl) {
      const consentUrl = getRedirectUrl(await fetch(authorizationUrl, { redirect: 'manual' }));
      callbackParameters = (await grantConsent(user, consentUrl)).searchParams;
    },
  } satisfies OAuthClientProvider;

  return { authProvider, getCallbackParameters: () => callbackParameters };
}

/** Links the official client of protocol 2026-07-28, which is given only the MCP address. */
export async function linkCurrentClient(user: TestUser, authMethod = 'none'): Promise<Client> {
  const mcpUrl = new URL('/mcp', user.apiUrl);
  const { authProvider, getCallbackParameters } = createAuthProvider(user, authMethod);
  const transport = new StreamableHTTPClientTransport(mcpUrl, { authProvider });
  try {
    await createClient().connect(transport);
  } catch (error) {
    if (!(error instanceof UnauthorizedError)) throw error;
    await transport.finishAuth(getCallbackParameters());
  }

  const client = createClient();
  await client.connect(new StreamableHTTPClientTransport(mcpUrl, { authProvider }));
  return client;
}

/**
 * Also waits for the response to the GET that `connect` starts in the background. If Revoke came
 * first, that request would authorize again beside the next call, and replace its connect code.
 */
async function connectLegacyClient(
  mcpUrl: URL,
  authProvider: ReturnType<typeof createAuthProvider>['authProvider'],
): Promise<LegacyClient> {
  const events = new EventEmitter();
  async function fetchAndNotify(url: string | URL, init?: RequestInit): Promise<Response> {
    const response = await fetch(url, init);
    if (init?.method === 'GET') events.emit('streamResponse');
    return response;
  }

  const client = new LegacyClient(CLIENT_INFO);
  const transport = new LegacyTransport(mcpUrl, { authProvider, fetch: fetchAndNotify });
  await Promise.all([once(events, 'streamResponse'), client.connect(transport)]);
  return client;
}

/** Links the official client of protocol 2025-11-25, which is given only the MCP address. */
export async function linkLegacyClient(user: TestUser, authMethod = 'none'): Promise<LegacyClient> {
  const mcpUrl = new URL('/mcp', user.apiUrl);
  const { authProvider, getCallbackParameters } = createAuthProvider(user, authMethod);
  const transport = new LegacyTransport(mcpUrl, { authProvider });
  try {
    await new LegacyClient(CLIENT_INFO).connect(transport);
  } catch (error) {
    if (!(error instanceof LegacyUnauthorizedError)) throw error;
    await transport.finishAuth(String(getCallbackParameters().get('code')));
  }

  return connectLegacyClient(mcpUrl, authProvider);
}

/** Returns an official client with the given scopes. `user` needs a paid tier. */
export async function connectAssistant(user: TestUser, options?: LinkOptions): Promise<Client> {
  const { accessToken } = await linkAssistant(user, options);
  const client = createClient();
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/mcp', user.apiUrl), {
      requestInit: { headers: { Authorization: `Bearer ${accessToken}` } },
    }),
  );
  return client;
}
