import { randomUUID } from 'node:crypto';

import {
  createFakeCoreServices,
  type FakeCoreServices,
  type FakeHost,
} from '@workout-meal-log/dev/createFakeCoreServices';
import { DEFAULT_DEVICE_STATE } from '@workout-meal-log/dev/fakeDevice';
import type { Instant } from '@workout-meal-log/domain/dates';
import type { KeyValueStore } from '@workout-meal-log/mobile/src/services/CoreServices';
import {
  DRIZZLE_CONFIG,
  LOG_DATABASE_PRAGMAS,
} from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { asyncNoop, memoize } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

export interface TestServiceOptions extends Partial<FakeHost> {
  /** Defaults to Wednesday 2026-06-10, 12:00 in Berlin. The clock stands still. */
  now?: Instant;
  timeZone?: string;
}

export interface TestServices extends FakeCoreServices {
  reportedErrors: unknown[];
  sharedFileNames: string[];
}

export function openSqliteDatabase(filePath = ':memory:') {
  return drizzle(new Sqlite(filePath).exec(LOG_DATABASE_PRAGMAS), DRIZZLE_CONFIG);
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** The services of one phone. Its databases outlive `close`, as files outlive a restart. */
export function createTestServices({
  now = '2026-06-10T10:00:00.000Z',
  timeZone = 'Europe/Berlin',
  device = createStore(() => DEFAULT_DEVICE_STATE),
  ...overrides
}: TestServiceOptions = {}): TestServices {
  const reportedErrors: unknown[] = [];
  const sharedFileNames: string[] = [];
  const openLogDatabase = memoize<FakeHost['openLogDatabase']>(async () => ({
    database: openSqliteDatabase(),
    close: asyncNoop,
  }));
  const services = createFakeCoreServices({
    apiUrl: '',
    device,
    clock: { getNow: () => now, getTimeZone: () => timeZone },
    createId: randomUUID,
    fetch: () => Promise.reject(new TypeError('This test has no server')),
    keyValueStore: createMemoryStore(),
    openLogDatabase,
    deleteLogDatabase: async (userId) => void openLogDatabase.cache.delete(userId),
    shareFile: (fileName) => sharedFileNames.push(fileName),
    reportError: (error) => reportedErrors.push(error),
    ...overrides,
  });
  return { ...services, reportedErrors, sharedFileNames };
}
