import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { ChartFrame } from './ChartFrame';
import type { ChartLayout } from './chartLayout';
import { computeValueAxis, type ValueAxis } from './valueAxis';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const MAX_TICK_COUNT = 4;

export interface Bar {
  /** Stacked from the bottom. A bar without segments is a gap. */
  segments: { value: number; color: ColorName }[];
  label?: string;
  /** Draws a dashed outline instead of a fill, for an empty state. */
  isPlaceholder?: boolean;
}

interface BarChartProps {
  /** States what the chart shows, with its main values. */
  accessibilityLabel: string;
  /** Includes the labels of the bars. */
  height: number;
  bars: Bar[];
  /** Defaults to round ticks from zero to the tallest bar. */
  yAxis?: ValueAxis;
  formatYLabel: (value: number) => string;
  selectedIndex?: number | null;
  /** Marks the selected bar with this fill instead of a panel behind it. */
  selectedColor?: ColorName;
  onSelect?: (index: number) => void;
}

interface ColumnProps {
  index: number;
  layout: ChartLayout;
}

function computeTotal({ segments }: Bar): number {
  return sumBy(segments, ({ value }) => value);
}

function computeColumnWidth({ scaleX }: ChartLayout): number {
  return scaleX(1) - scaleX(0);
}

function SelectionPanel({ index, layout }: ColumnProps): ReactNode {
  const backgroundColor = useColors().control;
  const width = computeColumnWidth(layout);
  return <View style={[styles.panel, { left: index * width, width, backgroundColor }]} />;
}

function StackedBar({
  bar,
  fillColor,
  index,
  layout,
}: ColumnProps & { bar: Bar; fillColor?: ColorName }): ReactNode {
  const colors = useColors();
  const width = Math.min(computeColumnWidth(layout) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const height = Math.max(layout.bottom - layout.scaleY(computeTotal(bar)), MIN_BAR_HEIGHT);
  const position = { left: layout.scaleX(index) - width / 2, top: layout.bottom - height };
  const visibleSegments = bar.segments.filter(({ value }) => value > 0);
  return (
    <View style={[styles.bar, position, { width, height }]}>
      {visibleSegments.map(({ value, color }, segmentIndex) => {
        const paint = bar.isPlaceholder
          ? [styles.placeholder, { borderColor: colors[color] }]
          : { backgroundColor: colors[fillColor ?? color] };
        // Flex factors that sum to less than 1 would not fill the bar.
        const flex = (value / computeTotal(bar)) * height;
        return <View key={segmentIndex} style={[styles.segment, paint, { flex }]} />;
      })}
    </View>
  );
}

export function BarChart({
  bars,
  yAxis = computeValueAxis([0, ...bars.map(computeTotal)], { maxTickCount: MAX_TICK_COUNT }),
  selectedIndex = null,
  selectedColor,
  onSelect,
  ...frameProps
}: BarChartProps): ReactNode {
  const hasPanel = selectedIndex !== null && selectedColor === undefined;
  const targets = bars.map((_, index) => ({ index, x: index }));
  const xLabels = bars.flatMap(({ label }, index) =>
    label === undefined ? [] : { x: index, text: label, isStrong: index === selectedIndex },
  );
  return (
    <ChartFrame
      {...frameProps}
      xInterval={{ min: -0.5, max: bars.length - 0.5 }}
      xLabels={xLabels}
      yAxis={yAxis}
      selection={onSelect && { targets, selectedIndex, onSelect }}
      renderBackground={(layout) =>
        hasPanel && <SelectionPanel index={selectedIndex} layout={layout} />
      }
      renderMarks={(layout) =>
        bars.map((bar, index) => (
          <StackedBar
            key={index}
            bar={bar}
            fillColor={index === selectedIndex ? selectedColor : undefined}
            index={index}
            layout={layout}
          />
        ))
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.control },
  bar: { position: 'absolute', flexDirection: 'column-reverse', gap: spacing.xxs },
  segment: { minHeight: MIN_BAR_HEIGHT, borderRadius: radius.chartBar },
  placeholder: { borderWidth: 1, borderStyle: 'dashed' },
});
