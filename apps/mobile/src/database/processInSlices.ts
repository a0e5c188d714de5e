import type { RowReference } from '@workout-meal-log/domain/changes';
import { delay } from 'es-toolkit';

// Costs count ordinary rows. The samples of one workout take about as long to write as a hundred.
const MAX_SLICE_COST = 500;
const WORKOUT_SAMPLES_COST = 100;

export interface SliceOptions {
  /** Called between slices with a fraction from 0 to 1, so never for a job of one slice. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Lets the app render and handle touches, then throws an `AbortError` if `signal` is aborted. */
export async function yieldBetweenSlices(
  progress: number,
  { onProgress, signal }: SliceOptions,
): Promise<void> {
  onProgress?.(progress);
  await delay(0, { signal });
}

function splitIntoSlices<Item extends RowReference>(items: Item[]): Item[][] {
  const slices: Item[][] = [];
  let totalCost = 0;
  for (const item of items) {
    const sliceIndex = Math.floor(totalCost / MAX_SLICE_COST);
    slices[sliceIndex] ??= [];
    slices[sliceIndex].push(item);
    totalCost += item.entity === 'workoutSamples' ? WORKOUT_SAMPLES_COST : 1;
  }
  return slices;
}

export async function processInSlices<Item extends RowReference>(
  items: Item[],
  processSlice: (slice: Item[]) => Promise<void> | void,
  options: SliceOptions = {},
): Promise<void> {
  const slices = splitIntoSlices(items);
  for (const [index, slice] of slices.entries()) {
    if (index > 0) await yieldBetweenSlices(index / slices.length, options);
    await processSlice(slice);
  }
}

/** Returns the options for one step of a job, which covers its progress from `start` to `end`. */
export function scaleProgress(
  { onProgress, signal }: SliceOptions,
  { start, end }: { start: number; end: number },
): SliceOptions {
  return { signal, onProgress: (progress) => onProgress?.(start + progress * (end - start)) };
}
