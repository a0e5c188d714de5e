import { getOAuthProtectedResourceMetadataUrl } from '@modelcontextprotocol/server';
import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { getMcpUrl } from './addresses';
import type { AuthorizationServer, Grant } from './authorizationServer';
import { recordAssistantUse } from './linkedAssistants';

const BEARER_CREDENTIALS = /^Bearer +(\S+)$/i;

export interface GrantEnvironment {
  Variables: { grant: Grant };
}

/** Answers with the challenge that starts a client's discovery, unless its token is valid. */
export function requireGrant(
  authorizationServer: AuthorizationServer,
  services: ServerServices,
): MiddlewareHandler<GrantEnvironment> {
  const metadataUrl = getOAuthProtectedResourceMetadataUrl(getMcpUrl(services.config));
  const challenge = `Bearer resource_metadata="${metadataUrl}"`;

  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(BEARER_CREDENTIALS)?.[1];
    if (token === undefined) {
      // RFC 6750 gives a request without credentials no error code. The SDK's middleware adds one.
      throw new ApiError('unauthorized', 'Authorization must hold a bearer token', {
        'WWW-Authenticate': challenge,
      });
    }

    const grant = await authorizationServer.verifyAccessToken(token);
    if (!grant || !(await recordAssistantUse(services, grant))) {
      throw new ApiError('unauthorized', 'The access token is unknown, expired or revoked', {
        'WWW-Authenticate': `${challenge}, error="invalid_token"`,
      });
    }
    context.set('grant', grant);
    await next();
  };
}
