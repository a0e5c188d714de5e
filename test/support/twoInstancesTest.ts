import { FAKE_GARMIN_CREDENTIALS } from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminState';

import { buildCompletion, startModelServer } from './modelServer';
import { type ServerProcess, startServerProcess } from './serverProcess';
import { test as serverTest } from './serverTest';
import { connectTestUser, type TestUser } from './testUser';

interface TwoInstancesFixtures {
  /** The production entry in a process of its own, on the database of `server`. */
  secondInstance: ServerProcess;
  /** `user`, as a client of `secondInstance`. */
  secondClient: TestUser;
}

export const test = serverTest.extend<TwoInstancesFixtures>({
  secondInstance: [
    async ({ server }, provide) => {
      const completion = buildCompletion('vLLM', { text: 'Hello.', toolCalls: [] });
      const modelServer = await startModelServer(() => Response.json(completion));
      const garminUrl = server.services.fakeGarmin.url;
      const instance = await startServerProcess(server, {
        COACH_MODEL_URL: modelServer.baseUrl,
        COACH_MODEL_NAME: 'test-model',
        GARMIN_CLIENT_ID: FAKE_GARMIN_CREDENTIALS.clientId,
        GARMIN_CLIENT_SECRET: FAKE_GARMIN_CREDENTIALS.clientSecret,
        GARMIN_WEBHOOK_SECRET: FAKE_GARMIN_CREDENTIALS.webhookSecret,
        GARMIN_AUTHORIZATION_URL: `${garminUrl}/oauth/authorize`,
        GARMIN_TOKEN_URL: `${garminUrl}/oauth/token`,
        GARMIN_API_URL: garminUrl,
      });
      await provide(instance);
      await instance.stop();
      await modelServer.stop();
    },
    { scope: 'file' },
  ],
  secondClient: async ({ secondInstance, user }, provide) => {
    await provide(connectTestUser(secondInstance.url, user.session));
  },
});
