import { isTrendGap, type TrendPoint } from '@workout-meal-log/domain/body';
import type { DateRange } from '@workout-meal-log/domain/dates';
import { downsampleSeries } from '@workout-meal-log/domain/routes';

import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { readTrendInRange } from '../bodyQueries';
import { MAX_CHART_POINT_COUNT } from './sampling';

// A segment keeps its first and last point.
const MIN_SEGMENT_POINT_COUNT = 2;

/** The points to draw, oldest first. A new segment starts where the trend was seeded again. */
export type TrendSegments = TrendPoint[][];

function splitAtGaps(trend: TrendPoint[]): TrendSegments {
  const segments: TrendSegments = [];
  let segment: TrendPoint[] = [];
  for (const point of trend) {
    const previousPoint = segment.at(-1);
    // A seed equals its weigh-in. Testing that first avoids parsing the dates of most points.
    const mayBeSeed = point.trendKg === point.weightKg;
    if (!previousPoint || (mayBeSeed && isTrendGap(previousPoint, point))) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** The trend is computed from every weigh-in, and downsampled afterwards. */
export function readTrendSegments(database: SqliteDatabase, range: DateRange): TrendSegments {
  const trend = readTrendInRange(database, range);
  return splitAtGaps(trend).map((segment) => {
    const pointCount = Math.floor((MAX_CHART_POINT_COUNT * segment.length) / trend.length);
    return downsampleSeries(segment, Math.max(pointCount, MIN_SEGMENT_POINT_COUNT));
  });
}
