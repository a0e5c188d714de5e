import { MCP_PATH } from '@workout-meal-log/domain/assistant';
import { Hono } from 'hono';

import type { ServerServices } from '../../services/ServerServices';
import { CONSENT_PATH } from './addresses';
import { createAuthorizationServer } from './authorizationServer';
import { createConsentRoutes } from './consent/consentRoutes';
import { createDiscoveryRoutes } from './discoveryRoutes';
import { createMcpRoutes } from './mcpRoutes';
import { createOAuthRoutes } from './oauthRoutes';

/** The routes that an assistant and its user's browser call. None accepts a phone's session. */
export function createAssistantRoutes(services: ServerServices): Hono {
  const authorizationServer = createAuthorizationServer(services);
  const routes = new Hono();
  routes.route('/.well-known', createDiscoveryRoutes(authorizationServer, services.config));
  routes.route('/oauth2', createOAuthRoutes(authorizationServer, services));
  routes.route(CONSENT_PATH, createConsentRoutes(authorizationServer, services));
  routes.route(MCP_PATH, createMcpRoutes(authorizationServer, services));
  return routes;
}
