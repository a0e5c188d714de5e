import { devEnvironment } from '@workout-meal-log/dev/devEnvironment';
import { runExpo, runPreviewExpo } from '@workout-meal-log/dev/expo';
import { createDevServer } from '@workout-meal-log/dev/server/createDevServer';
import {
  createDevServices,
  type DevServices,
} from '@workout-meal-log/dev/server/createDevServices';
import {
  createDatabaseIfMissing,
  DatabaseSetupError,
} from '@workout-meal-log/dev/server/databases';
import { createConfiguredModel } from '@workout-meal-log/server/src/adapters/coach/createCoachServices';
import { createServer } from '@workout-meal-log/server/src/createServer';
import { connectDatabase } from '@workout-meal-log/server/src/database/connection';
import { migrateDatabase } from '@workout-meal-log/server/src/database/migrateDatabase';
import { startHttpServer } from '@workout-meal-log/server/src/http/startHttpServer';
import { createJobHandlers } from '@workout-meal-log/server/src/jobHandlers';
import { startJobWorkers } from '@workout-meal-log/server/src/jobs/jobWorkers';
import { createLogger } from '@workout-meal-log/server/src/logger';

const { DATABASE_URL, PORT: API_PORT, BUNDLER_PORT } = devEnvironment;
const LOOPBACK_URL = `http://127.0.0.1:${API_PORT}`;

const EXPO_OPTIONS = {
  env: { EXPO_PUBLIC_API_PORT: API_PORT },
  stdio: 'inherit',
  reject: false,
} as const;

async function prepareServices(): Promise<DevServices> {
  await createDatabaseIfMissing(DATABASE_URL);
  const logger = createLogger();
  logger.level = 'warn';
  const database = connectDatabase(DATABASE_URL, logger);
  await migrateDatabase(database);
  const services = await createDevServices(database, logger, ({ email, code }) => {
    console.log(`Sign-in code for ${email}: ${code}`);
  });
  return {
    ...services,
    config: { ...services.config, publicUrl: LOOPBACK_URL },
    coachModel: createConfiguredModel(process.env) ?? services.coachModel,
  };
}

async function servePreview(services: DevServices): Promise<number | undefined> {
  await startJobWorkers(services, createJobHandlers(services));
  await startHttpServer(createDevServer(services), { host: '127.0.0.1', port: Number(API_PORT) });
  console.log(`Server:  ${LOOPBACK_URL}`);
  console.log(`Preview: http://localhost:${BUNDLER_PORT} (the first load takes about a minute)`);
  const args = ['start', '--web', '--localhost', '--port', BUNDLER_PORT];
  return (await runPreviewExpo(args, EXPO_OPTIONS)).exitCode;
}

// The dev routes sign anyone in, so the server on the LAN does not have them.
async function servePhone(services: DevServices): Promise<number | undefined> {
  // A phone cannot reach the Garmin stand-in, which listens on loopback.
  const app = createServer({ ...services, garmin: null });
  await startHttpServer(app, { host: '0.0.0.0', port: Number(API_PORT) });
  console.log(`Server: port ${API_PORT} on this computer's network addresses`);
  const args = ['start', '--dev-client', '--lan', '--port', BUNDLER_PORT];
  return (await runExpo('dev/phone', args, EXPO_OPTIONS)).exitCode;
}

try {
  const serveTarget = process.argv[2] === 'phone' ? servePhone : servePreview;
  process.exit(await serveTarget(await prepareServices()));
} catch (error) {
  if (!(error instanceof DatabaseSetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
