import { range } from 'es-toolkit';

import { MAX_SAMPLE_COUNT } from '../workouts';

/** Returns at most `maxCount` evenly spaced samples, including the first and the last. */
export function downsampleSeries<Sample>(samples: Sample[], maxCount = MAX_SAMPLE_COUNT): Sample[] {
  if (samples.length <= maxCount) return samples;
  const indexStep = (samples.length - 1) / (maxCount - 1);
  const keptIndexes = new Set(range(maxCount).map((index) => Math.round(index * indexStep)));
  return samples.filter((_, index) => keptIndexes.has(index));
}
