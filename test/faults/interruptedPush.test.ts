import { draftCreate } from '@workout-meal-log/domain/changes';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { startServerProcess } from '../support/serverProcess';
import { test } from '../support/serverTest';
import { readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { readServerRows } from '../support/testServer';
import { connectTestUser } from '../support/testUser';
import { connectFaultInjector } from './databaseFaults';

const entry = buildFoodEntry();

test('stores a meal once when the server is killed during its push', async ({
  server,
  user,
  onTestFinished,
}) => {
  const firstProcess = await startServerProcess(server);
  const faults = await connectFaultInjector(server);
  const phone = await startTestPhone(connectTestUser(firstProcess.url, user.session));
  phone.commit(draftCreate('foodEntry', entry));
  await faults.blockPushes();
  const interruptedSync = phone.synchronize();
  await faults.waitForBlockedPush();

  await firstProcess.stop('SIGKILL');
  const { problem } = await interruptedSync;
  await faults.unblockPushes();
  const restartedProcess = await startServerProcess(server, {
    PORT: new URL(firstProcess.url).port,
  });
  onTestFinished(async () => {
    await restartedProcess.stop();
  });
  await phone.synchronize();

  expect(problem).toBe('failed');
  expect(await readServerRows(server, user, 'foodEntry')).toEqual([entry]);
  expect(readAllRows(phone.log, 'foodEntry')).toEqual([entry]);
});

test('stores a meal once when PostgreSQL drops every connection during its push', async ({
  server,
  user,
}) => {
  const faults = await connectFaultInjector(server);
  const phone = await startTestPhone(user);
  phone.commit(draftCreate('foodEntry', entry));
  await faults.blockPushes();
  const interruptedSync = phone.synchronize();
  await faults.waitForBlockedPush();

  await faults.dropOtherConnections();
  const { problem } = await interruptedSync;
  await faults.unblockPushes();
  await phone.synchronize();

  expect(problem).toBe('failed');
  expect(await readServerRows(server, user, 'foodEntry')).toEqual([entry]);
  expect(readAllRows(phone.log, 'foodEntry')).toEqual([entry]);
});
