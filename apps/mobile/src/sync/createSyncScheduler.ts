import type { Instant } from '@workout-meal-log/domain/dates';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, ApiError } from '../api/createApiClient';
import { rollBackInterruptedBatches } from '../database/commitInSlices';
import type { Log } from '../database/Log';
import type { CoreServices } from '../services/CoreServices';
import { serializeRuns } from '../services/serializeRuns';
import { exchangeChanges } from './exchangeChanges';

// Leaves time for the request, so that a write on the server shows within 10 s.
const POLL_INTERVAL_MS = 5000;
const MAX_RETRY_DELAY_MS = 160_000;

export interface SyncStatus {
  /** Why the last attempt did not complete; `null` after a success. */
  problem: 'offline' | 'unauthorized' | 'failed' | null;
  /** From 0 to 1 during a pull of several pages. */
  pullProgress: number | null;
  lastSyncedAt: Instant | null;
}

export interface SyncScheduler {
  status: StoreApi<SyncStatus>;
  /** Resolves after an attempt that began after this call. A failure is reported in `status`. */
  requestSync: () => Promise<void>;
  /** Starts no further attempt, and resolves when the running one has ended. */
  stop: () => Promise<void>;
}

/** Syncs on request, on reconnect, on foreground, and periodically while in the foreground. */
export function createSyncScheduler(
  log: Log,
  api: ApiClient,
  services: CoreServices,
): SyncScheduler {
  const { networkStatus, appLifecycle } = services;
  const status = createStore<SyncStatus>(() => ({
    problem: null,
    pullProgress: null,
    lastSyncedAt: null,
  }));
  const requestSync = serializeRuns(runAttempt);
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function syncAndReport(): Promise<void> {
    try {
      // A rollback that failed on a full disk blocks the push until it is repeated.
      await rollBackInterruptedBatches(log);
      await exchangeChanges(log, api, (pullProgress) => status.setState({ pullProgress }));
      failureCount = 0;
      status.setState({ problem: null, pullProgress: null, lastSyncedAt: log.clock.getNow() });
    } catch (error) {
      if (!(error instanceof ApiError)) services.reportError(error);
      const isUnauthorized = error instanceof ApiError && error.code === 'unauthorized';
      failureCount += 1;
      status.setState({ problem: isUnauthorized ? 'unauthorized' : 'failed', pullProgress: null });
    }
  }

  function scheduleNextPoll(): void {
    if (isStopped || !appLifecycle.isInForeground()) return;
    const delayMs = Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    pollTimer = setTimeout(() => void requestSync(), delayMs);
  }

  async function runAttempt(): Promise<void> {
    clearTimeout(pollTimer);
    if (isStopped) return;
    if (!networkStatus.isOnline()) {
      status.setState({ problem: 'offline' });
      return;
    }
    if (status.getState().problem === 'offline') status.setState({ problem: null });
    await syncAndReport();
    scheduleNextPoll();
  }

  const unsubscribeFromNetwork = networkStatus.subscribe(() => void requestSync());
  const unsubscribeFromLifecycle = appLifecycle.subscribe(() => void requestSync());

  async function stopScheduler(): Promise<void> {
    isStopped = true;
    clearTimeout(pollTimer);
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
    // This attempt does nothing, and resolves after the running one.
    await requestSync();
  }

  return { status, requestSync, stop: stopScheduler };
}
