import {
  buildHealthSleep,
  buildHealthWeighIn,
  buildHealthWorkout,
} from '@workout-meal-log/test/builders/health';
import { createHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { uniqBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { getHealthStatus } from './healthSyncState';

const OLDER_RUN = buildHealthWorkout({ externalId: 'B', startedAt: '2026-01-10T05:00:00.000Z' });

function createPhoneWithHistory() {
  const phone = createHealthPhone();
  phone.saveRecord('weighIns', buildHealthWeighIn());
  phone.saveRecord('sleep', buildHealthSleep());
  phone.saveRecord('workouts', OLDER_RUN);
  phone.saveRecord('workouts', buildHealthWorkout());
  return phone;
}

/** The app ends while it reads the second of the two workouts. */
async function interruptHistoryImport() {
  const phone = createPhoneWithHistory();
  const readWorkout = vi
    .spyOn(phone.healthStore, 'readWorkout')
    .mockResolvedValueOnce(buildHealthWorkout())
    .mockImplementationOnce(async () => {
      phone.restartApp();
      return OLDER_RUN;
    });
  await phone.connectStore();
  return { phone, readWorkout: readWorkout.mockClear() };
}

test('reads nothing before the store is connected', async () => {
  const phone = createPhoneWithHistory();

  await phone.syncStore();

  expect(readAllChanges(phone.log)).toEqual([]);
});

test('resumes a history import with the workout that it had not stored', async () => {
  const { phone, readWorkout } = await interruptHistoryImport();

  await phone.syncStore();

  expect(readWorkout.mock.calls).toMatchObject([[{ externalId: 'B' }]]);
  expect(readAllRows(phone.log, 'workout')).toHaveLength(2);
});

test('records a resumed history import as one batch', async () => {
  const { phone } = await interruptHistoryImport();

  await phone.syncStore();

  expect(uniqBy(readAllChanges(phone.log), ({ batchId }) => batchId)).toHaveLength(1);
});

test('reports the progress of a history import', async () => {
  const phone = createPhoneWithHistory();
  const progressValues = new Set<number | null>();
  phone.healthSync.state.subscribe(({ progress, historyBatchId }) => {
    if (historyBatchId !== null) progressValues.add(progress);
  });

  await phone.connectStore();

  expect([...progressValues]).toEqual([null, 0.33, 0.67, 1]);
});

test('imports the other workouts when one cannot be read', async () => {
  const phone = createPhoneWithHistory();
  phone.healthStore.readWorkout = async ({ externalId }) => {
    if (externalId === 'A') throw new Error('The route is corrupt');
    return OLDER_RUN;
  };

  await phone.connectStore();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ date: '2026-01-10' }]);
});

test('keeps the stored data when every read returns nothing', async () => {
  const phone = createPhoneWithHistory();
  await phone.connectStore();
  phone.setStoreState({ answer: 'writeOnly' });
  phone.healthStore.readWorkout = async () => null;

  await phone.connectStore();

  expect(readAllChanges(phone.log).map(({ operation }) => operation)).toEqual([
    'create',
    'create',
    'create',
    'create',
  ]);
});

test('reads the history after access is granted, when the store did not report the denial', async () => {
  const phone = createPhoneWithHistory();
  phone.setStoreState({ answer: 'writeOnly' });
  await phone.connectStore();
  phone.setStoreState({ answer: 'granted' });

  await phone.syncStore();

  expect(readAllRows(phone.log, 'sleepNight')).toHaveLength(1);
});

test('imports the granted types when others are denied', async () => {
  const phone = createPhoneWithHistory();
  phone.setStoreState({ answer: 'partlyGranted' });

  await phone.connectStore();

  expect(readAllChanges(phone.log).map(({ entity }) => entity)).toEqual([
    'bodyMetric',
    'workout',
    'workout',
  ]);
});

test('waits without a failure while the phone is locked', async () => {
  const phone = createPhoneWithHistory();
  phone.setStoreState({ isLocked: true });

  await phone.connectStore();

  expect(getHealthStatus(phone.healthSync.state.getState())).toBe('importing');
});

test('reads nothing more after the store is disconnected', async () => {
  const phone = createHealthPhone();
  await phone.connectStore();
  phone.healthSync.disconnect();
  phone.saveRecord('sleep', buildHealthSleep());

  await phone.syncStore();

  expect(readAllChanges(phone.log)).toEqual([]);
});
