import { test } from '@workout-meal-log/test/support/serverTest';
import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';

import { deleteJobs, enqueueJobs } from './jobQueue';
import { type JobHandler, runDueJobs, startJobWorkers } from './jobWorkers';

const JOB_NAME = 'checkGarminLink';
// pg-boss reads its schedules every 30 s, so this allows for three reads.
const WAIT_TIMEOUT_MS = 100_000;

function createRecordingHandler() {
  const keys: string[] = [];
  const handler: JobHandler = {
    name: JOB_NAME,
    async run(key) {
      keys.push(key);
    },
  };
  return { keys, handler };
}

test('runs one job for a key that was queued twice', async ({ server: { services } }) => {
  const { keys, handler } = createRecordingHandler();
  await enqueueJobs(services.database, JOB_NAME, ['first']);
  await enqueueJobs(services.database, JOB_NAME, ['first', 'second']);

  await runDueJobs(services, [handler]);

  expect(keys).toEqual(['first', 'second']);
});

test('does not run a job whose transaction was rolled back', async ({ server: { services } }) => {
  const { keys, handler } = createRecordingHandler();
  const commit = services.database.transaction(async (transaction) => {
    await enqueueJobs(transaction, JOB_NAME, ['first']);
    transaction.rollback();
  });
  await expect(commit).rejects.toThrow('Rollback');

  await runDueJobs(services, [handler]);

  expect(keys).toEqual([]);
});

test('deletes only the jobs of the given key', async ({ server: { services } }) => {
  const { keys, handler } = createRecordingHandler();
  await enqueueJobs(services.database, JOB_NAME, ['first', 'second']);

  await deleteJobs(services.database, 'first');

  await runDueJobs(services, [handler]);
  expect(keys).toEqual(['second']);
});

test('keeps a failed job for a retry, without its error', async ({ server: { services } }) => {
  await enqueueJobs(services.database, JOB_NAME, ['failing']);
  // Otherwise the workers of a later test would run the retry.
  onTestFinished(() => deleteJobs(services.database, 'failing'));

  await runDueJobs(services, [{ name: JOB_NAME, run: () => Promise.reject(new Error('82.4 kg')) }]);

  const { rows } = await services.database.execute(
    "select state, output from pgboss.job where singleton_key = 'failing'",
  );
  expect(rows).toEqual([{ state: 'retry', output: null }]);
});

test('queues a job on its schedule', async ({ server: { services } }) => {
  const { keys, handler } = createRecordingHandler();

  const workers = await startJobWorkers(services, [
    { ...handler, name: 'maintainGarminLinks', cron: '* * * * *' },
  ]);
  await vi.waitUntil(() => keys.length > 0, WAIT_TIMEOUT_MS);
  await workers.stop();

  expect(keys).toEqual(['']);
});

test('runs each job once when two instances poll', async ({ server: { services } }) => {
  const { keys, handler } = createRecordingHandler();
  await enqueueJobs(services.database, JOB_NAME, range(20).map(String));

  const instances = await Promise.all(range(2).map(() => startJobWorkers(services, [handler])));
  await vi.waitUntil(() => new Set(keys).size === 20, WAIT_TIMEOUT_MS);
  await Promise.all(instances.map((workers) => workers.stop()));

  expect(keys).toHaveLength(20);
});
