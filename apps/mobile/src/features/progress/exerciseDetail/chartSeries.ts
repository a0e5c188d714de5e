import { fromEpochDay, toEpochDay } from '@workout-meal-log/domain/dates';
import { groupBy, maxBy, uniq } from 'es-toolkit';

import type { ChartLabel } from '../../../components/charts/chartLayout';
import type { LineSeries } from '../../../components/charts/LineChart';
import { computeInterval } from '../../../components/charts/valueAxis';
import type { DateFormatter } from '../../../formatting/dateFormatter';
import type { DatedExerciseResult } from '../progressQueries';
import type { ChartMeasure } from './chartMeasures';

const MAX_MARKED_POINT_COUNT = 12;
const MAX_DAY_LABEL_SPAN_DAYS = 300;

/** Returns the best result of each date that has a value for `measure`. */
export function listDailyBests(
  results: DatedExerciseResult[],
  { field }: ChartMeasure,
): DatedExerciseResult[] {
  const measuredResults = results.filter((result) => result[field] !== null);
  return Object.values(groupBy(measuredResults, ({ date }) => date)).flatMap(
    (dateResults) => maxBy(dateResults, (result) => result[field] ?? 0) ?? [],
  );
}

export function createSeries(results: DatedExerciseResult[], measure: ChartMeasure): LineSeries {
  const points = results.flatMap((result) => {
    const value = result[measure.field];
    if (value === null) return [];
    return [{ x: toEpochDay(result.date), y: value / measure.storedValuePerUnit }];
  });
  const markers = points.length > MAX_MARKED_POINT_COUNT ? 'last' : 'all';
  return { kind: 'line', color: measure.color, points, markers };
}

/** Labels the first, middle and last date. */
export function listDateLabels(
  results: DatedExerciseResult[],
  { formatDate }: DateFormatter,
): ChartLabel[] {
  const { min, max } = computeInterval(results.map(({ date }) => toEpochDay(date)));
  const style = max - min > MAX_DAY_LABEL_SPAN_DAYS ? 'monthShort' : 'short';
  const epochDays = uniq([min, Math.round((min + max) / 2), max]);
  return epochDays.map((x) => ({ x, text: formatDate(fromEpochDay(x), style) }));
}
