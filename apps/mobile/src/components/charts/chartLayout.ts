import type { Interval } from './valueAxis';

export interface ChartPoint {
  x: number;
  /** `null` leaves a gap. */
  y: number | null;
}

/** A label below the plot. */
export interface ChartLabel {
  x: number;
  text: string;
  isStrong?: boolean;
}

export interface PlotBounds {
  top: number;
  right: number;
  bottom: number;
}

/** Maps data values to positions in the chart. The left edge of the plot is at 0. */
export interface ChartLayout extends PlotBounds {
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
}

function computeFraction(value: number, { min, max }: Interval): number {
  return max > min ? (value - min) / (max - min) : 0.5;
}

/** `xInset` keeps the ends of `xInterval` away from the edges of the plot. */
export function createChartLayout(
  bounds: PlotBounds,
  xInterval: Interval,
  yInterval: Interval,
  xInset: number,
): ChartLayout {
  const { top, right, bottom } = bounds;
  return {
    ...bounds,
    scaleX: (x) => xInset + computeFraction(x, xInterval) * (right - 2 * xInset),
    scaleY: (y) => bottom - computeFraction(y, yInterval) * (bottom - top),
  };
}
