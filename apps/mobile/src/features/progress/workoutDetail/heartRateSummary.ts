import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { computeAverageBpm, type HeartRateSample } from '@workout-meal-log/domain/workouts';
import { groupBy, meanBy, median, sortBy } from 'es-toolkit';

import type { ChartPoint } from '../../../components/charts/chartLayout';
import { computeInterval } from '../../../components/charts/valueAxis';

const BUCKET_COUNT = 90;
// An interval this many times the usual one means that the sensor lost contact.
const GAP_INTERVAL_FACTOR = 5;

export interface HeartRateSummary {
  averageBpm: number;
  maxBpm: number;
  /** Minutes on x, beats per minute on y. */
  points: ChartPoint[];
}

function insertGaps(points: ChartPoint[]): ChartPoint[] {
  const intervals = points.map((point, index) => point.x - (points[index - 1] ?? point).x);
  const maxInterval = GAP_INTERVAL_FACTOR * median(intervals.slice(1));
  return points.flatMap((point, index) => {
    const interval = intervals[index] ?? 0;
    return interval > maxInterval ? [{ x: point.x - interval / 2, y: null }, point] : [point];
  });
}

/** The points average `samples` in equal time buckets. */
export function summarizeHeartRate(samples: HeartRateSample[]): HeartRateSummary {
  const lastOffsetSec = computeInterval(samples.map(({ offsetSec }) => offsetSec)).max;
  const bucketSec = Math.max(1, lastOffsetSec / BUCKET_COUNT);
  const buckets = groupBy(samples, ({ offsetSec }) => Math.floor(offsetSec / bucketSec));
  const points = Object.values(buckets).map((bucket) => ({
    x: meanBy(bucket, ({ offsetSec }) => offsetSec) / SECONDS_PER_MINUTE,
    y: meanBy(bucket, ({ bpm }) => bpm),
  }));
  return {
    averageBpm: computeAverageBpm(samples) ?? 0,
    maxBpm: computeInterval(samples.map(({ bpm }) => bpm)).max,
    points: insertGaps(sortBy(points, ['x'])),
  };
}
