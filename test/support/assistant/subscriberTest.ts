import { onTestFinished, vi } from 'vitest';

import { test as serverTest } from '../serverTest';
import type { TestUser } from '../testUser';
import { createSubscriber } from './createSubscriber';
import { registerClient, type RegisteredClient, requestAuthorization } from './oauthRequests';

interface SubscriberFixtures {
  /** A user on the Connect tier. */
  subscriber: TestUser;
  client: RegisteredClient;
  /** The consent page of a valid request by `client`. */
  consentUrl: URL;
}

export const test = serverTest.extend<SubscriberFixtures>({
  subscriber: async ({ server }, provide) => {
    await provide(await createSubscriber(server.url));
  },
  client: async ({ server }, provide) => {
    await provide(await registerClient(server.url));
  },
  consentUrl: async ({ client }, provide) => {
    await provide(await requestAuthorization(client));
  },
});

/** Moves `Date` forward and stops it until the test ends. The server shares this process. */
export function advanceDate(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
