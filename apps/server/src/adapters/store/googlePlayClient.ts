import type { KeyObject } from 'node:crypto';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { type PlayPurchase, playPurchaseSchema } from './googlePlaySubscription';
import { STORE_REQUEST_TIMEOUT_MS } from './storeTimeout';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
/** For a token that is malformed, unknown, or expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface GooglePlayClientConfig {
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
  apiUrl: string;
  tokenUrl: string;
}

interface GooglePlayClient {
  /** Resolves to `null` for a token that Google Play does not accept. */
  fetchPurchase: (purchaseToken: string) => Promise<PlayPurchase | null>;
  acknowledgePurchase: (productId: string, purchaseToken: string) => Promise<void>;
}

interface AccessToken {
  value: string;
  refreshAtMs: number;
}

function assertSuccess(response: Response, operation: string): void {
  if (!response.ok) throw new Error(`Google returned status ${response.status} for ${operation}`);
}

async function fetchAccessToken(config: GooglePlayClientConfig): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.serviceAccountEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(config.privateKey);
  const response = await fetch(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
    signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
  });
  assertSuccess(response, 'the access token request');
  const token = tokenResponseSchema.parse(await response.json());
  const expiresAtMs = Date.now() + token.expires_in * MS_PER_SECOND;
  return { value: token.access_token, refreshAtMs: expiresAtMs - MS_PER_MINUTE };
}

export function createGooglePlayClient(config: GooglePlayClientConfig): GooglePlayClient {
  const appUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}`;
  let accessToken: AccessToken | null = null;

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    if (!accessToken || Date.now() >= accessToken.refreshAtMs) {
      accessToken = await fetchAccessToken(config);
    }
    return fetch(`${appUrl}/purchases${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken.value}` },
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async fetchPurchase(purchaseToken) {
      const path = `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest('GET', path);
      if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccess(response, 'subscriptionsv2.get');
      return playPurchaseSchema.parse(await response.json());
    },

    async acknowledgePurchase(productId, purchaseToken) {
      const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}`;
      assertSuccess(await sendRequest('POST', `${path}:acknowledge`), 'subscriptions.acknowledge');
    },
  };
}
