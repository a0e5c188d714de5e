import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { ChartLabel, ChartLayout } from './chartLayout';
import { ChartText, type ChartTextProps } from './ChartText';

/** The average width of a character in the caption style. */
export const CHARACTER_WIDTH = 6.5;
const X_LABEL_OFFSET = 15;

interface ChartAxesProps {
  layout: ChartLayout;
  width: number;
  xLabels: ChartLabel[];
  yLabels: { y: number; text: string }[];
}

/** Centres a label on its value, unless it would then cross an edge of the plot. */
function positionXLabel(
  label: ChartLabel,
  layout: ChartLayout,
): Pick<ChartTextProps, 'x' | 'anchor'> {
  const x = layout.scaleX(label.x);
  const halfWidth = (label.text.length * CHARACTER_WIDTH) / 2;
  if (x < halfWidth) return { x: 0, anchor: 'start' };
  if (x > layout.right - halfWidth) return { x: layout.right, anchor: 'end' };
  return { x, anchor: 'middle' };
}

export function ChartAxes({ layout, width, xLabels, yLabels }: ChartAxesProps): ReactNode {
  const colors = useColors();
  const gridlineStyle = [
    styles.gridline,
    { width: layout.right, backgroundColor: colors.separator },
  ];
  return (
    <>
      {yLabels.length === 0 && <View style={[gridlineStyle, { top: layout.bottom }]} />}
      {yLabels.map(({ y, text }) => (
        <Fragment key={y}>
          <View style={[gridlineStyle, { top: layout.scaleY(y) }]} />
          <ChartText x={width} y={layout.scaleY(y)} anchor="end">
            {text}
          </ChartText>
        </Fragment>
      ))}
      {xLabels.map((label, index) => (
        <ChartText
          key={index}
          {...positionXLabel(label, layout)}
          y={layout.bottom + X_LABEL_OFFSET}
          isStrong={label.isStrong}
        >
          {label.text}
        </ChartText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  gridline: { position: 'absolute', height: size.chart.gridLineWidth },
});
