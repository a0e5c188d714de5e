import { attempt } from 'es-toolkit';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/errors';
import type { StoreVerifier } from '../../services/StoreServices';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
/** jose raises these when it cannot load the keys, which says nothing about the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() });
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});

export interface GooglePlayNotificationConfig {
  packageName: string;
  /** The service account as which the Pub/Sub subscription pushes. */
  pushAccountEmail: string;
  pushAudience: string;
  keySetUrl: string;
}

function decodePushBody(body: unknown): z.infer<typeof developerNotificationSchema> {
  const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
  return developerNotificationSchema.parse(JSON.parse(json));
}

export function createNotificationVerifier(
  config: GooglePlayNotificationConfig,
): StoreVerifier['verifyNotification'] {
  const keys = createRemoteJWKSet(new URL(config.keySetUrl));

  async function isPushAccountToken(token: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: config.pushAudience,
      });
      return payload.email === config.pushAccountEmail && payload.email_verified === true;
    } catch (error) {
      const isTokenError =
        error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
      if (isTokenError) return false;
      throw error;
    }
  }

  return async ({ body, authorizationHeader = '' }) => {
    const isAuthentic = await isPushAccountToken(authorizationHeader.replace(/^Bearer /, ''));
    if (!isAuthentic) {
      throw new ApiError(
        'unauthorized',
        'Authorization is not a token of the Pub/Sub push account',
      );
    }
    const [, notification] = attempt(() => decodePushBody(body));
    if (!notification) {
      throw new ApiError('invalidRequest', 'message.data must be a base64 developer notification');
    }
    if (notification.packageName !== config.packageName) return null;
    const { subscriptionNotification, voidedPurchaseNotification } = notification;
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
  };
}
