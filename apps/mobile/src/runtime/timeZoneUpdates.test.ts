import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { buildProfile } from '@workout-meal-log/test/builders/profile';
import { test } from '@workout-meal-log/test/support/serverTest';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { startTestPhone } from '@workout-meal-log/test/support/testPhone';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { expect } from 'vitest';

const tokyoProfile = buildProfile({ timeZone: 'Asia/Tokyo' });

test('sets the time zone of the profile to that of the phone', async ({ user }) => {
  await pushDrafts(user, [draftCreate('profile', tokyoProfile)]);
  const phone = await startTestPhone(user);

  await phone.synchronize();

  expect(readAllRows(phone.log, 'profile')).toMatchObject([{ timeZone: 'Europe/Berlin' }]);
});

test('keeps a time zone that another phone sets afterwards', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(draftCreate('profile', buildProfile()));
  await phone.synchronize();
  await pushDrafts(user, [draftSave('profile', buildProfile(), tokyoProfile)]);

  await phone.synchronize();

  expect(readAllRows(phone.log, 'profile')).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
});
