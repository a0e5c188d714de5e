import { grantTier } from '../entitlementsClient';
import { createTestUser, type TestUser } from '../testUser';

/** Creates a user on the Connect tier. */
export async function createSubscriber(apiUrl: string): Promise<TestUser> {
  const subscriber = await createTestUser(apiUrl);
  await grantTier(subscriber, 'connect');
  return subscriber;
}
