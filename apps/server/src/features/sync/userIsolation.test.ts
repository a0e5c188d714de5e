import { draftCreate, draftDelete, draftSave, draftUndo } from '@workout-meal-log/domain/changes';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { test } from '@workout-meal-log/test/support/serverTest';
import { readServerRows } from '@workout-meal-log/test/support/testServer';
import { createTestUser, requestSignOut } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const metric = buildBodyMetric({ weightKg: 80 });
const creation = buildChange(draftCreate('bodyMetric', metric));

test('does not return the changes of another user', async ({ server, user }) => {
  await user.pushChanges([creation]);
  const otherUser = await createTestUser(server.url);
  const ownChange = buildChange(draftCreate('bodyMetric', buildBodyMetric()));
  await otherUser.pushChanges([ownChange]);

  expect(await otherUser.pullChangesOf('bodyMetric')).toEqual([ownChange]);
});

test.for([
  ['a create', draftCreate('bodyMetric', { ...metric, weightKg: 50 })],
  ['an update', draftSave('bodyMetric', metric, { ...metric, weightKg: 50 })],
  ['a delete', draftDelete('bodyMetric', metric)],
  ['an undo', draftUndo(creation)],
] as const)('does not apply %s to the row of another user', async ([, draft], { server, user }) => {
  await user.pushChanges([creation]);
  const otherUser = await createTestUser(server.url);

  await otherUser.pushChanges([{ ...buildChange(draft), userId: user.session.userId }]);

  expect(await readServerRows(server, user, 'bodyMetric')).toEqual([metric]);
});

test('does not reveal the row of another user as the before of a change', async ({
  server,
  user,
}) => {
  await user.pushChanges([creation]);
  const otherUser = await createTestUser(server.url);

  await otherUser.pushChanges([buildChange(draftDelete('bodyMetric', metric))]);

  expect(await otherUser.pullChangesOf('bodyMetric')).toMatchObject([
    { before: null, after: null },
  ]);
});

test('does not end the session of another user at sign-out', async ({ server, user }) => {
  const otherUser = await createTestUser(server.url);

  await requestSignOut(otherUser);

  expect(await user.pullPage()).toEqual({ changes: [], lastSequence: 0 });
});
