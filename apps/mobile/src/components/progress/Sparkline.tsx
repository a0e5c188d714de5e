import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const HEIGHT = 32;
const END_POINT_RADIUS = 3.5;

interface SparklineProps {
  values: number[];
  /** The smallest value range that fills the height, so that noise is not magnified. */
  minSpan: number;
  color: ColorName;
}

/** A small line without axes. Decorative: state the trend as text too. */
export function Sparkline({ values, minSpan, color }: SparklineProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const maxValue = Math.max(...values);
  const minValue = Math.min(...values);
  const middleValue = (maxValue + minValue) / 2;
  const yScale = (HEIGHT - 2 * END_POINT_RADIUS) / Math.max(maxValue - minValue, minSpan);
  const xStep = (width - 2 * END_POINT_RADIUS) / Math.max(values.length - 1, 1);
  const points = values.map((value, index) => ({
    x: END_POINT_RADIUS + index * xStep,
    y: HEIGHT / 2 - (value - middleValue) * yScale,
  }));
  const endPoint = points.at(-1);

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {endPoint && width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors[color]}
            strokeWidth={size.chart.lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={endPoint.x} cy={endPoint.y} r={END_POINT_RADIUS} fill={colors[color]} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: HEIGHT } });
