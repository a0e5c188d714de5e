import { serializeRuns } from '../../services/serializeRuns';
import { SyncInterruptedError } from './syncRun';

// Long enough for part of Health Connect's read quota to return.
const RETRY_DELAY_MS = 120_000;

interface SerialTaskOptions {
  run: () => Promise<void>;
  onFailureChange: (hasFailed: boolean) => void;
  reportError: (error: unknown) => void;
}

export interface SerialTask {
  /** Resolves after a run that began after this call. It never rejects. */
  request: () => Promise<void>;
  cancelRetry: () => void;
}

/** Runs never overlap, the requests that arrive during one share the next, and a failure retries. */
export function createSerialTask({
  run,
  onFailureChange,
  reportError,
}: SerialTaskOptions): SerialTask {
  const requestRun = serializeRuns(startRun);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function startRun(): Promise<void> {
    clearTimeout(retryTimer);
    onFailureChange(false);
    try {
      await run();
    } catch (error) {
      if (error instanceof SyncInterruptedError) return;
      reportError(error);
      onFailureChange(true);
      retryTimer = setTimeout(() => void requestRun(), RETRY_DELAY_MS);
    }
  }

  return { request: requestRun, cancelRetry: () => clearTimeout(retryTimer) };
}
