import type { DevServices } from '@workout-meal-log/dev/server/createDevServices';
import { test as baseTest } from 'vitest';

import { startTestServer, type TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

/** Returns a Vitest `test` with one server for each file and a new user for each test. */
export function createServerTest(overrides?: Partial<DevServices>) {
  return baseTest.extend<{ server: TestServer; user: TestUser }>({
    server: [
      async ({}, provide) => {
        const server = await startTestServer(overrides);
        await provide(server);
        await server.stop();
      },
      { scope: 'file' },
    ],
    user: async ({ server }, provide) => {
      await provide(await createTestUser(server.url));
    },
  });
}

export const test = createServerTest();
