import { noop } from 'es-toolkit';
import { expect } from 'vitest';

import { sendCoachMessage } from '../support/coachClient';
import { fetchEntitlements } from '../support/entitlementsClient';
import { startModelServer } from '../support/modelServer';
import { startServerProcess } from '../support/serverProcess';
import { test } from '../support/serverTest';
import { connectTestUser } from '../support/testUser';

test('does not count a message when the server is killed before its reply', async ({
  server,
  user,
  onTestFinished,
}) => {
  const silentModel = await startModelServer(() => new Promise(noop));
  onTestFinished(() => silentModel.stop());
  const serverProcess = await startServerProcess(server, {
    COACH_MODEL_URL: silentModel.baseUrl,
    COACH_MODEL_NAME: 'test-model',
  });
  const request = sendCoachMessage(connectTestUser(serverProcess.url, user.session), 'Hello');
  await expect.poll(() => silentModel.requests, { timeout: 60_000 }).toHaveLength(1);

  await Promise.allSettled([request, serverProcess.stop('SIGKILL')]);

  expect(await fetchEntitlements(user)).toMatchObject({ trialMessagesUsed: 0 });
});
