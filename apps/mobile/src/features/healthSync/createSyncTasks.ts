import { delay, round } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { Log } from '../../database/Log';
import type { CoreServices } from '../../services/CoreServices';
import type { HealthServices } from '../../services/HealthServices';
import { createSerialTask, type SerialTask } from './createSerialTask';
import { type HealthSyncState, readStoredState } from './healthSyncState';
import { readHealthChanges } from './read/readHealthChanges';
import { SyncInterruptedError } from './syncRun';
import { writePendingEntries } from './write/writePendingEntries';

// Whole percents, so that a long import renders its progress a hundred times at most.
const PROGRESS_DECIMAL_COUNT = 2;

export interface HealthSyncContext {
  log: Log;
  services: HealthServices & Pick<CoreServices, 'appLifecycle' | 'reportError'>;
  isGarminLinked: () => boolean;
}

interface SyncTasks {
  readTask: SerialTask;
  writeTask: SerialTask;
  stopTasks: () => void;
}

/** Reads and writes are separate tasks, so that a new meal does not wait for a history import. */
export function createSyncTasks(
  { log, services, isGarminLinked }: HealthSyncContext,
  state: StoreApi<HealthSyncState>,
): SyncTasks {
  const { healthStore, appLifecycle, reportError } = services;
  let isStopped = false;

  function assertConnected(): void {
    const { isConnected, availability } = state.getState();
    if (isStopped || !isConnected || availability !== 'available') throw new SyncInterruptedError();
  }

  async function checkCanWrite(): Promise<void> {
    // Android suspends timers in the background, where no frame needs the thread.
    if (appLifecycle.isInForeground()) await delay(0);
    assertConnected();
  }

  async function checkCanRead(historyBatchId: string | null): Promise<void> {
    if (!(await healthStore.canReadNow())) throw new SyncInterruptedError();
    await checkCanWrite();
    // A new history import has deleted the cursors, which this run would store again.
    if (historyBatchId !== state.getState().historyBatchId) throw new SyncInterruptedError();
  }

  async function refreshAvailability(): Promise<void> {
    state.setState({ availability: await healthStore.getAvailability() });
    assertConnected();
  }

  function updateProgress(exactProgress: number): void {
    const progress = round(exactProgress, PROGRESS_DECIMAL_COUNT);
    if (progress !== state.getState().progress) state.setState({ progress });
  }

  async function readChanges(): Promise<void> {
    await refreshAvailability();
    const access = await healthStore.getAccess();
    state.setState({ access });
    const { historyBatchId } = state.getState();
    await checkCanRead(historyBatchId);
    await readHealthChanges({
      log,
      healthStore,
      access,
      isGarminLinked: isGarminLinked(),
      checkInterruption: () => checkCanRead(historyBatchId),
      onProgress: updateProgress,
    });
    state.setState({ ...readStoredState(log.database), progress: null });
  }

  async function writeEntries(): Promise<void> {
    await refreshAvailability();
    await writePendingEntries({ log, healthStore, checkInterruption: checkCanWrite });
  }

  const readTask = createSerialTask({
    run: readChanges,
    onFailureChange: (hasReadFailed) => state.setState({ hasReadFailed }),
    reportError,
  });
  const writeTask = createSerialTask({
    run: writeEntries,
    onFailureChange: (hasWriteFailed) => state.setState({ hasWriteFailed }),
    reportError,
  });

  function stopTasks(): void {
    isStopped = true;
    readTask.cancelRetry();
    writeTask.cancelRetry();
  }

  return { readTask, writeTask, stopTasks };
}
