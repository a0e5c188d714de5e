import { createFakeCoachServices } from '@workout-meal-log/dev/server/createFakeCoachServices';
import type { CoachCard, CoachCardOf } from '@workout-meal-log/domain/coach';
import { garminLinks } from '@workout-meal-log/server/src/database/tables/garmin';
import type { CoachModel } from '@workout-meal-log/server/src/services/CoachModel';
import { type Mock, vi } from 'vitest';

import { buildGarminLinkRow } from '../builders/garmin';
import { draftOnboarding } from '../builders/profile';
import { sendCoachMessage } from './coachClient';
import { createServerTest } from './serverTest';
import type { TestServer } from './testServer';
import { createTestUser, pushDrafts, type TestUser } from './testUser';

/** Thursday 11 June at 05:30 in Berlin, and Wednesday 10 June at 20:30 in Los Angeles. */
const NOW = '2026-06-11T03:30:00.000Z';

const generateReply = vi.fn(createFakeCoachServices().coachModel.generateReply);

interface CoachFixtures {
  /** The fake model. A test scripts other replies with `mockResolvedValueOnce`. */
  model: Mock<CoachModel['generateReply']>;
  /** Onboarded in Berlin, on the free tier. */
  user: TestUser;
  /** Another onboarded user, on the coach tier. */
  subscriber: TestUser;
}

export async function setGarminAiConsent(
  { services }: TestServer,
  { session }: TestUser,
  allowsAiAccess: boolean,
): Promise<void> {
  await services.database
    .insert(garminLinks)
    .values(buildGarminLinkRow({ userId: session.userId, allowsAiAccess }))
    .onConflictDoUpdate({ target: garminLinks.userId, set: { allowsAiAccess } });
}

async function createOnboardedUser(server: TestServer): Promise<TestUser> {
  const user = await createTestUser(server.url);
  await pushDrafts(user, draftOnboarding());
  return user;
}

/** Sends `text`, and returns the reply's card of `kind`. */
export async function requestCard<Kind extends CoachCard['kind']>(
  user: TestUser,
  text: string,
  kind: Kind,
): Promise<CoachCardOf<Kind>> {
  const { reply } = await sendCoachMessage(user, text);
  const card = reply.cards.find((item): item is CoachCardOf<Kind> => item.kind === kind);
  if (!card) throw new Error(`Expected a ${kind} card, received the reply "${reply.text}"`);
  return card;
}

const serverTest = createServerTest({ coachModel: { generateReply }, getNow: () => NOW });

export const test = serverTest.extend<CoachFixtures>({
  model: [
    async ({}, provide) => {
      await provide(generateReply);
      generateReply.mockReset();
    },
    { auto: true },
  ],
  user: async ({ server }, provide) => {
    await provide(await createOnboardedUser(server));
  },
  subscriber: async ({ server }, provide) => {
    const subscriber = await createOnboardedUser(server);
    await server.services.entitlements.grantTier(subscriber.session.userId, 'coach');
    await provide(subscriber);
    await server.services.photoStore.deleteUserPhotos(subscriber.session.userId);
  },
});
