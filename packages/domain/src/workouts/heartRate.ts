import { sumBy } from 'es-toolkit';

import type { HeartRateSample } from './workoutSamples';

// A longer interval means that the sensor lost contact.
const MAX_SAMPLE_INTERVAL_SEC = 60;

/** Weights each sample by its interval, so that a densely sampled part counts no more. */
export function computeAverageBpm(samples: HeartRateSample[]): number | null {
  if (samples.length === 0) return null;
  const intervals = samples.map(({ bpm, offsetSec }, index) => {
    const neighbour = samples[index + 1] ?? samples[index - 1];
    const intervalSec = Math.abs((neighbour?.offsetSec ?? offsetSec) - offsetSec);
    return { bpm, durationSec: Math.min(intervalSec || 1, MAX_SAMPLE_INTERVAL_SEC) };
  });
  const totalSec = sumBy(intervals, ({ durationSec }) => durationSec);
  return Math.round(sumBy(intervals, ({ bpm, durationSec }) => bpm * durationSec) / totalSec);
}
