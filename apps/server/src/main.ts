import { createAccountServices } from './adapters/account/createAccountServices';
import { createAppleKeys } from './adapters/appleKeys';
import { createCoachServices } from './adapters/coach/createCoachServices';
import { createDatabaseEntitlements } from './adapters/databaseEntitlements';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createStoreServices } from './adapters/store/createStoreServices';
import { parseEnvironment } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { startHttpServer } from './http/startHttpServer';
import { createLogger } from './logger';

const logger = createLogger();

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  logger.level = environment.LOG_LEVEL;

  const database = connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);

  const app = createServer({
    config: {
      publicUrl: environment.PUBLIC_URL,
      authSecret: environment.AUTH_SECRET,
      appleBundleId: environment.APP_BUNDLE_ID,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    database,
    commitHandlers: [],
    logger,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    appleKeys: createAppleKeys(),
    entitlements: createDatabaseEntitlements(database),
    ...createAccountServices(environment),
    ...createStoreServices(environment),
    ...createCoachServices(environment),
  });
  const server = await startHttpServer(app, { host: environment.HOST, port: environment.PORT });

  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await server.close();
  await database.$client.end();
}

main().catch((error: unknown) => {
  logger.fatal({ error }, 'server failed');
  process.exit(1);
});
