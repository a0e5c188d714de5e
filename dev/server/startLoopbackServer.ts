import { startHttpServer } from '@workout-meal-log/server/src/http/startHttpServer';
import type { Hono } from 'hono';

const LOOPBACK_HOST = '127.0.0.1';

interface LoopbackServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves `app` on a free port. */
export async function startLoopbackServer(app: Hono): Promise<LoopbackServer> {
  const { port, close } = await startHttpServer(app, { host: LOOPBACK_HOST, port: 0 });
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: close };
}
