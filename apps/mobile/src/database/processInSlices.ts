import { chunk, delay } from 'es-toolkit';

const SLICE_LENGTH = 500;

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

export async function processInSlices<Item>(
  items: Item[],
  processSlice: (slice: Item[]) => void,
  options: SliceOptions = {},
): Promise<void> {
  const slices = chunk(items, SLICE_LENGTH);
  for (const [index, slice] of slices.entries()) {
    if (index > 0) await yieldBetweenSlices(index / slices.length, options);
    processSlice(slice);
  }
}

/** Returns the options for one step of a job, which covers its progress from `start` to `end`. */
export function scaleProgress(
  { onProgress, signal }: SliceOptions,
  { start, end }: { start: number; end: number },
): SliceOptions {
  return { signal, onProgress: (progress) => onProgress?.(start + progress * (end - start)) };
}
