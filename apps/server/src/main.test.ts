import { spawnServer, startServerProcess } from '@workout-meal-log/test/support/serverProcess';
import { test } from '@workout-meal-log/test/support/serverTest';
import { expect } from 'vitest';

test('answers the health check', async ({ server, onTestFinished }) => {
  const serverProcess = await startServerProcess(server);
  onTestFinished(async () => {
    await serverProcess.stop();
  });

  const response = await fetch(`${serverProcess.url}/health`);

  expect(response.status).toBe(200);
});

test('exits cleanly on SIGTERM', async ({ server }) => {
  const serverProcess = await startServerProcess(server);

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});

test('names each invalid variable and does not start', async () => {
  const { exitCode, stdout } = await spawnServer({ AUTH_SECRET: 'short' });

  expect(exitCode).toBe(1);
  expect(stdout).toMatch(/DATABASE_URL.*AUTH_SECRET/);
});
