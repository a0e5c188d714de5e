import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import { getClientNetwork } from '../../../http/clientNetwork';
import { ApiError } from '../../../http/errors';
import { createRateLimiter } from '../../../http/rateLimiter';
import { limitBodySize, rejectInvalidRequest } from '../../../http/validation';
import type { ServerServices } from '../../../services/ServerServices';
import type { AuthorizationServer } from '../authorizationServer';
import { redeemConnectCode } from '../connectCodes';
import { createAssetRoutes } from './assetRoutes';
import { renderConsentPage } from './consentPage';
import { type ConsentRequest, readConsentRequest } from './consentRequest';
import { renderFailurePage } from './failurePage';

const MAX_BODY_SIZE_BYTES = 1000;
const ATTEMPTS_PER_IP = { name: 'connect code attempts per IP', maxCount: 10, windowSec: 900 };

// It has no form-action: browsers apply that to every redirect after the form, including the
// assistant's own, whose targets we cannot know.
const CONTENT_SECURITY_POLICY = "default-src 'self'; base-uri 'none'; frame-ancestors 'none'";

interface ConsentEnvironment {
  Variables: { consentRequest: ConsentRequest };
}

/** The page on which the connect code identifies the user. The browser gets no session. */
export function createConsentRoutes(
  authorizationServer: AuthorizationServer,
  services: ServerServices,
): Hono<ConsentEnvironment> {
  const { config, database, logger } = services;
  const attemptsPerIp = createRateLimiter(database, ATTEMPTS_PER_IP);
  const routes = new Hono<ConsentEnvironment>();

  routes.route('/assets', createAssetRoutes());

  routes.use(async (context, next) => {
    context.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    context.header('Cache-Control', 'no-store');
    await next();
  }, limitBodySize(MAX_BODY_SIZE_BYTES));

  routes.onError((error, context) => {
    if (error instanceof ApiError && error.code === 'rateLimited') {
      return context.html(renderFailurePage('tooManyAttempts'), 429, error.headers);
    }
    if (error instanceof ApiError || error instanceof HTTPException) {
      // An oversized body stays unread, so the browser must not reuse the connection.
      return context.html(renderFailurePage('invalidRequest'), 400, { Connection: 'close' });
    }
    logger.error({ error }, 'consent page failed');
    return context.html(renderFailurePage('serverError'), 500);
  });

  routes.get('/error', (context) => context.html(renderFailurePage('invalidRequest'), 400));

  routes.use('/', async (context, next) => {
    const consentRequest = await readConsentRequest(authorizationServer, services, context.req.url);
    if (!consentRequest) return context.html(renderFailurePage('expired'), 400);
    context.set('consentRequest', consentRequest);
    return next();
  });

  routes.get('/', (context) => context.html(renderConsentPage(context.var.consentRequest)));

  routes.post(
    '/',
    zValidator('form', z.object({ code: z.string() }), rejectInvalidRequest),
    async (context) => {
      const { consentRequest } = context.var;
      const { code } = context.req.valid('form');
      await attemptsPerIp.consume(getClientNetwork(context, config.trustedProxyCount));

      const userId = await redeemConnectCode(services, code);
      if (userId === null) return context.html(renderConsentPage(consentRequest, code), 400);

      const callbackUrl = await authorizationServer.grantConsent(userId, consentRequest.query);
      return context.redirect(callbackUrl, 303);
    },
  );

  return routes;
}
