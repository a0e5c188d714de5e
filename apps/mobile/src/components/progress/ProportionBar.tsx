import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../Stack';

interface ProportionBarProps {
  segments: { value: number; color: ColorName }[];
  height: number;
}

/** Divides its width among the segments by value. Decorative: show the values as text too. */
export function ProportionBar({ segments, height }: ProportionBarProps): ReactNode {
  const colors = useColors();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <Row gap="xxs">
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: value, height, backgroundColor: colors[color] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { minWidth: 4, borderRadius: radius.chartBar } });
