import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHARACTER_WIDTH, ChartAxes } from './ChartAxes';
import { type ChartLabel, type ChartLayout, createChartLayout } from './chartLayout';
import { ChartReveal } from './ChartReveal';
import { type ChartSelection, ChartTouchArea } from './ChartTouchArea';
import type { Interval, ValueAxis } from './valueAxis';

const PLOT_TOP = 10;
const X_AXIS_HEIGHT = 26;
const Y_LABEL_GAP = 14;

interface ChartFrameProps {
  accessibilityLabel: string;
  height: number;
  xInterval: Interval;
  xInset?: number;
  xLabels: ChartLabel[];
  yAxis: ValueAxis;
  formatYLabel: (value: number) => string;
  selection?: ChartSelection;
  /** Drawn behind the gridlines. */
  renderBackground: (layout: ChartLayout) => ReactNode;
  renderMarks: (layout: ChartLayout) => ReactNode;
}

/** What every chart shares: the layout, the axes, the reveal and the touch handling. */
export function ChartFrame({
  accessibilityLabel,
  height,
  xInterval: { min: minX, max: maxX },
  xInset = 0,
  xLabels,
  yAxis: { min: minY, max: maxY, ticks },
  formatYLabel,
  selection,
  renderBackground,
  renderMarks,
}: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const yLabels = ticks.map((y) => ({ y, text: formatYLabel(y) }));
  const yLabelWidths = yLabels.map(({ text }) => text.length * CHARACTER_WIDTH + Y_LABEL_GAP);
  const right = width - Math.max(0, ...yLabelWidths);

  // A stable layout lets the marks keep their paths while the selection changes.
  const layout = useMemo(() => {
    const bounds = { top: PLOT_TOP, right, bottom: height - X_AXIS_HEIGHT };
    return createChartLayout(bounds, { min: minX, max: maxX }, { min: minY, max: maxY }, xInset);
  }, [right, height, minX, maxX, minY, maxY, xInset]);

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          {renderBackground(layout)}
          <ChartAxes layout={layout} width={width} xLabels={xLabels} yLabels={yLabels} />
          <ChartReveal width={width}>{renderMarks(layout)}</ChartReveal>
        </View>
      )}
      {selection && selection.targets.length > 0 ? (
        <ChartTouchArea {...selection} accessibilityLabel={accessibilityLabel} layout={layout} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { overflow: 'hidden', pointerEvents: 'none' } });
