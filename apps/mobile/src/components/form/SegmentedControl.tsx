import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, radius, size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CompactText } from '../largeText';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Selectable } from './Selectable';

const SEGMENT_HEIGHT = 30;
const HIT_SLOP = (size.minTouchTarget - SEGMENT_HEIGHT) / 2;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const segmentWidthPct = 100 / options.length;
  const offsetPct = options.indexOf(value) * segmentWidthPct;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withSpring(`${offsetPct}%`, motion.spring.control),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      <Row>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${segmentWidthPct}%`, backgroundColor: colors.controlSelected },
            indicatorStyle,
          ]}
        />
        {options.map((option) => (
          <Selectable
            key={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
            hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
            style={styles.segment}
          >
            <CompactText>
              <Text
                variant="footnoteStrong"
                color={option === value ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
              >
                {labels[option]}
              </Text>
            </CompactText>
          </Selectable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, padding: 3 },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.full },
  segment: { flex: 1, minHeight: SEGMENT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
