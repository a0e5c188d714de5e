import { isTrendGap, type TrendPoint } from '@workout-meal-log/domain/body';
import type { DateRange } from '@workout-meal-log/domain/dates';

import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { readTrendInRange } from '../bodyQueries';
import { downsampleItems } from './sampling';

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
  return splitAtGaps(trend).map((segment) => downsampleItems(segment, trend.length));
}
