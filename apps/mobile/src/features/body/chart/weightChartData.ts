import type { WeighIn } from '@workout-meal-log/domain/body';
import { type LocalDate, toEpochDay } from '@workout-meal-log/domain/dates';
import { toDisplayValue, type Unit } from '@workout-meal-log/domain/units';

import type { ChartPoint } from '../../../components/charts/chartLayout';
import { createDateAxis, type DateAxis } from '../../../components/charts/dateAxis';
import { computeValueAxis, type ValueAxis } from '../../../components/charts/valueAxis';
import type { Formatter } from '../../../formatting/FormatterContext';
import { keepLastPerDate } from './sampling';
import type { TrendSegments } from './weightHistory';

export const MIN_WEIGHT_AXIS_SPAN_KG = 3;

export interface WeightChartInputs {
  segments: TrendSegments;
  projection: WeighIn[];
  /** Centres the axis when there is nothing to draw. */
  fallbackWeightKg: number;
}

/** x is in epoch days, and y is in the user's weight unit. */
interface WeightChartData extends DateAxis {
  yAxis: ValueAxis;
  weighInPoints: ChartPoint[];
  trendPoints: ChartPoint[];
  projectionPoints: ChartPoint[];
}

function createPoint(date: LocalDate, weightKg: number, unit: Unit): ChartPoint {
  return { x: toEpochDay(date), y: toDisplayValue(weightKg, unit) };
}

function createTrendPoints(segments: TrendSegments, unit: Unit): ChartPoint[] {
  return segments.flatMap((segment, index) => {
    const points = keepLastPerDate(segment).map(({ date, trendKg }) =>
      createPoint(date, trendKg, unit),
    );
    const [firstPoint] = points;
    return index > 0 && firstPoint ? [{ x: firstPoint.x - 1, y: null }, ...points] : points;
  });
}

export function createWeightChartData(
  { segments, projection, fallbackWeightKg }: WeightChartInputs,
  formatter: Formatter,
): WeightChartData {
  const { today, units } = formatter;
  const weighIns = segments.flat();
  const weighInPoints = weighIns.map(({ date, weightKg }) =>
    createPoint(date, weightKg, units.weight),
  );
  const projectionPoints = projection.map(({ date, weightKg }) =>
    createPoint(date, weightKg, units.weight),
  );
  const trendPoints = createTrendPoints(segments, units.weight);

  const values = [...weighInPoints, ...trendPoints, ...projectionPoints].flatMap(
    ({ y }) => y ?? [],
  );
  const axisValues = values.length > 0 ? values : [toDisplayValue(fallbackWeightKg, units.weight)];
  const minSpan = toDisplayValue(MIN_WEIGHT_AXIS_SPAN_KG, units.weight);
  const dates = {
    firstDate: weighIns[0]?.date ?? today,
    lastDate: projection.at(-1)?.date ?? today,
  };
  return {
    ...createDateAxis(dates, formatter),
    yAxis: computeValueAxis(axisValues, { minSpan }),
    weighInPoints,
    trendPoints,
    projectionPoints,
  };
}
