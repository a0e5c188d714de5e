// The single HTTP requests of the OAuth flow, for tests that vary one of them.
import { hash } from 'node:crypto';

import { postJson } from '@workout-meal-log/dev/server/postJson';
import { z } from 'zod';

import { createClientAddress } from '../signInClient';

/** No test follows a redirect to it: the `.test` domain does not resolve. */
export const REDIRECT_URI = 'https://assistant.test/callback';

const CODE_VERIFIER = 'test-code-verifier-with-at-least-43-characters';

type RequestParameters = Record<string, string | undefined>;

export interface RegisteredClient {
  apiUrl: string;
  clientId: string;
  redirectUri: string;
}

export interface ClientOptions {
  name?: string;
  redirectUri?: string;
}

/** An `undefined` value removes the parameter. */
function encodeParameters(parameters: RequestParameters): URLSearchParams {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) searchParams.set(name, value);
  }
  return searchParams;
}

export function getRedirectUrl(response: Response): URL {
  const location = response.headers.get('Location');
  if (location === null) throw new Error(`Expected a redirect, received status ${response.status}`);
  return new URL(location, response.url);
}

export function requestRegistration(
  apiUrl: string,
  metadata: object = {},
  clientAddress = createClientAddress(),
): Promise<Response> {
  const body = { redirect_uris: [REDIRECT_URI], token_endpoint_auth_method: 'none', ...metadata };
  return postJson(`${apiUrl}/oauth2/register`, body, { 'X-Forwarded-For': clientAddress });
}

export async function registerClient(
  apiUrl: string,
  { name = 'Test assistant', redirectUri = REDIRECT_URI }: ClientOptions = {},
): Promise<RegisteredClient> {
  const metadata = { client_name: name, redirect_uris: [redirectUri] };
  const response = await requestRegistration(apiUrl, metadata);
  const registration = z.object({ client_id: z.string() }).parse(await response.json());
  return { apiUrl, clientId: registration.client_id, redirectUri };
}

/** Returns the redirect's target, which is the consent page unless the request is invalid. */
export async function requestAuthorization(
  { apiUrl, clientId, redirectUri }: RegisteredClient,
  overrides: RequestParameters = {},
): Promise<URL> {
  const query = encodeParameters({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    state: 'test-state',
    resource: `${apiUrl}/mcp`,
    code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  const url = `${apiUrl}/oauth2/authorize?${query.toString()}`;
  return getRedirectUrl(await fetch(url, { redirect: 'manual' }));
}

export function submitConnectCode(
  consentUrl: URL,
  code: string,
  clientAddress = createClientAddress(),
): Promise<Response> {
  return fetch(consentUrl, {
    method: 'POST',
    headers: { 'X-Forwarded-For': clientAddress },
    body: new URLSearchParams({ code }),
    redirect: 'manual',
  });
}

function postForm(
  { apiUrl, clientId }: RegisteredClient,
  path: string,
  parameters: RequestParameters,
): Promise<Response> {
  const body = encodeParameters({ client_id: clientId, ...parameters });
  return fetch(`${apiUrl}${path}`, { method: 'POST', body });
}

export function exchangeCode(
  client: RegisteredClient,
  callbackUrl: URL,
  overrides: RequestParameters = {},
): Promise<Response> {
  return postForm(client, '/oauth2/token', {
    grant_type: 'authorization_code',
    code: String(callbackUrl.searchParams.get('code')),
    code_verifier: CODE_VERIFIER,
    redirect_uri: client.redirectUri,
    ...overrides,
  });
}

export function refreshTokens(client: RegisteredClient, refreshToken: string): Promise<Response> {
  const parameters = { grant_type: 'refresh_token', refresh_token: refreshToken };
  return postForm(client, '/oauth2/token', parameters);
}

export function revokeToken(client: RegisteredClient, token: string): Promise<Response> {
  return postForm(client, '/oauth2/revoke', { token });
}

export async function readTokens(response: Response) {
  const tokenSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
  const tokens = tokenSchema.parse(await response.json());
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}
