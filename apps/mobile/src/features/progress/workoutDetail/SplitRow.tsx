import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../../components/largeText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const DIGIT_WIDTH = 8;

interface SplitRowProps {
  label: string;
  /** The length of the longest label in the table, so that every bar starts at the same x. */
  maxLabelLength: number;
  value: string;
  /** From 0 to 1. */
  barFraction: number;
  isFastest: boolean;
}

export function SplitRow({
  label,
  maxLabelLength,
  value,
  barFraction,
  isFastest,
}: SplitRowProps): ReactNode {
  const colors = useColors();
  const labelWidth = (maxLabelLength + 0.5) * DIGIT_WIDTH * useFontScale('footnote');
  const backgroundColor = isFastest ? colors.training : colors.trainingMuted;
  return (
    <Row gap="sm" accessible aria-label={`Split ${label}: ${value}${isFastest ? ', fastest' : ''}`}>
      <Text
        variant="footnote"
        color="textSecondary"
        style={[styles.number, { minWidth: labelWidth }]}
      >
        {label}
      </Text>
      <Column flex={1}>
        <View style={[styles.bar, { width: `${barFraction * 100}%`, backgroundColor }]} />
      </Column>
      <Text
        variant={isFastest ? 'bodyStrong' : 'body'}
        align="right"
        style={[styles.number, styles.value]}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
  bar: { height: 14, borderRadius: radius.chartBar },
  value: { minWidth: 42 },
});
