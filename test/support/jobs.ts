import { createJobHandlers } from '@workout-meal-log/server/src/jobHandlers';
import { runDueJobs } from '@workout-meal-log/server/src/jobs/jobWorkers';
import type { ServerServices } from '@workout-meal-log/server/src/services/ServerServices';

/** A test server has no workers, so its jobs run only when a test calls this. */
export function runJobs(services: ServerServices): Promise<void> {
  return runDueJobs(services, createJobHandlers(services));
}

/** Runs the failed jobs without waiting for their backoff. */
export async function retryJobs(services: ServerServices): Promise<void> {
  await services.database.execute(
    "update pgboss.job set start_after = now() where state = 'retry'",
  );
  await runJobs(services);
}
