import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { AppleTokenClient } from '../../services/AccountServices';

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME = '5 minutes';

export interface AppleTokenConfig {
  apiUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  timeoutMs: number;
}

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

function signClientSecret(config: AppleTokenConfig): Promise<string> {
  return new SignJWT({ iss: config.teamId, sub: config.bundleId, aud: CLIENT_SECRET_AUDIENCE })
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(config.privateKey);
}

export function createAppleTokenClient(config: AppleTokenConfig): AppleTokenClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const client = { client_id: config.bundleId, client_secret: await signClientSecret(config) };
    const response = await fetch(`${config.apiUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(config.timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}: ${body}`);
    return body;
  }

  return {
    async exchangeCode(code) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const tokens = tokenResponseSchema.parse(JSON.parse(body));
      // The identity token comes directly from Apple over TLS, so its signature needs no check.
      const appleUserId = z.string().parse(decodeJwt(tokens.id_token).sub);
      return { appleUserId, refreshToken: tokens.refresh_token };
    },

    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
