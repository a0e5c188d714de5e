import { delay, noop } from 'es-toolkit';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import type { JobName } from './jobQueue';

const POLL_INTERVAL_MS = 1000;

export interface JobHandler {
  name: JobName;
  /** A rejection retries the job later. A job may also run twice, or on two instances at once. */
  run: (key: string) => Promise<void>;
  /** Queues the job, with an empty key, at these times in UTC. */
  cron?: string;
}

interface WorkerServices {
  database: Database;
  logger: Logger;
}

interface JobWorkers {
  /** Resolves when the running jobs have ended. */
  stop: () => Promise<void>;
}

/** Shares the server's pool, so the workers open no connections of their own. */
function createBoss({ database, logger }: WorkerServices): PgBoss {
  const boss = new PgBoss({
    db: { executeSql: (text, values: unknown[]) => database.$client.query(text, values) },
    migrate: false,
  });
  return boss.on('error', (error) => logger.error({ error }, 'job queue failed'));
}

/** Resolves to `false` when no job was due. */
async function runNextJob(boss: PgBoss, logger: Logger, handler: JobHandler): Promise<boolean> {
  const { name } = handler;
  const [job] = await boss.fetch(name, { includeMetadata: true });
  if (!job) return false;

  try {
    await handler.run(job.singletonKey ?? '');
    await boss.deleteJob(name, job.id);
  } catch (error) {
    logger.warn({ error, name, retryCount: job.retryCount }, 'job failed');
    // The error is not stored with the job, because a database error quotes user data.
    await boss.fail(name, job.id);
  }
  return true;
}

/** Runs jobs until none is due, including those that the jobs themselves queue. */
export async function runDueJobs(services: WorkerServices, handlers: JobHandler[]): Promise<void> {
  const boss = createBoss(services);
  let results: boolean[];
  do {
    results = await Promise.all(
      handlers.map((handler) => runNextJob(boss, services.logger, handler)),
    );
  } while (results.includes(true));
}

/**
 * Starts one worker for each handler. They use `fetch`, because `work` does not await its own
 * completion statement: losing the database there would be an unhandled rejection.
 */
export async function startJobWorkers(
  services: WorkerServices,
  handlers: JobHandler[],
): Promise<JobWorkers> {
  const { logger } = services;
  const boss = await createBoss(services).start();
  for (const { name, cron } of handlers) if (cron) await boss.schedule(name, cron);

  const abortController = new AbortController();
  const { signal } = abortController;

  async function pollQueue(handler: JobHandler): Promise<void> {
    while (!signal.aborted) {
      const hasRunJob = await runNextJob(boss, logger, handler).catch((error: unknown) => {
        logger.error({ error }, 'job queue failed');
        return false;
      });
      // The delay rejects only when it is aborted.
      if (!hasRunJob) await delay(POLL_INTERVAL_MS, { signal }).catch(noop);
    }
  }
  const workers = handlers.map(pollQueue);

  return {
    async stop() {
      abortController.abort();
      await Promise.all(workers);
      await boss.stop();
    },
  };
}
