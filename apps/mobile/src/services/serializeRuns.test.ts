import { delay } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { serializeRuns } from './serializeRuns';

const RUN_DURATION_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startFirstRun() {
  const run = vi.fn(() => delay(RUN_DURATION_MS));
  const requestRun = serializeRuns(run);
  void requestRun();
  await vi.advanceTimersByTimeAsync(0);
  return { run, requestRun };
}

test('starts no run while another is in progress', async () => {
  const { run, requestRun } = await startFirstRun();

  void requestRun();
  await vi.advanceTimersByTimeAsync(RUN_DURATION_MS - 1);

  expect(run).toHaveBeenCalledTimes(1);
});

test('shares one further run among the requests that arrive during a run', async () => {
  const { run, requestRun } = await startFirstRun();

  void requestRun();
  void requestRun();
  await vi.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

test('does not resolve a request with a run that began before it', async () => {
  const { requestRun } = await startFirstRun();
  const onResolved = vi.fn();

  void requestRun().then(onResolved);
  await vi.advanceTimersByTimeAsync(RUN_DURATION_MS);

  expect(onResolved).not.toHaveBeenCalled();
});
