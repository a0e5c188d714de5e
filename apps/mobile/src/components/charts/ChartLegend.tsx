import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../Stack';
import { Text } from '../Text';

interface LegendItemProps {
  label: string;
  color: ColorName;
  kind: 'line' | 'dotted' | 'points';
  variant?: 'caption' | 'footnote';
}

export function LegendItem({
  label,
  color,
  kind,
  variant = 'caption',
}: LegendItemProps): ReactNode {
  const swatchStyle = [styles[kind], { backgroundColor: useColors()[color] }];
  return (
    <Row gap="xs">
      <View style={swatchStyle} />
      {kind === 'dotted' && <View style={swatchStyle} />}
      <Text variant={variant} color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ items }: { items: readonly LegendItemProps[] }): ReactNode {
  return (
    <Row justify="center" style={styles.legend}>
      {items.map((item, index) => (
        <LegendItem key={index} {...item} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.lg },
  label: { marginLeft: spacing.xxs },
  line: { width: 16, height: size.chart.lineWidth, borderRadius: radius.full },
  dotted: { width: 3.5, height: size.chart.lineWidth, borderRadius: radius.full },
  points: { width: 7, height: 7, borderRadius: radius.full },
});
