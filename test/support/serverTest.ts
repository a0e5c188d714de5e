import { test as baseTest } from 'vitest';

import { startTestServer, type TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

/** A Vitest `test` with one server for each file and a new user for each test. */
export const test = baseTest.extend<{ server: TestServer; user: TestUser }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  user: async ({ server }, provide) => {
    await provide(await createTestUser(server.url));
  },
});
