import { createFakeHealthServices } from '@workout-meal-log/dev/fakeHealth/createFakeHealthServices';
import {
  appendHealthChange,
  setHealthState,
} from '@workout-meal-log/dev/fakeHealth/editFakeHealth';
import type {
  FakeHealthState,
  FakeRecordByFeed,
} from '@workout-meal-log/dev/fakeHealth/fakeHealthState';
import { createHealthSync } from '@workout-meal-log/mobile/src/features/healthSync';
import type { HealthFeed } from '@workout-meal-log/mobile/src/services/HealthServices';
import { onTestFinished } from 'vitest';

import { createTestLog } from './testLog';
import { createTestServices } from './testServices';

/** The real health sync on a real log, with the fake health store. It starts disconnected. */
export function createHealthPhone({ isGarminLinked = false } = {}) {
  const testServices = createTestServices();
  const { device } = testServices;
  const services = { ...testServices, ...createFakeHealthServices(testServices) };
  const log = createTestLog({ device });
  const context = { log, services, isGarminLinked: () => isGarminLinked };
  let healthSync = createHealthSync(context);
  onTestFinished(() => healthSync.stop());

  return {
    ...services,
    log,
    get healthSync() {
      return healthSync;
    },
    async connectStore() {
      await healthSync.connect();
      await healthSync.requestSync();
    },
    async readHistoryAgain() {
      healthSync.importHistory();
      await healthSync.requestSync();
    },
    syncStore: () => healthSync.requestSync(),
    /** Discards everything but the database. */
    restartApp() {
      healthSync.stop();
      healthSync = createHealthSync(context);
    },
    saveRecord<Feed extends HealthFeed>(feed: Feed, record: FakeRecordByFeed[Feed]) {
      appendHealthChange(device, feed, { record });
    },
    deleteRecord: (feed: HealthFeed, deletedId: string) =>
      appendHealthChange(device, feed, { deletedId }),
    setStoreState: (fields: Partial<FakeHealthState>) => setHealthState(device, fields),
    listWrittenRows: () =>
      Object.values(device.getState().health.writtenEntries).map(({ row }) => row),
  };
}

export async function connectHealthPhone(options?: Parameters<typeof createHealthPhone>[0]) {
  const phone = createHealthPhone(options);
  await phone.connectStore();
  return phone;
}
