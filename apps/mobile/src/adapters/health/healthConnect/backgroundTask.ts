import { withTimeout } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportError } from '../../reportError';

const TASK_NAME = 'sync-health-connect';
const TASK_INTERVAL_MIN = 60;
const LISTENER_TIMEOUT_MS = 20_000;

type ChangeListener = () => Promise<void>;

let changeListener: ChangeListener | null = null;
let resolveListener: ((listener: ChangeListener) => void) | null = null;

/** When the task starts the app, it runs before the account has opened. */
function waitForListener(): Promise<ChangeListener> {
  return new Promise((resolve) => {
    if (changeListener) resolve(changeListener);
    else resolveListener = resolve;
  });
}

// The system may start the app in the background to run the task, so it is defined at module scope.
defineTask(TASK_NAME, async () => {
  try {
    const onChange = await withTimeout(waitForListener, LISTENER_TIMEOUT_MS);
    await onChange();
    return BackgroundTaskResult.Success;
  } catch (error) {
    reportError(error);
    return BackgroundTaskResult.Failed;
  }
});

/** Health Connect has no observer, so a periodic task polls it. */
export async function startObserving(onChange: ChangeListener): Promise<void> {
  changeListener = onChange;
  resolveListener?.(onChange);
  await registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MIN });
}

export async function stopObserving(): Promise<void> {
  changeListener = null;
  await unregisterTaskAsync(TASK_NAME);
}
