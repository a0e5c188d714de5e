import type { TestUser } from '../testUser';
import { requestConnectCode } from './assistantClient';
import {
  type ClientOptions,
  exchangeCode,
  getRedirectUrl,
  readTokens,
  registerClient,
  requestAuthorization,
  submitConnectCode,
} from './oauthRequests';

export interface LinkOptions extends ClientOptions {
  scopes?: string[];
}

/** Enters a new connect code on the consent page. Returns the callback URL. */
export async function grantConsent(user: TestUser, consentUrl: URL): Promise<URL> {
  return getRedirectUrl(await submitConnectCode(consentUrl, await requestConnectCode(user)));
}

/** Runs the whole OAuth flow for a new client. `user` needs a paid tier. */
export async function linkAssistant(
  user: TestUser,
  { scopes = ['log:read', 'log:write'], ...clientOptions }: LinkOptions = {},
) {
  const client = await registerClient(user.apiUrl, clientOptions);
  const scope = [...scopes, 'offline_access'].join(' ');
  const callbackUrl = await grantConsent(user, await requestAuthorization(client, { scope }));
  return { client, ...(await readTokens(await exchangeCode(client, callbackUrl))) };
}

/** Posts `tools/list`, or `body`, to the MCP endpoint without an SDK. */
export function postMcpRequest(
  apiUrl: string,
  accessToken: string,
  { headers, body }: { headers?: Record<string, string>; body?: string } = {},
): Promise<Response> {
  return fetch(`${apiUrl}/mcp`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Accept: 'application/json, text/event-stream',
      Authorization: `Bearer ${accessToken}`,
      ...headers,
    },
    body: body ?? JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'tools/list' }),
  });
}
