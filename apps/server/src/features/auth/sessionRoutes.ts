import { type Context, Hono, type MiddlewareHandler } from 'hono';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { findActiveSessionUserId } from './activeSession';
import type { Auth } from './createAuth';

/** `userId` comes from the verified token, and is the only source of a user id in a route. */
export interface SessionEnvironment {
  Variables: { userId: string };
}

/** Omits cookies, so that only the bearer token authenticates. */
function pickAuthHeaders(context: Context): Headers {
  return new Headers({ Authorization: context.req.header('Authorization') ?? '' });
}

export function requireSession(
  auth: Auth,
  services: ServerServices,
): MiddlewareHandler<SessionEnvironment> {
  return async (context, next) => {
    const userId =
      (await findActiveSessionUserId(services, context.req.header('Authorization'))) ??
      (await auth.api.getSession({ headers: pickAuthHeaders(context) }))?.user.id;
    if (userId === undefined) {
      throw new ApiError('unauthorized', 'Authorization must hold a valid bearer token');
    }
    context.set('userId', userId);
    context.header('Cache-Control', 'no-store');
    await next();
  };
}

export function createSessionRoutes(auth: Auth): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.delete('/', async (context) => {
    await auth.api.signOut({ headers: pickAuthHeaders(context) });
    return context.json({});
  });

  return routes;
}
