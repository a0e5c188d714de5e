import { createSleepIntervals } from '@workout-meal-log/dev/fakeHealth/sampleRecords';
import { draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import { buildHealthSleep } from '@workout-meal-log/test/builders/health';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { connectHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';

const LAST_HOUR = buildHealthSleep({
  externalId: 'B',
  intervals: createSleepIntervals('2026-06-10T06:00+02:00', [['unstaged', 60]]),
});

async function importNight() {
  const phone = await connectHealthPhone();
  phone.saveRecord('sleep', buildHealthSleep());
  await phone.syncStore();
  return phone;
}

test('imports a night on its wake date', async () => {
  const phone = await importNight();

  expect(readAllRows(phone.log, 'sleepNight')).toMatchObject([
    { date: '2026-06-10', unstagedMin: 420, sourceName: 'Apple Watch' },
  ]);
});

test('takes the wake date from the time zone of the record', async () => {
  const phone = await connectHealthPhone();
  const intervals = createSleepIntervals('2026-06-08T23:00+12:00', [['unstaged', 420]]);
  phone.saveRecord('sleep', buildHealthSleep({ intervals, timeZone: 'Pacific/Auckland' }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toMatchObject([{ date: '2026-06-09' }]);
});

test('extends a night when its last part arrives later', async () => {
  const phone = await importNight();
  phone.saveRecord('sleep', LAST_HOUR);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toMatchObject([{ unstagedMin: 480 }]);
});

test('deletes a night whose records were deleted', async () => {
  const phone = await importNight();
  phone.deleteRecord('sleep', 'A');

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toEqual([]);
});

test('restores a night that its tracker deleted and wrote again', async () => {
  const phone = await importNight();
  phone.deleteRecord('sleep', 'A');
  await phone.syncStore();
  phone.saveRecord('sleep', LAST_HOUR);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toMatchObject([{ unstagedMin: 60 }]);
});

test('does not restore a night that the user deleted', async () => {
  const phone = await importNight();
  const nights = readAllRows(phone.log, 'sleepNight');
  commitChanges(
    phone.log,
    nights.map((night) => draftDelete('sleepNight', night)),
  );
  phone.saveRecord('sleep', LAST_HOUR);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toEqual([]);
});

test('keeps a night that came from the health store of another phone', async () => {
  const phone = await connectHealthPhone();
  const otherNight = buildSleepNight({ date: '2026-06-09', source: 'health' });
  commitChanges(phone.log, [draftCreate('sleepNight', otherNight)], 'health');
  phone.saveRecord('sleep', buildHealthSleep());

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toContainEqual(otherNight);
});
