import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { createTestServices } from '@workout-meal-log/test/support/testServices';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createApiClient } from '../api/createApiClient';
import { createSyncScheduler } from './createSyncScheduler';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
afterEach(() => vi.useRealTimers());

function createScheduler(httpStatus = 200) {
  const fetch = vi.fn(async () =>
    Response.json({ changes: [], lastSequence: 0 }, { status: httpStatus }),
  );
  const services = createTestServices({ fetch });
  const scheduler = createSyncScheduler(createTestLog(), createApiClient(services), services);
  return { scheduler, fetch, device: services.device };
}

/** Runs the next attempts, and returns the fake time that passed before each. */
async function measureDelays(attemptCount: number): Promise<number[]> {
  const delaysMs: number[] = [];
  while (delaysMs.length < attemptCount) {
    const startMs = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startMs);
  }
  return delaysMs;
}

test('polls every 5 s in the foreground', async () => {
  const { scheduler, fetch } = createScheduler();
  await scheduler.requestSync();

  await vi.advanceTimersByTimeAsync(15_000);

  expect(fetch).toHaveBeenCalledTimes(4);
});

test('syncs once on entering the background and then stops polling', async () => {
  const { device, fetch } = createScheduler();

  device.setState({ isInForeground: false });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('doubles the delay after each failure, up to 160 s', async () => {
  const { scheduler } = createScheduler(502);
  await scheduler.requestSync();

  const delaysMs = await measureDelays(6);

  expect(delaysMs).toEqual([10_000, 20_000, 40_000, 80_000, 160_000, 160_000]);
});

test('sends nothing while offline', async () => {
  const { scheduler, device, fetch } = createScheduler();
  device.setState({ isOnline: false });

  await scheduler.requestSync();

  expect(fetch).not.toHaveBeenCalled();
});

test('reports the problem offline without a connection', async () => {
  const { scheduler, device } = createScheduler();
  device.setState({ isOnline: false });

  await scheduler.requestSync();

  expect(scheduler.status.getState().problem).toBe('offline');
});

test('syncs on reconnect', async () => {
  const { scheduler, device, fetch } = createScheduler();
  device.setState({ isOnline: false });
  await scheduler.requestSync();

  device.setState({ isOnline: true });
  await vi.advanceTimersByTimeAsync(0);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('combines simultaneous requests into one attempt', async () => {
  const { scheduler, fetch } = createScheduler();

  await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);

  expect(fetch).toHaveBeenCalledTimes(1);
});
