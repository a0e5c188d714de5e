import { AbortError } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import type { SliceOptions } from '../database/processInSlices';

export interface JobState {
  /** From 0 to 1; `null` until the job reports progress, which a short job never does. */
  progress: number | null;
  isCancelling: boolean;
}

interface CancellableJob {
  /** `null` while no job runs. */
  jobState: JobState | null;
  /** Does nothing while another job runs. */
  runJob: (job: (options: SliceOptions) => Promise<void>) => Promise<void>;
  cancelJob: () => void;
}

/** Runs a job that works in slices, and cancels it on unmount. A cancellation is not an error. */
export function useCancellableJob(onError: (error: unknown) => void): CancellableJob {
  const controllerRef = useRef<AbortController | null>(null);
  const [jobState, setJobState] = useState<JobState | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function updateJobState(fields: Partial<JobState>): void {
    setJobState((state) => state && { ...state, ...fields });
  }

  async function runJob(job: (options: SliceOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setJobState({ progress: null, isCancelling: false });
    try {
      await job({
        signal: controller.signal,
        onProgress: (progress) => updateJobState({ progress }),
      });
    } catch (error) {
      if (!(error instanceof AbortError)) onError(error);
    }
    controllerRef.current = null;
    setJobState(null);
  }

  function cancelJob(): void {
    controllerRef.current?.abort();
    updateJobState({ isCancelling: true });
  }

  return { jobState, runJob, cancelJob };
}
