import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { DEV_SERVER_CONFIG } from '@workout-meal-log/dev/server/createDevServices';
import { execa } from 'execa';

import type { TestServer } from './testServer';

const ENTRY_PATH = fileURLToPath(new URL('../../apps/server/src/main.ts', import.meta.url));
const LISTENING_LOG_PATTERN = /"port":(\d+),"msg":"server listening"/;

/** Every required variable but `DATABASE_URL`. The secret is that of the test servers. */
const ENVIRONMENT = {
  PUBLIC_URL: 'https://example.com',
  AUTH_SECRET: DEV_SERVER_CONFIG.authSecret,
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@example.com',
  APP_BUNDLE_ID: DEV_SERVER_CONFIG.appleBundleId,
  TRUSTED_PROXY_COUNT: '0',
  HOST: '127.0.0.1',
};

export interface ServerProcess {
  url: string;
  /** Sends `signal`, and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | undefined>;
}

/** Runs the production entry. */
export function spawnServer(variables: Record<string, string | undefined>) {
  const env = { ...ENVIRONMENT, ...variables };
  return execa(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env,
    extendEnv: false,
    reject: false,
  });
}

/** Resolves to the port that the server has bound, and rejects with its log if it exits first. */
function waitForPort(subprocess: ReturnType<typeof spawnServer>): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(subprocess.stdout).on('line', (line) => {
      const port = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (port !== undefined) resolve(port);
    });
    void subprocess.then(({ stdout, stderr }) => {
      reject(new Error(`The server exited before it listened:\n${stdout}\n${stderr}`));
    });
  });
}

/** Starts the production entry as a second instance on the database of `server`. */
export async function startServerProcess(
  server: TestServer,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const { connectionString } = server.services.database.$client.options;
  const subprocess = spawnServer({ DATABASE_URL: connectionString, PORT: '0', ...variables });

  return {
    url: `http://${ENVIRONMENT.HOST}:${await waitForPort(subprocess)}`,
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };
}
