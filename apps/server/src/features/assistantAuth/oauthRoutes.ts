import { createHash } from 'node:crypto';

import { zValidator } from '@hono/zod-validator';
import { textSchema } from '@workout-meal-log/domain/fields';
import { pick } from 'es-toolkit';
import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { withLimitedAdvisoryLock } from '../../database/advisoryLock';
import { getClientNetwork } from '../../http/clientNetwork';
import { createRateLimiter } from '../../http/rateLimiter';
import { limitBodySize } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import { ERROR_PAGE_PATH } from './addresses';
import type { AuthorizationServer } from './authorizationServer';
import { deleteExpiredTokens, deleteRedeemedSessions, deleteUnusedClients } from './cleanup';
import { clientMetadataSchema } from './clientMetadata';

const MAX_BODY_SIZE_BYTES = 8000;
// The limits are high because all users of one assistant share its servers' addresses.
const REQUESTS_PER_IP = { name: 'OAuth requests per IP', maxCount: 600, windowSec: 60 };
const REGISTRATIONS_PER_IP = { name: 'registrations per IP', maxCount: 100, windowSec: 3600 };

// better-auth refuses a POST that has a Cookie but no Origin, and answers with JSON instead of a
// redirect for some values of Accept and Sec-Fetch-Mode.
const FORWARDED_HEADERS = ['authorization', 'content-type'];

const validateClientMetadata = zValidator('json', clientMetadataSchema, (result, context) => {
  if (result.success) return undefined;
  const description = z.prettifyError(result.error);
  return context.json({ error: 'invalid_client_metadata', error_description: description }, 400);
});

// The provider validates the other parameters, but passes `resource` to PostgreSQL as it is.
const validateResource = zValidator(
  'query',
  z.object({ resource: textSchema.optional() }),
  (result, context) =>
    result.success ? undefined : context.redirect(`${ERROR_PAGE_PATH}?error=invalid_target`),
);

/** The allowlist of better-auth's endpoints. */
export function createOAuthRoutes(
  authorizationServer: AuthorizationServer,
  { config, database }: ServerServices,
): Hono {
  const requestsPerIp = createRateLimiter(database, REQUESTS_PER_IP);
  const registrationsPerIp = createRateLimiter(database, REGISTRATIONS_PER_IP);
  const routes = new Hono();

  function forwardRequest({ req: request }: Context, body?: string): Promise<Response> {
    const headers = pick(request.header(), FORWARDED_HEADERS);
    return authorizationServer.handleRequest(
      new Request(request.url, { method: request.method, headers, body }),
    );
  }

  /**
   * Parallel tool calls refresh one token at the same time. The provider repeats the response of a
   * completed refresh but refuses an overlapping one, which makes the client discard its link.
   */
  function forwardTokenRequest(context: Context, body: string): Promise<Response> {
    const refreshToken = new URLSearchParams(body).get('refresh_token');
    if (refreshToken === null) return forwardRequest(context, body);

    const tokenHash = createHash('sha256').update(refreshToken).digest('hex');
    return withLimitedAdvisoryLock(database, `refreshToken/${tokenHash}`, () =>
      forwardRequest(context, body),
    );
  }

  routes.use(limitBodySize(MAX_BODY_SIZE_BYTES), async (context, next) => {
    await requestsPerIp.consume(getClientNetwork(context, config.trustedProxyCount));
    await next();
  });

  routes.post('/register', validateClientMetadata, async (context) => {
    await registrationsPerIp.consume(getClientNetwork(context, config.trustedProxyCount));
    await deleteUnusedClients(database);
    return forwardRequest(context, JSON.stringify(context.req.valid('json')));
  });

  routes.get('/authorize', validateResource, (context) => forwardRequest(context));

  routes.post('/token', async (context) => {
    await deleteExpiredTokens(database);
    const response = await forwardTokenRequest(context, await context.req.text());
    await deleteRedeemedSessions(database);
    return response;
  });

  routes.post('/revoke', async (context) => forwardRequest(context, await context.req.text()));

  return routes;
}
