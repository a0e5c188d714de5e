import { pick } from 'es-toolkit';
import { Hono } from 'hono';

import type { ServerConfig } from '../../services/ServerServices';
import { getMcpUrl } from './addresses';
import type { AuthorizationServer } from './authorizationServer';
import { CLIENT_AUTH_METHODS } from './clientMetadata';
import { SCOPES } from './oauthProvider';

// The provider also advertises introspection, DPoP and JWT assertions, which we do not serve.
const SERVED_METADATA_FIELDS = [
  'issuer',
  'authorization_endpoint',
  'token_endpoint',
  'registration_endpoint',
  'revocation_endpoint',
  'scopes_supported',
  'response_types_supported',
  'response_modes_supported',
  'grant_types_supported',
  'code_challenge_methods_supported',
  'authorization_response_iss_parameter_supported',
] as const;

/** The metadata of the protected resource (RFC 9728) and the authorization server (RFC 8414). */
export function createDiscoveryRoutes(
  authorizationServer: AuthorizationServer,
  config: ServerConfig,
): Hono {
  const mcpUrl = getMcpUrl(config);
  const routes = new Hono();

  routes.on(
    'GET',
    [`/oauth-protected-resource${mcpUrl.pathname}`, '/oauth-protected-resource'],
    (context) =>
      context.json({
        resource: mcpUrl.href,
        resource_name: 'Workout Meal Log',
        authorization_servers: [mcpUrl.origin],
        bearer_methods_supported: ['header'],
        // SDK 1.x clients request exactly these, and get no refresh token without offline_access.
        scopes_supported: SCOPES,
      }),
  );

  routes.get('/oauth-authorization-server', async (context) =>
    context.json({
      ...pick(await authorizationServer.getMetadata(), SERVED_METADATA_FIELDS),
      token_endpoint_auth_methods_supported: CLIENT_AUTH_METHODS,
      revocation_endpoint_auth_methods_supported: CLIENT_AUTH_METHODS,
    }),
  );

  return routes;
}
