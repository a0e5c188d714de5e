import { randomUUID } from 'node:crypto';

import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY, MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { Profile } from '@workout-meal-log/domain/profile';
import { draftWeighIns } from '@workout-meal-log/test/builders/body';
import { buildPullResponse } from '@workout-meal-log/test/builders/changes';
import { draftOnboarding } from '@workout-meal-log/test/builders/profile';
import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import { createTestLog, readAllChanges } from '@workout-meal-log/test/support/testLog';
import {
  createTestServices,
  type TestServiceOptions,
} from '@workout-meal-log/test/support/testServices';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import type { Log } from '../database/Log';
import { undoChanges } from '../database/undoChanges';
import { readAdjustedTargets } from '../features/calories/targetQueries';
import { applyPullResponse } from '../sync/applyServerResponse';
import { openAccount } from './openAccount';

const SESSION = {
  token: 'test-token',
  userId: randomUUID(),
  email: 'user@example.com',
  signInMethod: 'email',
} as const;
const SUNDAY_NOON = '2026-06-07T10:00:00.000Z';

// A loss of 0.42 kg a week against a pace of 0.5, which lowers 2200 kcal by 88 on 2026-06-08.
const WEIGHTS_KG = {
  '2026-05-28': 80.6,
  '2026-06-02': 80.3,
  '2026-06-04': 80.18,
  '2026-06-07': 80,
};

interface AccountOptions extends TestServiceOptions {
  targetMode?: Profile['targetMode'];
  drafts?: ChangeDraft[];
  unpulledChangeCount?: number;
}

/** Opens an account whose server is unreachable, and waits for the first sync attempt. */
async function openTestAccount({
  targetMode = 'followWeight',
  drafts = [],
  unpulledChangeCount = 0,
  ...options
}: AccountOptions = {}) {
  const services = createTestServices(options);
  const { database } = await services.openLogDatabase(SESSION.userId);
  const allDrafts = [...draftOnboarding({ targetMode }), ...draftWeighIns(WEIGHTS_KG), ...drafts];
  const lastSequence = allDrafts.length + unpulledChangeCount;
  applyPullResponse(createTestLog({ database }), { ...buildPullResponse(allDrafts), lastSequence });

  const { log, close } = await openAccount(SESSION, services);
  onTestFinished(close);
  await vi.advanceTimersByTimeAsync(0);

  async function resumeApp(clockOffsetMs = 0) {
    services.device.setState({ isInForeground: false });
    services.device.setState({ isInForeground: true, clockOffsetMs });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { log, device: services.device, resumeApp };
}

function readAdjustments({ database }: Log) {
  return readAdjustedTargets(database, 10);
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

test('applies the adjustment of the latest Monday at start, as the coach', async () => {
  const { log } = await openTestAccount();

  expect(readAllChanges(log).at(-1)).toMatchObject({
    actor: 'coach',
    after: { date: '2026-06-08', kcal: 2112 },
  });
});

test('adjusts when it is Monday in Auckland and still Sunday in UTC', async () => {
  const { log, resumeApp } = await openTestAccount({
    now: '2026-06-07T12:30:00.000Z',
    timeZone: 'Pacific/Auckland',
  });

  await resumeApp();

  expect(readAdjustments(log)).toMatchObject([{ date: '2026-06-08', kcal: 2112 }]);
});

test('adjusts when the app returns to the foreground on Monday', async () => {
  const { log, resumeApp } = await openTestAccount({ now: SUNDAY_NOON });

  await resumeApp(MS_PER_DAY);

  expect(readAdjustments(log)).toMatchObject([{ date: '2026-06-08' }]);
});

test('adjusts offline when the date changes while the app is open', async () => {
  const { log, device } = await openTestAccount({ now: SUNDAY_NOON });

  device.setState({ isOnline: false, clockOffsetMs: MS_PER_DAY });
  await vi.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(readAdjustments(log)).toMatchObject([{ date: '2026-06-08' }]);
});

test('skips the earlier Mondays of an absence', async () => {
  const drafts = draftWeighIns({ '2026-05-18': 81, '2026-05-20': 81, '2026-05-23': 81 });

  const { log } = await openTestAccount({ drafts });

  expect(readAdjustments(log)).toMatchObject([{ date: '2026-06-08', kcal: 2112 }]);
});

test('does not apply an undone adjustment again', async () => {
  const { log, resumeApp } = await openTestAccount();
  undoChanges(
    log,
    readAllChanges(log).filter(({ actor }) => actor === 'coach'),
  );

  await resumeApp();

  expect(readAdjustments(log)).toEqual([]);
});

test('does not adjust a fixed target', async () => {
  const { log } = await openTestAccount({ targetMode: 'fixed' });

  expect(readAdjustments(log)).toEqual([]);
});

test('does not adjust a target that the user set this week', async () => {
  const manualTarget = buildDailyTarget({ date: '2026-06-09', reason: 'manual' });

  const { log } = await openTestAccount({ drafts: [draftCreate('dailyTarget', manualTarget)] });

  expect(readAdjustments(log)).toEqual([]);
});

test('does not adjust before the first pull is complete', async () => {
  const { log } = await openTestAccount({ unpulledChangeCount: 1 });

  expect(readAdjustments(log)).toEqual([]);
});
