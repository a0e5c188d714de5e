import { test as baseTest } from 'vitest';

import { createGarminUser, type GarminUser } from './garminUser';
import { startTestServer, type TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

const NOW = '2026-06-10T12:00:00.000Z';

/** A server test at noon on 10 June 2026, whose user has a Garmin account that is not linked yet. */
export const test = baseTest.extend<{ server: TestServer; user: TestUser; garmin: GarminUser }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ getNow: () => NOW });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  user: async ({ server }, provide) => provide(await createTestUser(server.url)),
  garmin: ({ server, user }, provide) => provide(createGarminUser(server, user)),
});
