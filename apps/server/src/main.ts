import { createAccountServices } from './adapters/account/createAccountServices';
import { createAppleKeys } from './adapters/appleKeys';
import { createCoachServices } from './adapters/coach/createCoachServices';
import { createDatabaseEntitlements } from './adapters/databaseEntitlements';
import { createGarminServices } from './adapters/garmin/createGarminServices';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createStoreServices } from './adapters/store/createStoreServices';
import { COMMIT_HANDLERS } from './commitHandlers';
import { parseEnvironment } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { startHttpServer } from './http/startHttpServer';
import { createJobHandlers } from './jobHandlers';
import { startJobWorkers } from './jobs/jobWorkers';
import { createLogger } from './logger';
import type { ServerServices } from './services/ServerServices';

const logger = createLogger();

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  logger.level = environment.LOG_LEVEL;

  const database = connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);

  const services: ServerServices = {
    config: {
      publicUrl: environment.PUBLIC_URL,
      authSecret: environment.AUTH_SECRET,
      appleBundleId: environment.APP_BUNDLE_ID,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    database,
    commitHandlers: COMMIT_HANDLERS,
    logger,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    appleKeys: createAppleKeys(),
    entitlements: createDatabaseEntitlements(database),
    ...createAccountServices(environment),
    ...createStoreServices(environment),
    ...createCoachServices(environment),
    ...createGarminServices(environment),
  };
  const jobWorkers = await startJobWorkers(services, createJobHandlers(services));
  const app = createServer(services);
  const server = await startHttpServer(app, { host: environment.HOST, port: environment.PORT });

  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await Promise.all([server.close(), jobWorkers.stop()]);
  await database.$client.end();
}

main().catch((error: unknown) => {
  logger.fatal({ error }, 'server failed');
  process.exit(1);
});
