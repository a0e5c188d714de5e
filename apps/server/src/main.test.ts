import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from '@workout-meal-log/dev/server/databases';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';

const ENVIRONMENT = {
  PUBLIC_URL: 'https://example.com',
  AUTH_SECRET: 'c1f4e0a97b3d4852a6e9d07f5b28c3a1',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@example.com',
  APP_BUNDLE_ID: 'com.example.workoutmeallog',
  TRUSTED_PROXY_COUNT: '0',
  HOST: '127.0.0.1',
};

function spawnServer(env: Record<string, string>) {
  const args = ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts')];
  return execa(process.execPath, args, { env, extendEnv: false, reject: false });
}

test('exits cleanly on SIGTERM after it has become healthy', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const port = await getPort({ host: '127.0.0.1' });
  const server = spawnServer({ ...ENVIRONMENT, DATABASE_URL: databaseUrl, PORT: String(port) });
  const healthResponse = await vi.waitFor(() => fetch(`http://127.0.0.1:${port}/health`), {
    timeout: 90_000,
    interval: 250,
  });

  server.kill('SIGTERM');

  expect(healthResponse.status).toBe(200);
  expect((await server).exitCode).toBe(0);
});

test('names each invalid variable and does not start', async () => {
  const { exitCode, stdout } = await spawnServer({ ...ENVIRONMENT, AUTH_SECRET: 'short' });

  expect(exitCode).toBe(1);
  expect(stdout).toMatch(/DATABASE_URL.*AUTH_SECRET/);
});
