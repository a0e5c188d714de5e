import { chunk } from 'es-toolkit';

export const SLICE_ROW_COUNT = 250;

/** Long work in short slices. Each `next()` runs one slice and yields the progress, from 0 to 1. */
export type ImportTask<Result> = Generator<number, Result, void>;

/** Runs every slice of `task` synchronously. */
export function completeTask<Result>(task: ImportTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the entries that the rows of a file produced. The rows are read, so the progress is 1. */
export function* mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): ImportTask<Result[]> {
  const results: Result[] = [];
  for (const slice of chunk(items, SLICE_ROW_COUNT)) {
    results.push(...slice.map(mapItem));
    yield 1;
  }
  return results;
}
