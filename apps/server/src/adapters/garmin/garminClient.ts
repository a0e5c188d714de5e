import { z } from 'zod';

import type { GarminClient, GarminErrorReason, GarminTokens } from '../../services/GarminServices';
import { createGarminUserApi } from './garminUserApi';
import { sendGarminRequest } from './sendGarminRequest';

export interface GarminConfig {
  clientId: string;
  clientSecret: string;
  webhookSecret: string;
  /** This server's origin, to which Garmin redirects the browser. */
  publicUrl: string;
  authorizationUrl: string;
  tokenUrl: string;
  apiUrl: string;
}

const tokensSchema = z
  .object({
    access_token: z.string().min(1),
    refresh_token: z.string().min(1),
    expires_in: z.coerce.number().positive(),
  })
  .transform((response) => ({
    accessToken: response.access_token,
    refreshToken: response.refresh_token,
    accessTokenLifetimeSec: response.expires_in,
  }));

/** Only `invalid_grant` concerns the user. A wrong client secret must not expire every link. */
function getTokenErrorReason(status: number, body: string): GarminErrorReason {
  if (body.includes('invalid_grant')) return 'unauthorized';
  return status === 429 ? 'rateLimited' : 'unavailable';
}

export function createGarminClient(config: GarminConfig): GarminClient {
  const redirectUri = new URL('/garmin/callback', config.publicUrl).href;

  function fetchTokens(grant: Record<string, string>): Promise<GarminTokens> {
    const credentials = { client_id: config.clientId, client_secret: config.clientSecret };
    return sendGarminRequest({
      operation: 'the token request',
      url: config.tokenUrl,
      method: 'POST',
      body: new URLSearchParams({ ...grant, ...credentials }),
      responseSchema: tokensSchema,
      getErrorReason: getTokenErrorReason,
    });
  }

  return {
    webhookSecret: config.webhookSecret,
    getAuthorizationUrl({ state, codeChallenge }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: config.clientId,
        redirect_uri: redirectUri,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
      });
      return `${config.authorizationUrl}?${query.toString()}`;
    },
    exchangeCode: ({ code, codeVerifier }) =>
      fetchTokens({
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      }),
    refreshTokens: (refreshToken) =>
      fetchTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    createUserApi: (accessToken) => createGarminUserApi(config.apiUrl, accessToken),
  };
}
