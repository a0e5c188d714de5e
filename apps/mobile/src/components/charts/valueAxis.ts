import { range } from 'es-toolkit';

const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];
const DEFAULT_MAX_TICK_COUNT = 6;
const UNLABELLED_MARGIN_RATIO = 0.22;
// Removes the binary rounding error of a product such as 3 × 0.1.
const TICK_PRECISION = 12;

export interface Interval {
  min: number;
  max: number;
}

export interface ValueAxis extends Interval {
  /** The values that get a gridline and a label. */
  ticks: number[];
}

interface ValueAxisOptions {
  /** The smallest span of the axis, so that noise is not magnified. */
  minSpan?: number;
  /** From 3 to 6. */
  maxTickCount?: number;
}

/** Returns the interval from 0 to 0 when `values` is empty. */
export function computeInterval(values: number[]): Interval {
  const [firstValue = 0] = values;
  return {
    min: values.reduce((min, value) => Math.min(min, value), firstValue),
    max: values.reduce((max, value) => Math.max(max, value), firstValue),
  };
}

/** Grows `interval` equally on both sides, except that it does not become negative. */
function widenInterval({ min, max }: Interval, minSpan: number): Interval {
  if (max - min >= minSpan) return { min, max };
  const centeredMin = (min + max - minSpan) / 2;
  const widenedMin = min >= 0 ? Math.max(centeredMin, 0) : centeredMin;
  return { min: widenedMin, max: widenedMin + minSpan };
}

function listTicks({ min, max }: Interval, step: number): number[] {
  const stepCounts = range(Math.floor(min / step), Math.ceil(max / step) + 1);
  return stepCounts.map((stepCount) => Number((stepCount * step).toPrecision(TICK_PRECISION)));
}

/** Returns the finest axis with round ticks that contains `values`. */
export function computeValueAxis(
  values: number[],
  { minSpan = 1, maxTickCount = DEFAULT_MAX_TICK_COUNT }: ValueAxisOptions = {},
): ValueAxis {
  const interval = widenInterval(computeInterval(values), minSpan);
  const minStep = (interval.max - interval.min) / (maxTickCount - 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const candidates = STEP_MULTIPLIERS.map((multiplier) =>
    listTicks(interval, multiplier * magnitude),
  );
  const ticks = candidates.find(({ length }) => length <= maxTickCount) ?? [];
  return { ...computeInterval(ticks), ticks };
}

/** Returns an axis without ticks, with room for a label above each of `values`. */
export function computeUnlabelledAxis(values: number[], minSpan: number): ValueAxis {
  const { min, max } = widenInterval(computeInterval(values), minSpan);
  const margin = (max - min) * UNLABELLED_MARGIN_RATIO;
  return { min: min - margin, max: max + margin, ticks: [] };
}
