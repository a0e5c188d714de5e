import { once } from 'node:events';

import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import { collectGarbage } from '@workout-meal-log/test/support/collectGarbage';
import { Hono } from 'hono';
import { stream } from 'hono/streaming';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { sendGarminRequest } from './sendGarminRequest';

async function sendRequestTo(app: Hono) {
  const { url, stop } = await startLoopbackServer(app);
  onTestFinished(() => stop());
  return sendGarminRequest({
    operation: 'the test request',
    url,
    responseSchema: z.unknown(),
    getErrorReason: () => 'unavailable',
  });
}

test('does not follow a redirect', async () => {
  const app = new Hono();
  app.get('/', (context) => context.redirect('/target'));
  app.get('/target', (context) => context.json({}));

  await expect(sendRequestTo(app)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('times out when a response body stalls across a garbage collection', async () => {
  const app = new Hono();
  app.get('/', (context) =>
    stream(context, async (body) => {
      await body.write('{');
      await once(context.req.raw.signal, 'abort');
    }),
  );
  const collectionTimer = setInterval(collectGarbage, 1000);
  onTestFinished(() => clearInterval(collectionTimer));

  await expect(sendRequestTo(app)).rejects.toThrow('TimeoutError');
});
