import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { motion, radius, size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Touchable } from '../Touchable';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const TRACK_PADDING = 3;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const HIT_SLOP = (size.minTouchTarget - TRACK_HEIGHT) / 2;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  const { playHaptic } = useServices();
  const offsetX = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offsetX, motion.spring.control) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      hitSlop={HIT_SLOP}
      onPress={toggleValue}
      style={[styles.track, { backgroundColor: isOn ? colors.actionPrimary : colors.outline }]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onActionPrimary }, thumbStyle]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
