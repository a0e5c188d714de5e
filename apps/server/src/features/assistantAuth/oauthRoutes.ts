import { pick } from 'es-toolkit';
import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { getClientNetwork } from '../../http/clientNetwork';
import { createRateLimiter } from '../../http/rateLimiter';
import { limitBodySize } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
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

  routes.use(limitBodySize(MAX_BODY_SIZE_BYTES), async (context, next) => {
    await requestsPerIp.consume(getClientNetwork(context, config.trustedProxyCount));
    await next();
  });

  routes.post('/register', async (context) => {
    const { data: metadata, error } = clientMetadataSchema.safeParse(await context.req.json());
    if (error) {
      const description = z.prettifyError(error);
      return context.json(
        { error: 'invalid_client_metadata', error_description: description },
        400,
      );
    }
    await registrationsPerIp.consume(getClientNetwork(context, config.trustedProxyCount));
    await deleteUnusedClients(database);
    return forwardRequest(context, JSON.stringify(metadata));
  });

  routes.get('/authorize', (context) => forwardRequest(context));

  routes.post('/token', async (context) => {
    await deleteExpiredTokens(database);
    const response = await forwardRequest(context, await context.req.text());
    await deleteRedeemedSessions(database);
    return response;
  });

  routes.post('/revoke', async (context) => forwardRequest(context, await context.req.text()));

  return routes;
}
