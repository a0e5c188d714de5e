import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity, type ColorName } from '../../theme/colors';
import { opacity, radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useAnimatedProgress } from './useAnimatedProgress';

interface ProgressBarProps {
  /** From 0 to 1. The bar stays full above 1. */
  progress: number;
  color: ColorName;
  height?: 4 | 6 | 8;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({ progress, color, height = 6 }: ProgressBarProps): ReactNode {
  const fillColor = useColors()[color];
  const trackColor = applyOpacity(fillColor, opacity.ringTrack);
  const animatedProgress = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View style={[styles.bar, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.bar, { height, backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.full, overflow: 'hidden' } });
