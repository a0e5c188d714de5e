import { pullChanges } from '@workout-meal-log/mobile/src/sync/pullChanges';
import { pushChanges } from '@workout-meal-log/mobile/src/sync/pushChanges';
import { expect } from 'vitest';

import { buildHealthSleep } from '../builders/health';
import { connectHealthPhone } from '../support/healthPhone';
import { test } from '../support/serverTest';
import { readAllRows } from '../support/testLog';

test('the server accepts a night that its tracker deleted and wrote again', async ({ user }) => {
  const phone = await connectHealthPhone();
  phone.saveRecord('sleep', buildHealthSleep());
  await phone.syncStore();
  phone.deleteRecord('sleep', 'A');
  await phone.syncStore();
  phone.saveRecord('sleep', buildHealthSleep({ externalId: 'B', sourceName: 'Oura' }));
  await phone.syncStore();

  await pushChanges(phone.log, user.api);
  await pullChanges(phone.log, user.api);

  expect(readAllRows(phone.log, 'sleepNight')).toMatchObject([{ sourceName: 'Oura' }]);
});
