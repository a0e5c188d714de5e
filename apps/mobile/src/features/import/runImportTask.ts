import type { ImportTask } from '@workout-meal-log/domain/import';

import { type SliceOptions, yieldBetweenSlices } from '../../database/processInSlices';

const MAX_BLOCKING_MS = 100;

/** Runs `task` to its end without freezing the app. */
export async function runImportTask<Result>(
  task: ImportTask<Result>,
  options: SliceOptions = {},
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs > MAX_BLOCKING_MS) {
      await yieldBetweenSlices(step.value, options);
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
