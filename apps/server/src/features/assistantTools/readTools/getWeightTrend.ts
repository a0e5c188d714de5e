import type { TrendPoint } from '@workout-meal-log/domain/body';
import { getWeekRange, type LocalDate } from '@workout-meal-log/domain/dates';
import type { UnitSystem } from '@workout-meal-log/domain/units';
import { groupBy, meanBy } from 'es-toolkit';
import { z } from 'zod';

import { readWeightTrend } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { pastRangeShape, resolvePastRange } from '../inputs/dateInput';
import { getPageByIndex, indexCursorSchema } from '../pages';
import { formatWeight } from '../views/quantities';

const DEFAULT_DAY_COUNT = 30;

const INTERVAL_STARTS = {
  day: (date: LocalDate): LocalDate => date,
  week: (date: LocalDate): LocalDate => getWeekRange(date).firstDate,
  month: (date: LocalDate): LocalDate => `${date.slice(0, 'YYYY-MM'.length)}-01`,
};

function createIntervalView(date: LocalDate, points: TrendPoint[], units: UnitSystem): object {
  const meanWeightKg = meanBy(points, ({ weightKg }) => weightKg);
  return {
    date,
    weight: formatWeight(meanWeightKg, units),
    trend: formatWeight(points.at(-1)?.trendKg ?? null, units),
  };
}

function computeTrendChangeKg(points: TrendPoint[]): number | null {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  return firstPoint && lastPoint ? lastPoint.trendKg - firstPoint.trendKg : null;
}

export const getWeightTrendTool = defineReadTool({
  name: 'get_weight_trend',
  title: 'Get the weight trend',
  description: `Returns body weight with the app’s smoothed trend, oldest first, by default for the last ${DEFAULT_DAY_COUNT} days. Judge progress by the trend, not by single weigh-ins. trendChange covers the whole range; trendChangePerWeek its last four weeks. For waist, body fat and ids, use get_days.`,
  inputSchema: z.strictObject({
    ...pastRangeShape,
    interval: z
      .enum(['day', 'week', 'month'])
      .default('day')
      .describe('A point has the interval’s first date, mean weight and last trend value'),
    cursor: indexCursorSchema,
  }),
  async read(input, log) {
    const range = resolvePastRange(input, log.today, DEFAULT_DAY_COUNT);
    const { points, rateKgPerWeek } = await readWeightTrend(log, range);
    const pointsByInterval = groupBy(points, ({ date }) => INTERVAL_STARTS[input.interval](date));
    const { views, nextCursor } = getPageByIndex(
      Object.entries(pointsByInterval),
      input.cursor,
      ([date, intervalPoints]) => createIntervalView(date, intervalPoints, log.units),
    );
    return {
      ...range,
      trendChange: formatWeight(computeTrendChangeKg(points), log.units),
      trendChangePerWeek: formatWeight(rateKgPerWeek, log.units),
      points: views,
      nextCursor,
    };
  },
});
