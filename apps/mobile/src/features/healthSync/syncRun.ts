import type { Log } from '../../database/Log';
import type { HealthStore } from '../../services/HealthServices';

/** Ends a run that may no longer continue. It is not a failure: the next run resumes the work. */
export class SyncInterruptedError extends Error {}

/** One pass of reads or of writes. */
export interface SyncRun {
  log: Log;
  healthStore: HealthStore;
  /**
   * Yields to the UI, then throws `SyncInterruptedError` if the run must end. Await it between a
   * call of the health store and the next use of the database, which may have closed meanwhile.
   */
  checkInterruption: () => Promise<void>;
}

/** Processes every item before it throws the first error, so that one item cannot block a queue. */
export async function processQueue<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      if (error instanceof SyncInterruptedError) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
