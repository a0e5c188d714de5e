import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme/tokens';

const REVEAL_TIMING = {
  duration: motion.durationMs.chartEnter,
  easing: Easing.bezier(...motion.easing.standard),
};

/** Uncovers `children` from left to right, once. */
export function ChartReveal({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, REVEAL_TIMING));
  }, [progress]);
  const clipStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View style={{ flex: 1, width }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
