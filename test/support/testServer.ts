import { createDevServer } from '@workout-meal-log/dev/server/createDevServer';
import {
  createDevServices,
  DEV_SERVER_CONFIG,
  type DevServices,
} from '@workout-meal-log/dev/server/createDevServices';
import { createTemporaryDatabase, dropDatabase } from '@workout-meal-log/dev/server/databases';
import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import { type EntityName, ROW_SCHEMAS, type RowByEntity } from '@workout-meal-log/domain/changes';
import { connectDatabase } from '@workout-meal-log/server/src/database/connection';
import { ENTITY_TABLES } from '@workout-meal-log/server/src/database/entityTables';
import { migrateDatabase } from '@workout-meal-log/server/src/database/migrateDatabase';
import { createLogger } from '@workout-meal-log/server/src/logger';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';

import type { TestUser } from './testUser';

export interface TestServer {
  url: string;
  services: DevServices;
  logLines: string[];
  stop: () => Promise<void>;
}

/** Starts the real server with the dev fakes, on a free loopback port and a temporary database. */
export async function startTestServer(overrides: Partial<DevServices> = {}): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const databaseUrl = await createTemporaryDatabase();
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  // The routes are added after listening, because publicUrl contains the port.
  const app = new Hono();
  const { url, stop: stopListening } = await startLoopbackServer(app);

  // With one trusted proxy, a test selects its client address through X-Forwarded-For.
  const config = { ...DEV_SERVER_CONFIG, publicUrl: url, trustedProxyCount: 1 };
  const services = { ...(await createDevServices(database, logger)), config, ...overrides };
  app.route('/', createDevServer(services));

  return {
    url,
    services,
    logLines,
    async stop() {
      await stopListening();
      await services.fakeGarmin.stop();
      await database.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Reads the user's rows from the entity's PostgreSQL table, ordered by id. */
export async function readServerRows<Entity extends EntityName>(
  { services }: TestServer,
  { session }: TestUser,
  entity: Entity,
) {
  const table: (typeof ENTITY_TABLES)[EntityName] = ENTITY_TABLES[entity];
  const rows = await services.database
    .select()
    .from(table)
    .where(eq(table.userId, session.userId))
    .orderBy(table.id);
  return rows.map((row) => ROW_SCHEMAS[entity].parse(row) as RowByEntity[Entity]);
}
