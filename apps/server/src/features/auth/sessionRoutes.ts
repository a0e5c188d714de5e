import { type Context, Hono, type MiddlewareHandler } from 'hono';

import { ApiError } from '../../http/errors';
import type { Auth } from './createAuth';

/** `userId` comes from the verified token, and is the only source of a user id in a route. */
export interface SessionEnvironment {
  Variables: { userId: string };
}

/** Omits cookies, so that only the bearer token authenticates. */
function pickAuthHeaders(context: Context): Headers {
  return new Headers({ Authorization: context.req.header('Authorization') ?? '' });
}

export function requireSession(auth: Auth): MiddlewareHandler<SessionEnvironment> {
  return async (context, next) => {
    const session = await auth.api.getSession({ headers: pickAuthHeaders(context) });
    if (!session) {
      throw new ApiError('unauthorized', 'Authorization must hold a valid bearer token');
    }
    context.set('userId', session.user.id);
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
