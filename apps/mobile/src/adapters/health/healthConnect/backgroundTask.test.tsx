import { afterEach, expect, jest, test } from '@jest/globals';
import { asyncNoop } from 'es-toolkit';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startObserving, stopObserving } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

afterEach(stopObserving);

async function runBackgroundTask() {
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0] ?? [];
  const executionInfo = { eventId: '1', taskName: 'sync-health-connect' };
  await executeTask?.({ data: null, error: null, executionInfo });
}

test('registers an hourly task', async () => {
  await startObserving(asyncNoop);

  expect(registerTaskAsync).toHaveBeenCalledWith('sync-health-connect', { minimumInterval: 60 });
});

test('syncs when the task starts before the account has opened', async () => {
  const taskResult = runBackgroundTask();
  const onChange = jest.fn(asyncNoop);

  await startObserving(onChange);
  await taskResult;

  expect(onChange).toHaveBeenCalledTimes(1);
});
