import { createFakeCoachServices } from '@workout-meal-log/dev/server/createFakeCoachServices';
import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { CoachCard, CoachCardOf } from '@workout-meal-log/domain/coach';
import { garminLinks } from '@workout-meal-log/server/src/database/tables/garmin';
import type { CoachModel } from '@workout-meal-log/server/src/services/CoachModel';
import { type Mock, test as baseTest, vi } from 'vitest';

import { buildChange } from '../builders/changes';
import { buildGarminLinkRow } from '../builders/garmin';
import { draftOnboarding } from '../builders/profile';
import { sendCoachMessage } from './coachClient';
import { startTestServer, type TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

/** Thursday 11 June at 05:30 in Berlin, and Wednesday 10 June at 20:30 in Los Angeles. */
const NOW = '2026-06-11T03:30:00.000Z';

const generateReply = vi.fn(createFakeCoachServices().coachModel.generateReply);

interface CoachFixtures {
  server: TestServer;
  /** The fake model. A test scripts other replies with `mockResolvedValueOnce`. */
  model: Mock<CoachModel['generateReply']>;
  /** Onboarded in Berlin, on the free tier. */
  user: TestUser;
  /** Another onboarded user, on the coach tier. */
  subscriber: TestUser;
}

export async function pushDrafts(user: TestUser, drafts: ChangeDraft[]): Promise<void> {
  await user.pushChanges(drafts.map((draft) => buildChange(draft)));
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

export const test = baseTest.extend<CoachFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ coachModel: { generateReply }, getNow: () => NOW });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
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
