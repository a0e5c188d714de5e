import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '../../theme/colors';
import { radius, size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { ChartLayout, ChartPoint } from './chartLayout';
import { ChartText } from './ChartText';
import type { Interval } from './valueAxis';

const BAND_OPACITY = 0.07;
const POINT_LABEL_OFFSET = 17;
const CURSOR_BORDER_WIDTH = 2;
const CURSOR_RADIUS = size.chart.selectedPointRadius + CURSOR_BORDER_WIDTH;

/** A tinted range of x values. */
export interface ChartBand extends Interval {
  color: ColorName;
}

/** A text above a point, with a line from the point down to the x axis. */
export interface PointLabel {
  x: number;
  y: number;
  text: string;
  color?: ColorName;
  isStrong?: boolean;
}

interface LayoutProps {
  layout: ChartLayout;
}

export function BandAnnotation({ min, max, color, layout }: ChartBand & LayoutProps): ReactNode {
  const backgroundColor = applyOpacity(useColors()[color], BAND_OPACITY);
  const { top, bottom, scaleX } = layout;
  const frame = { left: scaleX(min), width: scaleX(max) - scaleX(min), top, height: bottom - top };
  return <View style={[styles.band, frame, { backgroundColor }]} />;
}

export function PointAnnotation({ layout, text, ...label }: PointLabel & LayoutProps): ReactNode {
  const backgroundColor = useColors().separator;
  const left = layout.scaleX(label.x);
  const top = layout.scaleY(label.y);
  return (
    <>
      <View style={[styles.line, { left, top, height: layout.bottom - top, backgroundColor }]} />
      <ChartText {...label} x={left} y={top - POINT_LABEL_OFFSET}>
        {text}
      </ChartText>
    </>
  );
}

interface SelectionCursorProps extends ChartPoint, LayoutProps {
  color: ColorName;
}

export function SelectionCursor({ x, y, color, layout }: SelectionCursorProps): ReactNode {
  const colors = useColors();
  const left = layout.scaleX(x);
  const lineFrame = { left, top: layout.top, height: layout.bottom - layout.top };
  const dotColors = { backgroundColor: colors[color], borderColor: colors.surface };
  return (
    <>
      <View style={[styles.line, lineFrame, { backgroundColor: colors.outline }]} />
      {y !== null && <View style={[styles.dot, dotColors, { left, top: layout.scaleY(y) }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute' },
  line: {
    position: 'absolute',
    width: size.chart.gridLineWidth,
    marginLeft: -size.chart.gridLineWidth / 2,
  },
  dot: {
    position: 'absolute',
    width: 2 * CURSOR_RADIUS,
    height: 2 * CURSOR_RADIUS,
    margin: -CURSOR_RADIUS,
    borderWidth: CURSOR_BORDER_WIDTH,
    borderRadius: radius.full,
  },
});
