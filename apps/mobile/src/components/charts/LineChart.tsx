import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { useColors } from '../../theme/useColors';
import { ChartFrame } from './ChartFrame';
import type { ChartLabel, ChartLayout } from './chartLayout';
import {
  BandAnnotation,
  type ChartBand,
  PointAnnotation,
  type PointLabel,
  SelectionCursor,
} from './LineAnnotations';
import { type LineSeries, LineSeriesMarks } from './LineSeriesMarks';
import { computeInterval, computeValueAxis, type Interval, type ValueAxis } from './valueAxis';

// The room that a marker or a point label needs at each end of the plot.
const MARKER_INSET = 7;
const POINT_LABEL_INSET = 22;

export type { LineSeries };

interface LineChartProps {
  /** States what the chart shows, with its main values. */
  accessibilityLabel: string;
  /** Includes the x labels. */
  height: number;
  /** The first series is drawn on top and is the one that can be selected. */
  series: LineSeries[];
  xLabels: ChartLabel[];
  /** Defaults to the extent of `series`. */
  xInterval?: Interval;
  /** Defaults to `computeValueAxis` of `series`. Without ticks, only the baseline is drawn. */
  yAxis?: ValueAxis;
  formatYLabel: (value: number) => string;
  band?: ChartBand;
  pointLabels?: PointLabel[];
  selectedIndex?: number | null;
  /** Receives `null` when the selected point is pressed again. */
  onSelect?: (index: number | null) => void;
}

export function LineChart({
  series,
  xInterval,
  yAxis,
  band,
  pointLabels,
  selectedIndex = null,
  onSelect,
  ...frameProps
}: LineChartProps): ReactNode {
  const colors = useColors();
  const [mainSeries] = series;
  const allPoints = series.flatMap(({ points }) => points);
  const selectedPoint = selectedIndex === null ? undefined : mainSeries?.points[selectedIndex];
  const targets =
    mainSeries?.points.flatMap(({ x, y }, index) => (y === null ? [] : { index, x })) ?? [];

  function renderBackground(layout: ChartLayout): ReactNode {
    return (
      <>
        {band && <BandAnnotation {...band} layout={layout} />}
        {pointLabels?.map((label) => (
          <PointAnnotation key={label.x} {...label} layout={layout} />
        ))}
      </>
    );
  }

  function renderMarks(layout: ChartLayout): ReactNode {
    return (
      <>
        <Canvas style={{ flex: 1 }}>
          {[...series].reverse().map((item, index) => (
            <LineSeriesMarks key={index} {...item} layout={layout} colors={colors} />
          ))}
        </Canvas>
        {mainSeries && selectedPoint && (
          <SelectionCursor {...selectedPoint} color={mainSeries.color} layout={layout} />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      xInterval={xInterval ?? computeInterval(allPoints.map(({ x }) => x))}
      xInset={pointLabels ? POINT_LABEL_INSET : MARKER_INSET}
      yAxis={yAxis ?? computeValueAxis(allPoints.flatMap(({ y }) => y ?? []))}
      selection={onSelect && { targets, selectedIndex, onSelect, onDeselect: () => onSelect(null) }}
      renderBackground={renderBackground}
      renderMarks={renderMarks}
    />
  );
}
