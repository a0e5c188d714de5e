import { createRequire } from 'node:module';
import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'assets');
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

/** The page loads nothing from another host. */
export function createAssetRoutes(): Hono {
  const routes = new Hono();
  routes.get('/inter.woff2', serveStatic({ path: FONT_PATH }));
  routes.get(
    '/:fileName',
    serveStatic({ root: ASSET_DIRECTORY, rewriteRequestPath: (urlPath) => path.basename(urlPath) }),
  );
  return routes;
}
