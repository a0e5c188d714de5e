import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight are answered. */
  close: () => Promise<void>;
}

export function startHttpServer(app: Hono, { host, port }: ListenAddress): Promise<HttpServer> {
  return new Promise((resolve, reject) => {
    const server = serve({ fetch: app.fetch, hostname: host, port }, (address) => {
      resolve({ port: address.port, close: promisify(server.close.bind(server)) });
    });
    server.once('error', reject);
  });
}
