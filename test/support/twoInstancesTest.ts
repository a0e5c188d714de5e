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
      const instance = await startServerProcess(server, {
        COACH_MODEL_URL: modelServer.baseUrl,
        COACH_MODEL_NAME: 'test-model',
      });
      await provide(instance);
      await instance.stop();
      await modelServer.close();
    },
    { scope: 'file' },
  ],
  secondClient: async ({ secondInstance, user }, provide) => {
    await provide(connectTestUser(secondInstance.url, user.session));
  },
});
