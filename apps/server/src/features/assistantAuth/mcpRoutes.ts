import { createMcpHandler, originValidationResponse } from '@modelcontextprotocol/server';
import { Hono } from 'hono';

import { createRateLimiter } from '../../http/rateLimiter';
import { limitBodySize } from '../../http/validation';
import type { ServerServices } from '../../services/ServerServices';
import { createAssistantServer } from '../assistantTools';
import { getMcpUrl, KNOWN_ASSISTANT_HOSTS } from './addresses';
import type { AuthorizationServer } from './authorizationServer';
import { type GrantEnvironment, requireGrant } from './requireGrant';

// A tool accepts 4 MB of CSV, which JSON escaping can double.
const MAX_BODY_SIZE_BYTES = 8_000_000;
const REQUESTS_PER_USER = { name: 'assistant requests', maxCount: 300, windowSec: 60 };

export function createMcpRoutes(
  authorizationServer: AuthorizationServer,
  services: ServerServices,
): Hono<GrantEnvironment> {
  const allowedOriginHosts = [getMcpUrl(services.config).hostname, ...KNOWN_ASSISTANT_HOSTS];
  const requestsPerUser = createRateLimiter(services.database, REQUESTS_PER_USER);
  const routes = new Hono<GrantEnvironment>();

  routes.use(
    async (context, next) =>
      originValidationResponse(context.req.raw, allowedOriginHosts) ?? next(),
    requireGrant(authorizationServer, services),
    limitBodySize(MAX_BODY_SIZE_BYTES),
  );

  routes.on(['POST', 'GET', 'DELETE'], '/', async (context) => {
    const { grant } = context.var;
    await requestsPerUser.consume(grant.userId);
    const handler = createMcpHandler(() => createAssistantServer(services, grant), {
      maxRequestBodySize: MAX_BODY_SIZE_BYTES,
      // The server sends no notifications, and an open stream would outlive Revoke.
      maxSubscriptions: 0,
      // The message can quote the request, so only the name is logged.
      onerror: ({ name }) => services.logger.warn({ errorName: name }, 'MCP request refused'),
    });
    return handler.fetch(context.req.raw);
  });

  return routes;
}
