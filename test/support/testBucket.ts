import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import type { S3Config } from '@workout-meal-log/server/src/adapters/coach/s3PhotoStore';
import { partition } from 'es-toolkit';
import { Hono } from 'hono';

const CREDENTIALS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
// Small, so that a test needs few objects to get several pages.
const PAGE_SIZE = 2;

function formatKeyPage(keys: string[]): string {
  const page = keys.slice(0, PAGE_SIZE);
  const contents = page.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
  const nextToken = `<NextContinuationToken>${String(page.at(-1))}</NextContinuationToken>`;
  return `<ListBucketResult>${contents}${keys.length > PAGE_SIZE ? nextToken : ''}</ListBucketResult>`;
}

function createBucketRoutes(lockedKeys: Set<string>): Hono {
  const objects = new Map<string, ArrayBuffer>();
  const routes = new Hono();

  routes.get('/', (context) => {
    const { prefix = '', 'continuation-token': lastKey = '' } = context.req.query();
    const keys = [...objects.keys()].filter((key) => key.startsWith(prefix) && key > lastKey);
    return context.text(formatKeyPage(keys.sort()));
  });
  routes.post('/', async (context) => {
    const keys = (await context.req.text()).match(/(?<=<Key>)[^<]+/g) ?? [];
    const [failedKeys, deletedKeys] = partition(keys, (key) => lockedKeys.has(key));
    for (const key of deletedKeys) objects.delete(key);
    const errors = failedKeys.map((key) => `<Error><Key>${key}</Key></Error>`).join('');
    return context.text(`<DeleteResult>${errors}</DeleteResult>`);
  });
  routes.put('/:key{.+}', async (context) => {
    objects.set(context.req.param('key'), await context.req.arrayBuffer());
    return context.body(null);
  });
  routes.get('/:key{.+}', (context) => {
    const content = objects.get(context.req.param('key'));
    if (!content) return context.text('<Error><Code>NoSuchKey</Code></Error>', 404);
    return context.body(content);
  });
  return routes;
}

/** Serves the S3 operations of the photo store on loopback. `lockedKeys` cannot be deleted. */
export async function startTestBucket() {
  const lockedKeys = new Set<string>();
  const app = new Hono({ strict: false });
  app.use(async (context, next) => {
    if (context.req.header('Authorization')?.includes(CREDENTIALS.accessKeyId)) return next();
    return context.text('<Error><Code>InvalidAccessKeyId</Code></Error>', 403);
  });
  app.route('/photos', createBucketRoutes(lockedKeys));

  const { url, stop } = await startLoopbackServer(app);
  const config: S3Config = {
    endpoint: url,
    region: 'test',
    bucket: 'photos',
    credentials: CREDENTIALS,
  };
  return { config, lockedKeys, stop };
}
