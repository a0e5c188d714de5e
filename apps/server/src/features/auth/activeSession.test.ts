import { test } from '@workout-meal-log/test/support/serverTest';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { sessions } from '../../database/tables/auth';
import { findActiveSessionUserId } from './activeSession';

const PAST_DATE = new Date('2020-01-01');

test('finds the user of a new session', async ({ server, user }) => {
  const userId = await findActiveSessionUserId(server.services, `Bearer ${user.session.token}`);

  expect(userId).toBe(user.session.userId);
});

test('finds no user for a wrong signature', async ({ server, user }) => {
  const token = user.session.token.replace(/\..*/, `.${'A'.repeat(43)}=`);

  expect(await findActiveSessionUserId(server.services, `Bearer ${token}`)).toBeNull();
});

test.for([
  ['has expired', { expiresAt: PAST_DATE }],
  ['is due for renewal', { updatedAt: PAST_DATE }],
] as const)('finds no user when the session %s', async ([, fields], { server, user }) => {
  const { token, userId } = user.session;
  await server.services.database.update(sessions).set(fields).where(eq(sessions.userId, userId));

  expect(await findActiveSessionUserId(server.services, `Bearer ${token}`)).toBeNull();
});
