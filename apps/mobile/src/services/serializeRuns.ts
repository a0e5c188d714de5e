/**
 * Returns a function that requests a run, and resolves after a run that began after the request.
 * Runs never overlap, and the requests that arrive during one share the next. `run` must not reject.
 */
export function serializeRuns(run: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return run();
  }

  return () => {
    if (!isQueued) lastRun = lastRun.then(startRun);
    isQueued = true;
    return lastRun;
  };
}
