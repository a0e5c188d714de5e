import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { opacity } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CompactText } from '../largeText';
import { useAnimatedProgress } from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// An arc of this length draws only its round cap, which marks the start of an empty ring.
const MIN_ARC_LENGTH = 0.1;

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. The ring stays full above 1. */
  progress: number;
  color: ColorName;
  diameter: number;
  strokeWidth: number;
  delayMs?: number;
}

/** Decorative: show the value as text inside or beside it. */
export function ProgressRing({
  progress,
  color,
  diameter,
  strokeWidth,
  delayMs,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const animatedProgress = useAnimatedProgress(progress, delayMs);
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    stroke: colors[color],
    strokeWidth,
    fill: 'none',
  };

  const arcProps = useAnimatedProps(() => {
    const arcLength = Math.max(circumference * animatedProgress.get(), MIN_ARC_LENGTH);
    return { strokeDashoffset: circumference - arcLength };
  });

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} strokeOpacity={opacity.ringTrack} />
          <AnimatedCircle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <CompactText>{children}</CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
