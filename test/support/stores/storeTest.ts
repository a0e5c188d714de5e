import { randomUUID } from 'node:crypto';

import { createAppStoreVerifier } from '@workout-meal-log/server/src/adapters/store/appStoreVerifier';
import { createGooglePlayVerifier } from '@workout-meal-log/server/src/adapters/store/googlePlayVerifier';
import { test as baseTest } from 'vitest';

import { startTestServer } from '../testServer';
import { createTestUser, type TestUser } from '../testUser';
import { startTestAppStore, type TestAppStore } from './testAppStore';
import { startTestGooglePlay, type TestGooglePlay } from './testGooglePlay';

interface StoreFixtures {
  appStore: TestAppStore;
  googlePlay: TestGooglePlay;
  apiUrl: string;
  user: TestUser;
  /** A subscription id or purchase token that no other test uses. */
  id: string;
}

/** A Vitest `test` whose server has the real verifiers, connected to stores on loopback. */
export const test = baseTest.extend<StoreFixtures>({
  appStore: [
    async ({}, provide) => {
      const appStore = await startTestAppStore();
      await provide(appStore);
      await appStore.stop();
    },
    { scope: 'file' },
  ],
  googlePlay: [
    async ({}, provide) => {
      const googlePlay = await startTestGooglePlay();
      await provide(googlePlay);
      await googlePlay.stop();
    },
    { scope: 'file' },
  ],
  apiUrl: [
    async ({ appStore, googlePlay }, provide) => {
      const apple = createAppStoreVerifier(appStore.config);
      const google = createGooglePlayVerifier(googlePlay.config);
      const server = await startTestServer({ storeVerifiers: { apple, google } });
      await provide(server.url);
      await server.stop();
    },
    { scope: 'file' },
  ],
  user: async ({ apiUrl }, provide) => provide(await createTestUser(apiUrl)),
  id: ({}, provide) => provide(randomUUID()),
});
