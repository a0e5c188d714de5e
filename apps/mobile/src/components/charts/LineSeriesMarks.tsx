import { DashPathEffect } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { Area, Line, type PointsArray, Scatter } from 'victory-native';

import type { ColorName, Colors } from '../../theme/colors';
import { opacity, size } from '../../theme/tokens';
import type { ChartLayout, ChartPoint } from './chartLayout';

const MARKER_RADIUS = 4;
const MARKER_STROKE_WIDTH = 2;
const DENSE_POINT_COUNT = 120;
const DENSE_POINT_RADIUS = 1.5;

export interface LineSeries {
  /** `area` is a line with a tint below it. `dotted` is a projection, and its markers are hollow. */
  kind: 'line' | 'area' | 'dotted' | 'points';
  /** In ascending order of `x`. */
  points: ChartPoint[];
  color: ColorName;
  markers?: 'last' | 'all';
}

interface LineSeriesMarksProps extends LineSeries {
  layout: ChartLayout;
  colors: Colors;
}

function scalePoints(points: ChartPoint[], { scaleX, scaleY }: ChartLayout): PointsArray {
  return points.map(({ x, y }) => ({
    x: scaleX(x),
    y: y === null ? null : scaleY(y),
    xValue: x,
    yValue: y,
  }));
}

/** Draws one series. It must be inside a Skia canvas. */
export function LineSeriesMarks({
  kind,
  points,
  color: colorName,
  markers,
  layout,
  colors,
}: LineSeriesMarksProps): ReactNode {
  const scaledPoints = useMemo(() => scalePoints(points, layout), [points, layout]);
  const color = colors[colorName];

  if (kind === 'points') {
    const radius = points.length > DENSE_POINT_COUNT ? DENSE_POINT_RADIUS : size.chart.pointRadius;
    return <Scatter points={scaledPoints} radius={radius} color={color} />;
  }

  const curve = { points: scaledPoints, color, curveType: 'monotoneX' } as const;
  const marker = {
    points: markers === 'all' ? scaledPoints : scaledPoints.slice(-1),
    radius: MARKER_RADIUS,
  };
  return (
    <>
      {kind === 'area' && <Area {...curve} y0={layout.bottom} opacity={opacity.chartArea} />}
      <Line {...curve} strokeWidth={size.chart.lineWidth} strokeCap="round" strokeJoin="round">
        {kind === 'dotted' && <DashPathEffect intervals={[...size.chart.projectionDash]} />}
      </Line>
      {markers && (
        <>
          <Scatter {...marker} color={kind === 'dotted' ? colors.surface : color} />
          <Scatter {...marker} color={color} style="stroke" strokeWidth={MARKER_STROKE_WIDTH} />
        </>
      )}
    </>
  );
}
